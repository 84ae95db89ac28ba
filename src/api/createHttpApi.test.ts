import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { createHttpApi } from './createHttpApi';
import { OFFLINE_FAILURE, TIMEOUT_FAILURE, UNAVAILABLE_FAILURE } from './RequestError';

async function startHttpServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return { server, api: createHttpApi(`http://127.0.0.1:${port}`)('token') };
}

afterEach(() => void vi.useRealTimers());

it('reports an unreachable server as offline', async () => {
  const { api } = await startHttpServer((request) => request.destroy());
  await expect(api.getServerInfo()).rejects.toMatchObject({
    failure: { code: 'offline', message: "You're offline" },
  });
});

it.each([
  ["a captive portal's page", 200, '<html>Sign in to the gym Wi-Fi</html>', OFFLINE_FAILURE],
  ["a captive portal's JSON", 200, '{"captive":true}', OFFLINE_FAILURE],
  ['an empty 200', 200, '', OFFLINE_FAILURE],
  ["a proxy's 401", 401, 'Unauthorized', UNAVAILABLE_FAILURE],
  ["a proxy's 404", 404, '{"message":"Not Found"}', UNAVAILABLE_FAILURE],
  ["a proxy's 502", 502, '<html>Bad Gateway</html>', UNAVAILABLE_FAILURE],
  [
    'an error code under the wrong status',
    502,
    '{"code":"notFound","message":""}',
    UNAVAILABLE_FAILURE,
  ],
])('takes %s for neither a success nor a refusal', async (_name, status, body, failure) => {
  const { api } = await startHttpServer((_request, response) =>
    response.writeHead(status).end(body),
  );
  await expect(api.deleteWorkout('id')).rejects.toMatchObject({ failure });
  await expect(api.saveWorkout('id')).rejects.toMatchObject({ failure });
});

it("passes on the server's refusal with its fields", async () => {
  const failure = {
    code: 'invalidInput',
    message: 'Check the form',
    fields: { username: 'Too short' },
  };
  const { api } = await startHttpServer((_request, response) =>
    response.writeHead(400).end(JSON.stringify(failure)),
  );
  await expect(api.getProfile('a')).rejects.toMatchObject({ failure });
});

it('times out after 15 s when the body never ends', async () => {
  const { server, api } = await startHttpServer((_request, response) => response.write('{'));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const request = api.getServerInfo();
  await once(server, 'request');
  vi.advanceTimersByTime(15_000);
  await expect(request).rejects.toMatchObject({ failure: TIMEOUT_FAILURE });
});

it('lets a photo upload take longer than 15 s', async () => {
  const { server, api } = await startHttpServer(() => undefined);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const upload = api.uploadPhoto('id', new Blob(['jpeg']));
  const [, response] = await once(server, 'request');
  vi.advanceTimersByTime(60_000);
  response.end('{"photoPath":"/photos/a.jpg"}');
  expect(await upload).toEqual({ photoPath: '/photos/a.jpg' });
});

it("encodes members' text in paths and queries", async () => {
  const urls: unknown[] = [];
  const { api } = await startHttpServer((request, response) => {
    urls.push(request.url);
    response.writeHead(request.method === 'GET' ? 200 : 204).end('{"items":[],"nextCursor":null}');
  });
  await api.blockMember('../me?x');
  await api.listDiscover({ q: '50% &\uD83D', goal: [], durationMin: [15, 30] });
  expect(urls).toEqual([
    '/blocks/..%2Fme%3Fx',
    '/workouts/discover?q=50%25%20%26%EF%BF%BD&durationMin=15%2C30',
  ]);
});
