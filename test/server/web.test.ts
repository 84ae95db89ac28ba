import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { createClient } from './support/client';
import { createMember, postPhoto, postWorkout, startSharedServer } from './support/fixtures';

const INDEX_HTML = '<html><head><title>Setfolk</title></head><body></body></html>';
const SCRIPT = 'console.log("Setfolk");';
const SCRIPT_PATH = '/_expo/static/js/web/[id]-0123abcd.js';
const FINGERPRINT = Array(32).fill('AB').join(':');

const webRoot = mkdtempSync(path.join(tmpdir(), 'setfolk-web-'));
afterAll(() => rmSync(webRoot, { recursive: true }));
mkdirSync(path.dirname(webRoot + SCRIPT_PATH), { recursive: true });
writeFileSync(`${webRoot}/index.html`, INDEX_HTML);
writeFileSync(`${webRoot}/sw.js`, SCRIPT);
writeFileSync(webRoot + SCRIPT_PATH, SCRIPT);
writeFileSync(`${webRoot}${SCRIPT_PATH}.br`, brotliCompressSync(SCRIPT));
writeFileSync(`${webRoot}${SCRIPT_PATH}.gz`, gzipSync(SCRIPT));

const server = await startSharedServer(
  {
    PUBLIC_URL: 'https://setfolk.example',
    SUPPORT_CONTACT: 'help@setfolk.example',
    IOS_APP_IDS: 'ABCDE12345.com.example.setfolk',
    ANDROID_PACKAGE: 'com.example.setfolk',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
  { webRoot },
);
const anonymousClient = createClient(server.url);
const owner = await createMember(server);

function fetchPath(urlPath: string, headers?: Record<string, string>) {
  return anonymousClient.sendRequest<string>(`GET ${urlPath}`, undefined, headers);
}

describe('the page', () => {
  it.each([
    '/',
    '/?from=chat',
    '/library',
    '/session',
    '/u/maya.b',
    '/exercise/push-up',
    '/builder/picker',
  ])('is served at %s', async (urlPath) => {
    expect(await fetchPath(urlPath)).toMatchObject({ status: 200, body: INDEX_HTML });
  });

  it('is served at an unknown address to a browser only', async () => {
    expect((await fetchPath('/no/such/page', { accept: 'text/html' })).body).toBe(INDEX_HTML);
    expect((await fetchPath('/no/such/page')).status).toBe(404);
  });

  it.each([
    '/workouts/a/b/c',
    '/auth/unknown',
    '/photos/missing.jpg',
    '/_expo/static/missing.js',
    '/missing.png',
    '/.well-known/unknown',
  ])('is not served at %s', async (urlPath) => {
    expect(await fetchPath(urlPath, { accept: 'text/html' })).toMatchObject({
      status: 404,
      body: { code: 'notFound' },
    });
  });

  it('has a content security policy that works over plain http', async () => {
    const policy = (await fetchPath('/')).headers.get('content-security-policy');

    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });
});

describe('files', () => {
  it.each([
    [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
    [encodeURI(SCRIPT_PATH), 'public, max-age=31536000, immutable'],
    ['/sw.js', 'no-cache'],
    ['/index.html?revision=1', 'no-cache'],
    ['/', 'no-cache'],
  ])('at %s are sent with %s', async (urlPath, cacheControl) => {
    expect((await fetchPath(urlPath)).headers.get('cache-control')).toBe(cacheControl);
  });

  it.each(['br', 'gzip'])('are sent from their %s sibling', async (encoding) => {
    const { headers, body } = await fetchPath(SCRIPT_PATH, { 'accept-encoding': encoding });

    expect([headers.get('content-encoding'), body]).toEqual([encoding, SCRIPT]);
  });
});

describe('a link preview', () => {
  it('has the name, description and photo of a public workout', async () => {
    const { id } = await postWorkout(owner, { name: 'Leg day', description: 'Heavy squats' });
    const photoPath = await postPhoto(owner, id);
    const { body } = await fetchPath(`/w/${id}`);

    expect(body).toContain('<meta property="og:title" content="Leg day">');
    expect(body).toContain('<meta property="og:description" content="Heavy squats">');
    expect(body).toContain(
      `<meta property="og:image" content="https://setfolk.example${photoPath}"></head>`,
    );
  });

  it("keeps a member's text as text", async () => {
    const { id } = await postWorkout(owner, { name: '"><script>$& $`' });

    expect((await fetchPath(`/w/${id}`)).body).toContain(
      'content="&quot;&gt;&lt;script&gt;$&amp; $`">',
    );
  });

  it('is only Setfolk for a private, an unknown and a malformed link', async () => {
    const privateWorkout = await postWorkout(owner, { visibility: 'private' });
    const { body } = await fetchPath(`/w/${privateWorkout.id}`);

    expect(body).toContain('<meta property="og:title" content="Setfolk">');
    expect((await fetchPath(`/w/${randomUUID()}`)).body).toBe(body);
    expect((await fetchPath('/w/not-an-id')).body).toBe(body);
  });
});

describe('settings for clients', () => {
  it('reach the app', async () => {
    expect(await anonymousClient.fetchBody('GET /server-info')).toEqual({
      publicUrl: 'https://setfolk.example',
      supportContact: 'help@setfolk.example',
    });
  });

  it('reach iOS', async () => {
    expect(await anonymousClient.fetchBody('GET /.well-known/apple-app-site-association')).toEqual({
      applinks: {
        details: [{ appIDs: ['ABCDE12345.com.example.setfolk'], components: [{ '/': '/w/*' }] }],
      },
    });
  });

  it('reach Android', async () => {
    expect(await anonymousClient.fetchBody('GET /.well-known/assetlinks.json')).toMatchObject([
      { target: { package_name: 'com.example.setfolk', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});

describe('a web app on another origin', () => {
  const origin = 'http://localhost:8081';

  it('passes the preflight of an authorised PATCH', async () => {
    const { headers } = await anonymousClient.sendRequest('OPTIONS /me', undefined, {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    });

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': expect.stringContaining('PATCH'),
      'access-control-allow-headers': 'authorization',
    });
  });

  it('can read an error', async () => {
    const { status, headers } = await fetchPath('/me', { origin });

    expect([status, headers.get('access-control-allow-origin')]).toEqual([401, '*']);
  });
});
