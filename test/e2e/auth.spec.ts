import type { Page } from '@playwright/test';

import { expect, OFFLINE_TEST, test } from './support/fixtures';
import {
  expectNoAxeViolations,
  getButton,
  getHeading,
  getInput,
  getText,
  goOffline,
} from './support/steps';

async function submitSignUp(page: Page, username: string, email: string) {
  await page.goto('/sign-up');
  await getInput(page, 'Username').fill(username);
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill('long enough');
  await getButton(page, 'Create account').click();
}

async function fillSignIn(page: Page, email: string, password: string) {
  await page.goto('/');
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill(password);
}

test('signing up leads to Home', async ({ page }) => {
  await submitSignUp(page, 'new_lifter', 'new@example.com');

  await expect(getHeading(page, 'Discover')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('sign-up shows each invalid field its own message', async ({ page }) => {
  await submitSignUp(page, 'Zoë', 'not-an-address');

  await expect(page.getByRole('alert')).toHaveText([
    'Use only letters A–Z, digits and underscores',
    'Enter an e-mail address like name@example.com',
  ]);
  await expectNoAxeViolations(page);
});

test('a username that is taken in another case is marked at its field', async ({
  page,
  backend,
}) => {
  await backend.createMember('Sam');

  await submitSignUp(page, ' sAM ', 'other@example.com');

  await expect(getInput(page, 'Username')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert')).toContainText('taken');
});

test('sign-in ignores the case and stray spaces of the address', async ({ page, backend }) => {
  const { password } = await backend.createMember('sam');
  await fillSignIn(page, ' SAM@Example.com ', password);

  await page.keyboard.press('Enter');

  await expect(getHeading(page, 'Discover')).toBeVisible();
});

test("a wrong password shows the server's reason", async ({ page, backend }) => {
  const { email } = await backend.createMember('sam');
  await fillSignIn(page, email, 'not the password');

  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectNoAxeViolations(page);
});

test('the typed address carries over to the sign-up form', async ({ page }) => {
  await fillSignIn(page, 'sam@example.com', '');

  await getButton(page, 'Sign up').click();

  await expect(getInput(page, 'E-mail')).toHaveValue('sam@example.com');
});

test('sign-in without a network says so', async ({ page, context }) => {
  await fillSignIn(page, 'sam@example.com', 'long enough');
  await context.setOffline(true);

  await getButton(page, 'Sign in').click();

  await expect(getText(page, "You're offline")).toBeVisible();
});

test(
  'a member starts signed in without a network',
  OFFLINE_TEST,
  async ({ page, member: _member }) => {
    await goOffline(page);

    await page.reload();

    await expect(getHeading(page, 'Discover')).toBeVisible();
  },
);

test.describe('with a request that hangs', () => {
  test('sign-in times out after 15 s, and Retry signs in', async ({ page, backend }) => {
    const { email, password } = await backend.createMember('sam');
    await page.clock.install();
    await page.route('**/auth/signin', () => {}, { times: 1 });
    await fillSignIn(page, email, password);
    await getButton(page, 'Sign in').click();
    await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

    await page.clock.fastForward(15_000);
    await getButton(page, 'Retry').click();

    await expect(getHeading(page, 'Discover')).toBeVisible();
  });
});

test.describe('with SUPPORT_CONTACT set', () => {
  test.use({ serverSettings: { SUPPORT_CONTACT: 'help@gym.example' } });

  test('sign-in names the contact for a forgotten password', async ({ page }) => {
    await page.goto('/');

    await expect(getText(page, /Forgot your password\? Contact help@gym.example/)).toBeVisible();
  });
});
