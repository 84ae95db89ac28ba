import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/steps';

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
