import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

type TabName = 'Discover' | 'Generate' | 'Library' | 'Calendar' | 'Profile';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens that are covered or on another tab stay in the DOM, so only visible text counts. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getInput(scope: Page | Locator, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Presses a button of the open dialog or sheet. */
export function pressDialogButton(page: Page, name: string): Promise<void> {
  return getButton(page.getByRole('dialog'), name).click();
}

export function getTab(page: Page, name: TabName): Locator {
  return page.getByRole('navigation').getByRole('tab', { name });
}

export function openTab(page: Page, name: TabName): Promise<void> {
  return getTab(page, name).click();
}

/** Opens `path`, signs in through the form, and waits for the first sync response. */
export async function signIn(
  page: Page,
  account: { email: string; password: string },
  path = '/',
): Promise<void> {
  await page.goto(path);
  await getInput(page, 'E-mail').fill(account.email);
  await getInput(page, 'Password').fill(account.password);
  const syncResponse = page.waitForResponse('**/sync');
  await getButton(page, 'Sign in').click();
  await syncResponse;
}

/** Waits until the app's files and the catalogue are stored, then cuts the network. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller !== null &&
      Object.keys(localStorage).some((key) => key.endsWith('catalogue')),
  );
  await page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

/** Runs axe on the current screen in both colour schemes. */
export async function expectNoAxeViolations(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
    );
    expect(descriptions).toEqual([]);
  }
}
