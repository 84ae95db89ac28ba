import { describe, expect, it, onTestFinished } from 'vitest';

import journal from '../../server/migrations/meta/_journal.json';
import { parseSettings } from '../../server/src/settings';
import { startServer } from '../../server/src/startServer';
import { createTestDatabase } from '../support/database';
import { TEST_SETTINGS } from '../support/server';
import { createClient } from './support/client';
import { startDatabaseProxy } from './support/databaseProxy';
import {
  createMember,
  fetchWorkout,
  postPhoto,
  postWorkout,
  startSharedServer,
} from './support/fixtures';
import { spawnServer } from './support/serverProcess';

const server = await startSharedServer();
const env = { ...TEST_SETTINGS, DATABASE_URL: server.databaseUrl };

describe('settings', () => {
  it('default to loopback and trust no proxy', () => {
    expect(parseSettings({ DATABASE_URL: env.DATABASE_URL, PORT: ' ' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: [],
    });
  });

  it('accept stray spaces, another case and a trailing slash', () => {
    const typed = {
      PUBLIC_URL: ' https://Setfolk.example/ ',
      LOG_LEVEL: 'WARN',
      TRUST_PROXY: '10.0.0.0/8, ::1,',
    };

    expect(parseSettings({ ...env, ...typed })).toMatchObject({
      PUBLIC_URL: 'https://setfolk.example',
      LOG_LEVEL: 'warn',
      TRUST_PROXY: ['10.0.0.0/8', '::1'],
    });
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/setfolk'],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'setfolk.example'],
    ['PUBLIC_URL', 'https://example.com/setfolk'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['AUTH_RATE_LIMIT_PER_MINUTE', '1.5'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '10.0.0.0/33'],
    ['LOG_LEVEL', 'loud'],
    ['IOS_APP_IDS', 'com.example.setfolk'],
    ['ANDROID_PACKAGE', 'com.example.setfolk'],
  ])('name %s when it is %j', (name, value) => {
    expect(() => parseSettings({ ...env, [name]: value })).toThrow(new RegExp(`^${name} .+$`));
  });
});

describe('a failed start', () => {
  it('prints one line and exits with 1', async () => {
    const { exitCode, output } = await spawnServer({ DATABASE_URL: '' }).waitForExit();

    expect(output).toMatch(/^DATABASE_URL must be set .*\n$/);
    expect(exitCode).toBe(1);
  });

  it('says that the port is taken', async () => {
    const { port } = new URL(server.url);

    await expect(startServer({ ...env, PORT: port })).rejects.toThrow(
      /^Port \d+ is already in use.* PORT /,
    );
  });

  it('says that the database cannot be reached', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    proxy.stopForwarding();

    await expect(startServer({ ...env, DATABASE_URL: proxy.url })).rejects.toThrow(
      /^Cannot reach PostgreSQL .* DATABASE_URL /,
    );
  });

  it('says that the login was refused, without its password', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(proxy.stopForwarding);
    const DATABASE_URL = proxy.url.replace(/\/\/.*@/, '//setfolk_no_such_role:hunter2@');

    await expect(startServer({ ...env, DATABASE_URL })).rejects.toThrow(
      /^PostgreSQL refused the login (?!.*hunter2).* DATABASE_URL /,
    );
  });

  it('says that the database does not exist', async () => {
    const { url, drop } = await createTestDatabase();
    await drop();

    await expect(startServer({ ...env, DATABASE_URL: url })).rejects.toThrow(
      /^PostgreSQL has no such database/,
    );
  });
});

describe('two servers started at once on an empty database', () => {
  async function startPair() {
    const { url, drop } = await createTestDatabase();
    const pairEnv = { ...env, DATABASE_URL: url };
    onTestFinished(drop);
    const servers = await Promise.all([startServer(pairEnv), startServer(pairEnv)]);
    servers.forEach(({ close }) => onTestFinished(close));
    return servers;
  }

  it('apply each migration once', async () => {
    const [{ database }] = await startPair();

    expect(await database.$client`select from drizzle.__drizzle_migrations`).toHaveLength(
      journal.entries.length,
    );
  });

  it('serve the same tokens, workouts and photos', async () => {
    const [firstServer, secondServer] = await startPair();
    const member = await createMember(firstServer);
    const { id } = await postWorkout(member);
    const photoPath = await postPhoto(member, id);
    const secondClient = createClient(secondServer.url, member.token);

    expect(await fetchWorkout(secondClient, id)).toEqual(await fetchWorkout(member, id));
    expect((await secondClient.sendRequest(`GET ${photoPath}`)).status).toBe(200);
  });
});
