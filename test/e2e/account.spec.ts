import type { Page } from '@playwright/test';

import { postWorkout } from './support/backend';
import { expect, test } from './support/fixtures';
import { expectNoAxeViolations, getButton, getInput, getText, signIn } from './support/steps';

async function submitPasswordChange(page: Page, currentPassword: string) {
  await getButton(page, 'Change password').click();
  await getInput(page, 'Current password').fill(currentPassword);
  await getInput(page, 'New password').fill('a brand new one');
  await getButton(page, 'Save password').click();
}

test('the chosen appearance survives a restart', async ({ page, backend }) => {
  await signIn(page, await backend.createMember('lifter'), '/account');
  await expectNoAxeViolations(page);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('changing the password signs out other devices', async ({ page, backend }) => {
  const member = await backend.createMember('lifter');
  await signIn(page, member, '/account');

  await submitPasswordChange(page, member.password);

  await expect(getText(page, 'Password changed')).toBeVisible();
  await expect(member.api.listExercises()).rejects.toMatchObject({
    failure: { code: 'unauthenticated' },
  });
});

test('a wrong current password is marked at its field', async ({ page, backend }) => {
  await signIn(page, await backend.createMember('lifter'), '/account');

  await submitPasswordChange(page, 'not the password');

  await expect(getInput(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
  await expectNoAxeViolations(page);
});

test('signing out leaves only the sign-in form, on Home', async ({ page, backend }) => {
  const member = await backend.createMember('lifter');
  await signIn(page, member, '/profile');
  await getButton(page, /^Account/).click();
  await submitPasswordChange(page, member.password);
  await expect(getText(page, 'Password changed')).toBeVisible();

  await getButton(page, 'Sign out').click();

  await expect(page).toHaveURL('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  // Not retried, since the toast would also disappear by itself.
  expect(await getText(page, 'Password changed').count()).toBe(0);
});

test('deleting the account clears the device', async ({ page, backend }) => {
  const member = await backend.createMember('lifter');
  const workout = await postWorkout(member);
  await signIn(page, member, '/account');
  await getButton(page, 'Delete account').click();
  await expectNoAxeViolations(page);
  await expect(getButton(page, 'Delete my account')).not.toBeFocused();

  await getButton(page, 'Delete my account').click();

  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(workout.ownerUid);
});

test('a blocked member can be unblocked', async ({ page, backend }) => {
  await backend.createMember('pest');
  const member = await backend.createMember('lifter');
  await member.api.blockMember('pest');
  await signIn(page, member, '/account/blocked');
  await expectNoAxeViolations(page);

  await getButton(page, 'Unblock @pest').click();

  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
});

for (const [linkName, title] of [
  ['community rules', 'Community rules'],
  ['privacy page', 'Privacy'],
]) {
  test(`reading the ${linkName} keeps the sign-up form`, async ({ page }) => {
    await page.goto('/sign-up');
    await getInput(page, 'Username').fill('half_done');

    await page.getByRole('link', { name: linkName }).click();
    await expect(page).toHaveTitle(`${title} · Setfolk`);
    await expectNoAxeViolations(page);
    await page.goBack();

    await expect(getInput(page, 'Username')).toHaveValue('half_done');
  });
}

test('an unknown address offers the way to Discover', async ({ page, member: _member }) => {
  await page.goto('/no/such/page');
  await expect(getButton(page, 'Go to Discover')).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, 'Go to Discover').click();

  await expect(page).toHaveTitle('Discover · Setfolk');
});
