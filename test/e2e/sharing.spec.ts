import { postWorkout } from './support/backend';
import { expect, OFFLINE_TEST, test } from './support/fixtures';
import {
  expectNoAxeViolations,
  getButton,
  getHeading,
  getInput,
  getText,
  goOffline,
  goOnline,
  signIn,
} from './support/steps';
import { createPublicWorkout } from './support/workoutSteps';

test('Acceptance check 8: Share link', async ({ page, context, backend, openSecondDevice }) => {
  const { author, workout } = await createPublicWorkout(backend);
  const friendPage = await openSecondDevice();
  await signIn(friendPage, await backend.createMember('friend'));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, author, `/w/${workout.id}`);

  await getButton(page, 'Share').click();
  await getButton(page, 'Copy link').click();
  await getText(page, 'Link copied').waitFor();
  await friendPage.goto(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(friendPage).toHaveURL(`/w/${workout.id}`);
  await expect(getHeading(friendPage, 'Push Day')).toBeVisible();
});

test('a link survives sign-up', async ({ page, backend }) => {
  const { workout } = await createPublicWorkout(backend);
  await page.goto(`/w/${workout.id}`);

  await getButton(page, 'Sign up').click();
  await getInput(page, 'Username').fill('newcomer');
  await getInput(page, 'E-mail').fill('newcomer@example.com');
  await getInput(page, 'Password').fill('long enough');
  await getButton(page, 'Create account').click();

  await expect(getHeading(page, 'Push Day')).toBeVisible();
});

test("a private workout's link is read-only", async ({ page, backend }) => {
  const author = await backend.createMember('author', { isPublic: true });
  const workout = await postWorkout(author, { visibility: 'private' });

  await signIn(page, await backend.createMember('coach', { isTrainer: true }), `/w/${workout.id}`);

  await expect(getButton(page, 'Start')).toBeVisible();
  await expect(getButton(page, /^(Save|Edit|Make a copy|Feature)$/)).toHaveCount(0);
  await getButton(page, 'Share').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeHidden();
});

test('a workout sent to a username lands in "Shared with you"', async ({
  page,
  backend,
  openSecondDevice,
}) => {
  const { author, workout } = await createPublicWorkout(backend);
  const friend = await backend.createMember('friend');
  await signIn(page, author, `/w/${workout.id}`);
  await getButton(page, 'Share').click();

  await getInput(page, 'Send to a username').fill(' @FRIEND ');
  await expectNoAxeViolations(page);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const friendPage = await openSecondDevice();
  await signIn(friendPage, friend, '/library');
  await expect(getText(friendPage, 'Shared with you')).toBeVisible();
  await expect(getButton(friendPage, /^Push Day.*@author/)).toBeVisible();
});

test.describe('with PUBLIC_URL set', () => {
  test.use({ serverSettings: { PUBLIC_URL: 'http://setfolk.example' } });

  test('a workout has a link only once it has synced', OFFLINE_TEST, async ({ page, backend }) => {
    const { author, workout } = await createPublicWorkout(backend);
    await signIn(page, author, `/w/${workout.id}`);
    await getButton(page, 'Make a copy').click();
    await getButton(page, 'Save').waitFor();
    await goOffline(page);
    await getButton(page, 'Save').click();

    await getButton(page, 'Share').click();

    await expect(getText(page, /hasn't synced yet/)).toBeVisible();
    await expect(getButton(page, 'Copy link')).toBeHidden();
    await goOnline(page);
    await expect(getText(page, /^http:\/\/setfolk\.example\/w\/[\w-]{36}$/)).toBeVisible();
  });
});
