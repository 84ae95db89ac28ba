import { expect, test } from './support/fixtures';
import { getButton, openTab, signIn } from './support/steps';

test("the browser's back button closes a sheet or a dialog", async ({ page, member: _member }) => {
  await openTab(page, 'Library');
  await getButton(page, 'Filters').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await openTab(page, 'Profile');
  await getButton(page, 'Account').click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the second tap of a double tap presses nothing on the next screen', async ({
  page,
  backend,
}) => {
  await page.clock.install({ time: '2026-06-12T10:00:00Z' });
  await signIn(page, await backend.createMember('lifter'), '/profile');
  await getButton(page, 'Account').click();
  await getButton(page, 'Privacy').click();
  // With the clock paused, a slow machine cannot turn a double tap into two single taps.
  await page.clock.pauseAt('2026-06-12T10:10:00Z');

  await getButton(page, 'Go back').dblclick();

  await expect(page).toHaveTitle('Account · Setfolk');
});
