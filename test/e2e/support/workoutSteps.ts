import type { Locator, Page } from '@playwright/test';

import { type Backend, postWorkout } from './backend';

/** Creates the public member "author" with the public workout "Push Day". */
export async function createPublicWorkout(backend: Backend) {
  const author = await backend.createMember('author', { isPublic: true });
  return { author, workout: await postWorkout(author) };
}

/** Returns the grid's tile called `name`, or all its mounted tiles. */
export function getTiles(page: Page, name?: string): Locator {
  return page.getByRole('article', { name, exact: true });
}

export function getFeaturedStrip(page: Page): Locator {
  return page.getByRole('region', { name: 'Featured' });
}
