import { randomUUID } from 'node:crypto';

import { postWorkout } from './support/backend';
import { expect, OFFLINE_TEST, test } from './support/fixtures';
import {
  expectNoAxeViolations,
  getButton,
  getHeading,
  getInput,
  getText,
  goOffline,
  openTab,
  pressDialogButton,
  signIn,
} from './support/steps';
import { createPublicWorkout, getTiles } from './support/workoutSteps';

test('a workout opens from its tile without a network', OFFLINE_TEST, async ({ page, backend }) => {
  await createPublicWorkout(backend);
  await signIn(page, await backend.createMember('viewer'));
  await getTiles(page, 'Push Day').waitFor();
  await goOffline(page);

  await getTiles(page, 'Push Day').click();

  await expect(getHeading(page, 'Push Day')).toBeVisible();
  await expect(getButton(page, /^Barbell Bench Press 2 × 8/)).toBeVisible();
  await expectNoAxeViolations(page);
});

test(
  'an own workout shows an edit that has not synced',
  OFFLINE_TEST,
  async ({ page, backend }) => {
    const { author } = await createPublicWorkout(backend);
    await signIn(page, author);
    await getTiles(page, 'Push Day').click();
    await goOffline(page);

    await getButton(page, 'Edit').click();
    await getInput(page, 'Name').fill('Press Day');
    await getButton(page, 'Save').click();

    await expect(getHeading(page, 'Press Day')).toBeVisible();
  },
);

test('a deleted, unknown or malformed id shows that the workout was removed', async ({
  page,
  member,
}) => {
  const { id: deletedId } = await postWorkout(member);
  await member.api.deleteWorkout(deletedId);

  for (const workoutId of [deletedId, randomUUID(), 'not-an-id']) {
    await page.goto(`/w/${workoutId}`);
    await expect(getText(page, 'This workout was removed')).toBeVisible();
  }
});

test('a public workout on a private profile offers the switch, and then reaches Discover', async ({
  page,
  backend,
}) => {
  const owner = await backend.createMember('owner');
  await postWorkout(owner);
  await signIn(page, owner);
  await openTab(page, 'Profile');
  await getTiles(page, 'Push Day').click();

  await getButton(page, 'Make profile public').click();

  await expect(getText(page, /Nobody will find this workout/)).toBeHidden();
  await getButton(page, 'Go back').click();
  await openTab(page, 'Discover');
  await expect(getHeading(page, 'Most saved')).toBeVisible();
  await expect(getTiles(page, 'Push Day')).toBeVisible();
});

test('blocking an author removes their workouts from Discover', async ({ page, backend }) => {
  await createPublicWorkout(backend);
  await signIn(page, await backend.createMember('viewer'));
  await getTiles(page, 'Push Day').click();

  await getButton(page, 'Block @author').click();
  await pressDialogButton(page, 'Block');

  await expect(getButton(page, 'Unblock @author')).toBeVisible();
  await getButton(page, 'Go back').click();
  await expect(getText(page, 'No public workouts yet')).toBeVisible();
});
