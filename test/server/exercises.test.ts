import { describe, expect, it } from 'vitest';

import { loadCatalogue } from '../../server/catalogue/loadCatalogue';
import { storeCatalogue } from '../../server/src/exercises/catalogue';
import { createMember, startSharedServer } from './support/fixtures';

const server = await startSharedServer();
const member = await createMember(server);
const shippedExercises = loadCatalogue();

describe('GET /exercises', () => {
  it.each(['gzip', 'identity'])('returns the whole catalogue as %s', async (encoding) => {
    const { body, headers } = await member.sendRequest('GET /exercises', undefined, {
      'accept-encoding': encoding,
    });

    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(body).toEqual({
      items: shippedExercises,
      nextCursor: null,
      version: headers.get('etag'),
    });
  });

  it('answers the version from /sync with 304', async () => {
    const { catalogueVersion } = await member.fetchBody<{ catalogueVersion: string }>(
      'POST /sync',
      { versions: {} },
    );
    const reply = await member.sendRequest('GET /exercises', undefined, {
      'if-none-match': catalogueVersion,
    });

    expect(reply.status).toBe(304);
  });
});

describe('storing the catalogue of a new release', () => {
  it('keeps the version when nothing changed', async () => {
    const { version } = await storeCatalogue(server.database, shippedExercises);

    expect((await storeCatalogue(server.database, shippedExercises)).version).toBe(version);
  });

  it('keeps an exercise that the release no longer has', async () => {
    const withoutPlank = shippedExercises.filter((exercise) => exercise.id !== 'plank');

    expect((await storeCatalogue(server.database, withoutPlank)).exercisesById.has('plank')).toBe(
      true,
    );
  });

  it('keeps the former name of a renamed exercise as an alias', async () => {
    const renamed = shippedExercises.map((exercise) =>
      exercise.id === 'plank' ? { ...exercise, name: 'Prone Brace' } : exercise,
    );
    const { exercisesById } = await storeCatalogue(server.database, renamed);

    expect(exercisesById.get('plank')).toMatchObject({
      name: 'Prone Brace',
      aliases: expect.arrayContaining(['Plank']),
    });
  });
});
