import { MIN_CANDIDATE_SAVE_COUNT } from '@/domain/workouts/popularity';

import { postWorkout } from './support/backend';
import { expect, test } from './support/fixtures';
import { expectNoAxeViolations, getButton, getText, openTab, signIn } from './support/steps';
import { createPublicWorkout, getFeaturedStrip } from './support/workoutSteps';

test('a featured candidate appears in the strip as a community pick', async ({ page, backend }) => {
  await createPublicWorkout(backend);
  await backend.database.$client`update workouts set save_count = ${MIN_CANDIDATE_SAVE_COUNT}`;
  await signIn(page, await backend.createMember('coach', { isTrainer: true }));
  await openTab(page, 'Profile');
  await getButton(page, 'Curator tools').click();

  await getButton(page, 'Feature').click();

  await expect(getButton(page, 'Unfeature')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Go back').click();
  await openTab(page, 'Discover');
  await expect(getButton(getFeaturedStrip(page), /^Community pick Push Day/)).toBeVisible();
});

test("one prompt publishes and features a trainer's own private workout", async ({
  page,
  backend,
}) => {
  const trainer = await backend.createMember('coach', { isTrainer: true });
  const { id } = await postWorkout(trainer, { visibility: 'private' });
  await signIn(page, trainer, `/w/${id}`);

  await getButton(page, 'Feature').click();
  await getButton(page, 'Make public and feature').click();

  await expect(getButton(page, 'Unfeature')).toBeVisible();
  expect(await trainer.api.getWorkout(id)).toMatchObject({ isPublic: true, featured: true });
});

test('a trainer hides a reported workout, and its owner sees why', async ({
  page,
  backend,
  openSecondDevice,
}) => {
  const { author, workout } = await createPublicWorkout(backend);
  await signIn(page, await backend.createMember('coach', { isTrainer: true }), `/w/${workout.id}`);
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/curator');
  await page.getByRole('tab', { name: 'Reported' }).click();
  await getButton(page, 'Hide').click();
  await getButton(page, 'Hide workout').click();

  await expect(getButton(page, 'Restore')).toBeVisible();
  const authorPage = await openSecondDevice();
  await signIn(authorPage, author, `/w/${workout.id}`);
  await expect(
    getText(authorPage, /A trainer hid this workout.*Spam or advertising/),
  ).toBeVisible();
});

test('Unfeature, Dismiss and Restore each empty their list', async ({ page, backend }) => {
  const { author, workout } = await createPublicWorkout(backend);
  const hiddenWorkout = await postWorkout(author, { name: 'Hidden Day' });
  const trainer = await backend.createMember('coach', { isTrainer: true });
  await trainer.api.setFeatured(workout.id, true);
  await trainer.api.reportWorkout(workout.id, 'unsafe');
  await trainer.api.setHiddenReason(hiddenWorkout.id, 'unsafe');
  await signIn(page, trainer, '/curator');

  await page.getByRole('tab', { name: 'Featured' }).click();
  await getButton(page, 'Unfeature').click();
  await expect(getText(page, 'Nothing is featured')).toBeVisible();

  await page.getByRole('tab', { name: 'Reported' }).click();
  await getButton(page, 'Dismiss').click();
  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await getButton(page, 'Restore').click();
  await expect(getText(page, 'No open reports')).toBeVisible();
});
