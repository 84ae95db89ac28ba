import type { Locator, Page } from '@playwright/test';

/** `name` is the start of the day's label, such as "12 June 2026". */
export function getDay(page: Page, name: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) });
}

export function getDaysWithDot(page: Page): Locator {
  return page.getByRole('radio').filter({ has: page.getByTestId('session-dot') });
}

export function getSessionCards(page: Page): Locator {
  return page.getByRole('article');
}

export function getWeekSummaryRows(page: Page): Locator {
  return page.getByRole('list', { name: 'Sets by muscle group' }).getByRole('listitem');
}
