import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { spawnExpo } from '../scripts/runExpo';
import { startServer } from '../server/src/startServer';
import { loadDemoData } from './demo/loadDemoData';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/testLogins';
import { ensureDatabase, findDatabaseServer } from './localDatabase';
import { assertAppPortIsFree, findLanAddress } from './network';

const DATABASE_NAME = 'setfolk_dev';
const DEFAULT_APP_PORT = '8081';

function printSummary(addressLines: string[]): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ label, email }) => `  ${label.padEnd(16)}${email}`,
  );
  const lines = [
    '',
    ...addressLines,
    '',
    `Test logins, all with the password ${TEST_PASSWORD}`,
    ...loginLines,
    '',
  ];
  console.log(lines.join('\n'));
}

function spawnBundler(options: { isLan: boolean; host: string; appPort: string; apiPort: string }) {
  const hasDisplay =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
  return spawnExpo(
    ['start', 'dev', '--go', '--port', options.appPort, options.isLan ? '--lan' : '--localhost'],
    {
      EXPO_PUBLIC_API_PORT: options.apiPort,
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Metro cannot serve a lazy bundle of a module outside dev/, its project root.
      EXPO_NO_METRO_LAZY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: options.host,
      // Without a display, Expo must not try to launch its desktop debugger.
      ...(!hasDisplay && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  );
}

async function runDevelopment(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
  const host = isLan ? findLanAddress() : 'localhost';
  const appPort = process.env.APP_PORT ?? DEFAULT_APP_PORT;
  const appUrl = `http://${host}:${appPort}`;
  await assertAppPortIsFree(appPort);

  const server = await startServer({
    LOG_LEVEL: 'warn',
    PUBLIC_URL: appUrl,
    ...process.env,
    DATABASE_URL: await ensureDatabase(await findDatabaseServer(), DATABASE_NAME),
    HOST: isLan ? '0.0.0.0' : '127.0.0.1',
  });

  try {
    await loadDemoData(server.database);
    const apiPort = new URL(server.url).port;
    printSummary([
      `App    ${appUrl}`,
      `API    http://${host}:${apiPort}`,
      ...(isLan
        ? [`Phone  exp://${host}:${appPort} in Expo Go, or the app's address in a browser`]
        : []),
    ]);

    const bundler = spawnBundler({ isLan, host, appPort, apiPort });
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => bundler.kill());
    }
    const [exitCode] = await once(bundler, 'exit');
    process.exitCode = exitCode ?? 0;
  } finally {
    await server.close();
  }
}

runDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
