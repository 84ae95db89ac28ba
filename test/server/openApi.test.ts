import { expect, it } from 'vitest';

import { buildOpenApiDocument } from '../../server/openApi';

// After changing a route, run `npx vitest run test/server/openApi --update`.
it('matches docs/openapi.json to the route schemas', async () => {
  const json = JSON.stringify(await buildOpenApiDocument(), null, 2);

  await expect(`${json}\n`).toMatchFileSnapshot('../../docs/openapi.json');
});
