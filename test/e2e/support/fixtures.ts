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
  /** Server settings, for `test.use`. */
  serverSettings: Record<string, string>;
  /** A server and a database for this test alone. */
  backend: Backend;
  /** The private member "lifter", signed in on `page`. */
  member: Member;
  /** Opens a page with storage of its own. */
  openSecondDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Console errors and uncaught exceptions of every device; any fails the test. */
  consoleErrors: string[];
};

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error())));
  context.on('console', (message) => {
    // Chromium itself logs every refused or offline request.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  serverSettings: [{}, { option: true }],
  backend: async ({ serverSettings }, use) => {
    const backend = await startBackend(serverSettings);
    await use(backend);
    await backend.close();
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
