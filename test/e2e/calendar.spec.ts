import type { Page } from '@playwright/test';

import { buildSessionInput, fetchCollection } from '../stand-ins/records';
import { type Backend, postWorkout } from './support/backend';
import { getDay, getDaysWithDot, getSessionCards, getWeekSummaryRows } from './support/calendar';
import { expect, OFFLINE_TEST, test } from './support/fixtures';
import {
  getButton,
  getText,
  goOffline,
  goOnline,
  openTab,
  pressDialogButton,
  signIn,
} from './support/steps';

test.use({ timezoneId: 'America/Los_Angeles' });

/** Opens Calendar on 17 June 2026, with a session of one push-up set on each of `dates`. */
async function openCalendar(page: Page, backend: Backend, dates: string[]) {
  const member = await backend.createMember('lifter');
  await Promise.all(dates.map((date) => member.api.createSession(buildSessionInput({ date }))));
  await page.clock.install({ time: '2026-06-17T20:00:00-07:00' });
  await signIn(page, member, '/calendar');
  await expect(getText(page, 'Finish a workout and it shows up here.')).toBeVisible();
  return member;
}

test('a session of 2026-06-12 is on the 12th in Los Angeles', async ({ page, backend }) => {
  await openCalendar(page, backend, ['2026-06-12']);
  await getDaysWithDot(page).click();

  await expect(getDay(page, '12 June 2026')).toBeChecked();
  await expect(page.getByRole('heading', { name: /^Friday,? 12 June$/ })).toBeVisible();
  await expect(getSessionCards(page)).toHaveCount(1);
});

test('a week that spans two months counts both', async ({ page, backend }) => {
  const weekDates = ['2026-03-30', '2026-04-05'];
  await openCalendar(page, backend, ['2026-03-29', ...weekDates, '2026-04-06', '2026-06-01']);
  // After a restart, March is in storage only.
  await page.goto('/calendar?date=2026-04-01');

  await expect(getText(page, '30 Mar – 5 Apr')).toBeVisible();
  await expect(getWeekSummaryRows(page).first()).toHaveText(/Chest\s*2 sets/);
});

test(
  'an evicted month says so offline, and loads on reconnect',
  OFFLINE_TEST,
  async ({ page, backend }) => {
    await openCalendar(page, backend, ['2026-04-15', '2026-05-15', '2026-06-15']);
    await goOffline(page);
    await page.evaluate(() => {
      const aprilKeys = Object.keys(localStorage).filter((key) => key.endsWith('sessions/2026-04'));
      aprilKeys.forEach((key) => localStorage.removeItem(key));
    });
    await page.reload();
    await getButton(page, 'Previous month').click({ clickCount: 2 });

    await expect(getText(page, /this month isn't on this device/)).toBeVisible();
    await expect(getText(page, 'No workouts on this day.')).toBeHidden();
    await goOnline(page);
    await expect(getDaysWithDot(page)).toHaveAccessibleName('15 April 2026, 1 session');
  },
);

test('deleting a session removes its dot and its record', async ({ page, backend }) => {
  const member = await openCalendar(page, backend, ['2026-06-16']);
  await getDaysWithDot(page).click();
  await getButton(page, 'Delete session: Push day').click();
  await pressDialogButton(page, 'Delete');

  await expect(getText(page, 'No workouts on this day.')).toBeVisible();
  await expect(getDaysWithDot(page)).toHaveCount(0);
  await expect.poll(() => fetchCollection(member.api, 'sessions')).toEqual([]);
});

test('today moves on at midnight', async ({ page, backend }) => {
  await openCalendar(page, backend, []);
  await page.clock.fastForward('04:01:00');

  await expect(getDay(page, '18 June 2026, today')).toBeChecked();
});

test('Generate says when a muscle group was last trained', async ({ page, backend }) => {
  await openCalendar(page, backend, ['2026-06-14']);
  await openTab(page, 'Generate');

  await expect(page.getByRole('checkbox', { name: /^Chest/ })).toContainText('3d ago');
});

test.describe('in Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('training at 00:55 on 18 December puts the dot on the 18th', async ({ page, member }) => {
    const workout = await postWorkout(member, {
      items: [{ exerciseId: 'push-up', sets: 1, reps: 10 }],
    });
    await page.clock.install({ time: '2025-12-18T00:55:00+05:30' });
    await page.goto(`/w/${workout.id}`);
    for (const label of ['Start', 'Tick set 1', 'Finish']) {
      await getButton(page, label).click();
    }

    await expect(getDaysWithDot(page)).toHaveAccessibleName('18 December 2025, today, 1 session');
  });
});
