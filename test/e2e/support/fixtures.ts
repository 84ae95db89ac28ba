import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { type Backend, type Member, startBackend } from './backend';
import { signIn } from './steps';

type Fixtures = {
  /** Set with `test.use` to start a separate server with these settings. */
  serverSettings: Record<string, string> | undefined;
  /** The real server, with no accounts and no workouts. */
  backend: Backend;
  /** The private member "lifter", signed in on `page`. */
  member: Member;
  /** Opens a page with storage of its own. */
  openSecondDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Console errors and uncaught exceptions of every device; any fails the test. */
  consoleErrors: string[];
};

type WorkerFixtures = { sharedBackend: Backend };

/** Marks a test that calls `goOffline`. Other tests skip the service worker's costly installation. */
export const OFFLINE_TEST = { tag: '@offline' };

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error())));
  context.on('console', (message) => {
    // Chromium itself logs every refused or offline request.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });
}

async function runWithBackend(
  settings: Record<string, string>,
  callback: (backend: Backend) => Promise<void>,
): Promise<void> {
  const backend = await startBackend(settings);
  await callback(backend);
  await backend.close();
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  serviceWorkers: ({}, use, { tags }) => use(tags.includes(OFFLINE_TEST.tag) ? 'allow' : 'block'),
  serverSettings: [undefined, { option: true }],
  sharedBackend: [({}, use) => runWithBackend({}, use), { scope: 'worker' }],
  backend: async ({ serverSettings, sharedBackend }, use) => {
    await sharedBackend.database.$client`delete from users`;
    await (serverSettings ? runWithBackend(serverSettings, use) : use(sharedBackend));
  },
  baseURL: ({ backend }, use) => use(backend.url),
  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  member: async ({ backend, page }, use) => {
    const member = await backend.createMember('lifter');
    await signIn(page, member);
    await use(member);
  },
  openSecondDevice: async ({ browser, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      collectErrors(context, consoleErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
