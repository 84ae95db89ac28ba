import type { Page } from '@playwright/test';

import { postWorkout } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  expectNoAxeViolations,
  getButton,
  getInput,
  getText,
  openTab,
  signIn,
} from './support/steps';
import { createPublicWorkout, getTiles } from './support/workoutSteps';

async function findUser(page: Page, username: string) {
  await getInput(page, "A friend's exact username").fill(username);
  await getButton(page, 'Find user').click();
}

async function togglePublicProfile(page: Page) {
  const response = page.waitForResponse('**/me');
  await page.getByRole('switch', { name: 'Public profile' }).click();
  await response;
}

test('Acceptance check 6: Public to another user', async ({ page, backend, openSecondDevice }) => {
  const { author, workout } = await createPublicWorkout(backend);
  await signIn(page, await backend.createMember('viewer'), '/profile');

  await findUser(page, ' @AUTHOR ');
  await getTiles(page, 'Push Day').waitFor();
  await expectNoAxeViolations(page);
  await getTiles(page, 'Push Day').click();
  await expect(getText(page, '0 saves')).toBeVisible();
  const saveResponse = page.waitForResponse('**/saves/*');
  await getButton(page, 'Save').click();
  await saveResponse;

  await expect(getText(page, '1 save')).toBeVisible();
  const authorPage = await openSecondDevice();
  await signIn(authorPage, author, `/w/${workout.id}`);
  await expect(getText(authorPage, '1 save')).toBeVisible();
});

test('Acceptance check 7: Private profile', async ({ page, backend, openSecondDevice }) => {
  const { author, workout } = await createPublicWorkout(backend);
  const viewer = await backend.createMember('viewer');
  await viewer.api.saveWorkout(workout.id);
  await signIn(page, viewer, '/profile');
  const authorPage = await openSecondDevice();
  await signIn(authorPage, author, '/profile');

  await togglePublicProfile(authorPage);

  await findUser(page, 'author');
  await expect(getText(page, 'This profile is private')).toBeVisible();
  await expect(getTiles(page)).toHaveCount(0);
  await getButton(page, 'Go back').click();
  await openTab(page, 'Library');
  await expect(getText(page, 'No longer available')).toBeVisible();
});

test('Find user names an unknown username beside the field', async ({ page, backend }) => {
  const { author } = await createPublicWorkout(backend);
  await signIn(page, author, '/profile');

  await findUser(page, 'nobody');

  await expect(page.getByRole('alert')).toHaveText('No member is called nobody');
  await expectNoAxeViolations(page);
});

test('turning a profile public offers to publish its private workouts', async ({
  page,
  backend,
}) => {
  const owner = await backend.createMember('owner');
  await postWorkout(owner, { name: 'First', visibility: 'private' });
  await postWorkout(owner, { name: 'Second', visibility: 'private' });
  await signIn(page, owner, '/profile');
  await expect(getTiles(page)).toHaveCount(2);

  await togglePublicProfile(page);
  await getButton(page.getByRole('dialog', { name: /2 private workouts/ }), 'Publish').click();

  await expect.poll(async () => (await owner.api.listDiscover({})).items).toHaveLength(2);
});
