import type { Page } from '@playwright/test';

import type { WorkoutContent } from '@/domain/workouts/workout';

import { fetchCollection } from '../stand-ins/records';
import { type Backend, postWorkout } from './support/backend';
import { getDaysWithDot, getSessionCards } from './support/calendar';
import { expect, OFFLINE_TEST, test } from './support/fixtures';
import {
  expectNoAxeViolations,
  getButton,
  getInput,
  getText,
  goOffline,
  goOnline,
  openTab,
  pressDialogButton,
  signIn,
} from './support/steps';

const PLANK = { exerciseId: 'plank', sets: 1, reps: 10 };

async function startWorkout(page: Page, backend: Backend, content?: Partial<WorkoutContent>) {
  const member = await backend.createMember('lifter');
  const workout = await postWorkout(member, content);
  await signIn(page, member, `/w/${workout.id}`);
  await getButton(page, 'Start').click();
  // The instructions appear once the catalogue is downloaded.
  await expect(getText(page, 'How to do it')).toBeVisible();
  return { member, workout };
}

async function tickSets(page: Page, setCount: number) {
  for (let tickCount = 0; tickCount < setCount; tickCount += 1) {
    await getButton(page, /^Tick set/).click();
  }
}

function getSetCheckbox(page: Page, setNumber: number) {
  return page.getByRole('checkbox', { name: `Set ${setNumber}`, exact: true });
}

test('Acceptance check 9: Calendar entry', async ({ page, backend }) => {
  await page.clock.install({ time: new Date(2026, 5, 12, 12) });
  await startWorkout(page, backend);
  await tickSets(page, 4);
  await getButton(page, 'Finish').click();

  await expect(getDaysWithDot(page)).toHaveAccessibleName('12 June 2026, today, 1 session');
  await expect(getSessionCards(page).getByRole('listitem')).toHaveText([
    /Barbell Bench Press\s*2 × 8/,
    /Push-Up\s*2 × 12/,
  ]);
  await expect(getText(getSessionCards(page), 'Chest')).toBeVisible();
  await expectNoAxeViolations(page);
});

test(
  'Acceptance check 10: Offline session',
  OFFLINE_TEST,
  async ({ page, backend, openSecondDevice }) => {
    const author = await backend.createMember('author', { isPublic: true });
    const member = await backend.createMember('lifter');
    const workout = await postWorkout(author, { items: [PLANK] });
    await member.api.saveWorkout(workout.id);
    await signIn(page, member, '/library');
    await expect(getText(page, 'Push Day')).toBeVisible();

    await goOffline(page);
    await page.reload();
    await getText(page, 'Push Day').click();
    await getButton(page, 'Start').click();
    await tickSets(page, 1);
    await getButton(page, 'Finish').click();
    await expect(getSessionCards(page)).toContainText('Push Day');
    await page.reload();
    await expect(getSessionCards(page)).toContainText('Push Day');
    expect(await fetchCollection(member.api, 'sessions')).toHaveLength(0);

    await goOnline(page);
    await expect.poll(() => fetchCollection(member.api, 'sessions')).toHaveLength(1);
    const secondDevice = await openSecondDevice();
    await signIn(secondDevice, member, page.url());
    await expect(getSessionCards(secondDevice)).toContainText('Push Day');
  },
);

test('5 exercises of 3 sets take 17 taps: Start, 15 ticks and Finish', async ({
  page,
  backend,
}) => {
  const items = ['barbell-bench-press', 'push-up', 'pull-up', 'crunch', 'plank'].map(
    (exerciseId) => ({ exerciseId, sets: 3, reps: 10 }),
  );
  await startWorkout(page, backend, { items });
  await tickSets(page, 15);
  await getButton(page, 'Finish').click();

  await expect(getText(page, '15 sets in 1 session')).toBeVisible();
});

test('the tabs resume 3 ticked sets after a restart', async ({ page, backend }) => {
  await startWorkout(page, backend);
  await tickSets(page, 3);
  await page.goto('/calendar');
  await getButton(page, 'Resume Push Day, 3 of 4 sets').click();

  await expect(page.getByRole('heading', { name: 'Push-Up' })).toBeVisible();
  await expect(getSetCheckbox(page, 1)).toBeChecked();
  await expectNoAxeViolations(page);
});

test('going back and tapping Start again keeps the ticked sets', async ({ page, backend }) => {
  await startWorkout(page, backend);
  await tickSets(page, 1);
  await page.goBack();
  await getButton(page, 'Start').click();

  await expect(getSetCheckbox(page, 1)).toBeChecked();
});

test('starting another workout asks before it discards ticked sets', async ({ page, backend }) => {
  const { member } = await startWorkout(page, backend);
  await tickSets(page, 1);
  const otherWorkout = await postWorkout(member, { name: 'Core', items: [PLANK] });
  await page.goto(`/w/${otherWorkout.id}`);
  await getButton(page, 'Start').click();
  await pressDialogButton(page, 'Discard and start');

  await expect(getText(page, '0 of 1 set')).toBeVisible();
});

test('a double tap ticks or unticks once', async ({ page, backend }) => {
  await page.clock.install({ time: '2026-06-12T10:00:00Z' });
  await startWorkout(page, backend);
  // With the clock paused, a slow machine cannot turn a double tap into two single taps.
  await page.clock.pauseAt('2026-06-12T10:10:00Z');

  await getButton(page, 'Tick set 1').dblclick();
  await expect(getText(page, '1 of 4 sets')).toBeVisible();
  await getSetCheckbox(page, 1).dblclick();
  await expect(getText(page, '0 of 4 sets')).toBeVisible();
});

test('adjusted reps and hold times reach the calendar', async ({ page, backend }) => {
  await startWorkout(page, backend, {
    items: [{ exerciseId: 'push-up', sets: 1, reps: 8 }, PLANK],
  });
  await getButton(page, 'Next exercise').click();
  await getButton(page, 'Increase set 1 seconds').click();
  await tickSets(page, 1);
  await getInput(page, 'set 1 reps').fill('12');
  await tickSets(page, 1);
  await getButton(page, 'Finish').click();

  await expect(getSessionCards(page).getByRole('listitem')).toHaveText([/1 × 12$/, /1 × 45 s$/]);
});

test('30 s of rest are left when the clock jumps by 60 s', async ({ page, backend }) => {
  await page.clock.setFixedTime('2026-06-12T10:00:00Z');
  await startWorkout(page, backend);
  await tickSets(page, 1);
  await expect(page.getByRole('timer')).toHaveText('1:30');

  await page.clock.setFixedTime('2026-06-12T10:01:00Z');
  await expect(page.getByRole('timer')).toHaveText('0:30');
});

test('no control moves when the rest starts', async ({ page, backend }) => {
  await startWorkout(page, backend);
  const controls = [getButton(page, /^Tick set/), getSetCheckbox(page, 2)];
  const measureControls = () => Promise.all(controls.map((control) => control.boundingBox()));
  const initialBoxes = await measureControls();

  await tickSets(page, 1);
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await measureControls()).toEqual(initialBoxes);
});

test('Finish with sets left asks first, and counts the ticked sets', async ({ page, backend }) => {
  await startWorkout(page, backend);
  await tickSets(page, 1);
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText('Finish with 3 sets left?');
  await pressDialogButton(page, 'Finish');

  await expect(getSessionCards(page).getByRole('listitem')).toHaveText([/1 × 8$/]);
  await expect(getText(page, '1 set in 1 session')).toBeVisible();
});

test('Finish with no set ticked offers only to go on or abandon', async ({ page, backend }) => {
  await startWorkout(page, backend);
  await getButton(page, 'Finish').click();

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['Abandon', 'Keep going']);
});

test("Finish selects the session's day whatever month was open", async ({ page, backend }) => {
  await startWorkout(page, backend, { items: [PLANK] });
  await tickSets(page, 1);
  await page.goto('/calendar');
  await getButton(page, 'Previous month').click();
  await openTab(page, 'Library');
  await getButton(page, /^Resume/).click();
  await getButton(page, 'Finish').click();

  await expect(getDaysWithDot(page)).toBeChecked();
  await expect(getButton(page, /^Resume/)).toBeHidden();
});

test('Abandon discards the session', async ({ page, backend }) => {
  const { member } = await startWorkout(page, backend);
  await tickSets(page, 1);
  await getButton(page, 'Abandon').click();
  await pressDialogButton(page, 'Abandon');
  await getButton(page, 'Start').click();

  await expect(getText(page, '0 of 4 sets')).toBeVisible();
  expect(await fetchCollection(member.api, 'sessions')).toEqual([]);
});

test('a workout deleted during its session finishes as "Deleted workout"', async ({
  page,
  backend,
}) => {
  const { member, workout } = await startWorkout(page, backend, { items: [PLANK] });
  await tickSets(page, 1);
  await member.api.deleteWorkout(workout.id);
  await getButton(page, 'Finish').click();

  await expect(getSessionCards(page).getByRole('heading')).toHaveText('Deleted workout');
  await expect(getText(getSessionCards(page), 'Core')).toBeVisible();
});

test('the screen stays awake only while Session is open', async ({ page, backend }) => {
  let lockCount = 0;
  await page.exposeFunction('changeLockCount', (change: number) => (lockCount += change));
  await page.addInitScript(`navigator.wakeLock.request = async () => {
    changeLockCount(1);
    return { release: () => changeLockCount(-1) };
  }`);

  await startWorkout(page, backend);
  await expect.poll(() => lockCount).toBe(1);
  await getButton(page, 'Go back').click();
  await expect.poll(() => lockCount).toBe(0);
});
