import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { linkSharing } from '@/services/linkSharing';

import { createTestServices } from '../stand-ins/createTestServices';
import { buildLogin, fetchCollection } from '../stand-ins/records';
import { launchApp, setUpMemberPhone } from './support/launchApp';
import { fillInput, pressControl, queryHeading } from './support/steps';

test('signing up leads to Discover', async () => {
  const { username, email, password } = buildLogin();
  await launchApp(createTestServices().services);

  await pressControl('Sign up');
  await fillInput('Username', username);
  await fillInput('E-mail', email);
  await fillInput('Password', password);
  await pressControl('Create account');

  expect(screen.getByText('No public workouts yet')).toBeVisible();
});

test('a generated workout is saved to the server', async () => {
  const { services, member } = await setUpMemberPhone();
  await launchApp(services, '/generate');

  await pressControl('Generate');
  await pressControl('Save');

  const workouts = await fetchCollection(member.api, 'workouts');
  expect(workouts).toMatchObject([{ visibility: 'private' }]);
});

test('a finished session shows in Calendar and reaches the server', async () => {
  const { services, member } = await setUpMemberPhone();
  const workout = await member.addWorkout();
  await launchApp(services, `/w/${workout.id}`);

  for (const label of ['Start', 'Tick set 1', 'Tick set 2', 'Tick set 3', 'Finish']) {
    await pressControl(label);
  }

  expect(screen.getByLabelText(/today, 1 session$/)).toBeChecked();
  expect(await fetchCollection(member.api, 'sessions')).toMatchObject([
    { workoutId: workout.id, sets: [{ done: true }, { done: true }, { done: true }] },
  ]);
});

test('the system share sheet receives the https link in the field that its platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { services, member } = await setUpMemberPhone({ linkSharing });
  const workout = await member.addWorkout();
  await launchApp(services, `/w/${workout.id}`);

  await pressControl('Share');
  await pressControl('Share link');

  const linkField = Platform.OS === 'ios' ? 'url' : 'message';
  expect(share.mock.lastCall?.[0]).toHaveProperty(
    linkField,
    `https://setfolk.test/w/${workout.id}`,
  );
});

test('a switch carries its name in the prop that the native view reads', async () => {
  const { services } = await setUpMemberPhone();
  await launchApp(services, '/profile');
  expect(screen.getByLabelText('Public profile')).toHaveProp(
    'accessibilityLabel',
    'Public profile',
  );
});

// On a phone a sheet renders in a portal, outside the contexts of its screen.
describe('a sheet', () => {
  test('swaps a generated exercise', async () => {
    const { services } = await setUpMemberPhone();
    await launchApp(services, '/generate');
    await pressControl('Generate');
    const swapLabel: string = screen.getAllByLabelText(/^Swap /)[0]?.props.accessibilityLabel;

    await pressControl(swapLabel);
    await pressControl("Don't suggest this again");

    expect(screen.queryByLabelText(swapLabel)).toBeNull();
    expect(queryHeading('Your workout')).toBeVisible();
  });

  test('duplicates a builder row', async () => {
    const { services, member } = await setUpMemberPhone();
    await launchApp(services, `/w/${(await member.addWorkout()).id}`);
    await pressControl('Edit');

    await pressControl('Options for Push-Up');
    await pressControl('Duplicate');

    expect(screen.getAllByLabelText('Options for Push-Up')).toHaveLength(2);
  });
});
