import { describe, expect, test } from '@jest/globals';
import { Platform } from 'react-native';

import { createTestServices } from '../stand-ins/createTestServices';
import { registerMember } from '../stand-ins/records';
import { launchApp, setUpMemberPhone } from './support/launchApp';
import { pressControl, queryHeading, submitSignIn } from './support/steps';
import { openLink, pressAndroidBack } from './support/system';

describe('a workout link', () => {
  test('that starts the app opens the workout after sign-in', async () => {
    const { services, server } = createTestServices();
    const workout = await (await registerMember(server)).addWorkout();
    const recipient = await registerMember(server);
    await launchApp(services, `/w/${workout.id}`);

    await submitSignIn(recipient.login);

    expect(queryHeading(workout.name)).toBeVisible();
  });

  test('that starts the app leads back to Discover', async () => {
    const { services, member } = await setUpMemberPhone();
    await launchApp(services, `/w/${(await member.addWorkout()).id}`);

    await pressControl('Go back');

    expect(queryHeading('Discover')).toBeVisible();
  });

  test("in the app's own scheme opens while another workout shows", async () => {
    const { services, member } = await setUpMemberPhone();
    const linkedWorkout = await member.addWorkout({ name: 'Leg day' });
    await launchApp(services, `/w/${(await member.addWorkout()).id}`);

    await openLink(`setfolk://w/${linkedWorkout.id}`);

    expect(queryHeading('Leg day')).toBeVisible();
  });

  test.each([
    { path: '/library', buttonName: 'Filters', sheetTitle: 'Filters' },
    { path: '/w/[workoutId]', buttonName: 'Share', sheetTitle: 'Share workout' },
  ])('closes a sheet that is open on $path', async ({ path, buttonName, sheetTitle }) => {
    const { services, member } = await setUpMemberPhone();
    const linkedWorkout = await member.addWorkout({ name: 'Leg day' });
    await launchApp(services, path.replace('[workoutId]', (await member.addWorkout()).id));
    await pressControl(buttonName);
    expect(queryHeading(sheetTitle)).toBeVisible();

    await openLink(`${services.apiUrl}/w/${linkedWorkout.id}`);

    expect(queryHeading(sheetTitle)).toBeNull();
    expect(queryHeading('Leg day')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('closes a sheet and keeps its screen', async () => {
      const { services, member } = await setUpMemberPhone();
      const workout = await member.addWorkout();
      await launchApp(services, '/library');
      await pressControl(workout.name);
      await pressControl('Share');

      await pressAndroidBack();

      expect(queryHeading('Share workout')).toBeNull();
      expect(queryHeading(workout.name)).toBeVisible();
    });

    test('returns to the previous screen', async () => {
      const { services } = await setUpMemberPhone();
      await launchApp(services, '/library');
      await pressControl('New workout');

      await pressAndroidBack();

      expect(queryHeading('Library')).toBeVisible();
    });
  });
}
