import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { PUSH_UP_ID, registerMember } from '../stand-ins/records';
import { launchApp, setUpMemberPhone } from './support/launchApp';
import { routes } from './support/routes';
import { queryHeading } from './support/steps';

/** `./(tabs)/index.tsx` becomes `/`, and `./w/[workoutId].tsx` becomes `/w/[workoutId]`. */
const ROUTE_PATTERNS = routes
  .keys()
  .filter((fileName) => !/_layout|\+not-found/.test(fileName))
  .map((fileName) => fileName.replace(/^\.|\/\(tabs\)|(\/index)?\.tsx$/g, '') || '/');

test.each(ROUTE_PATTERNS)('%s renders for a trainer', async (pattern) => {
  const { services, server, member, crashReports } = await setUpMemberPhone();
  await server.grantTrainer(member.user.username);
  const author = await registerMember(server, { isPublic: true });
  const workout = await author.addWorkout();
  await member.addWorkout({ name: 'Own workout' });
  await member.api.setFeatured(workout.id, true);
  const path = pattern
    .replace('[workoutId]', workout.id)
    .replace('[username]', author.user.username)
    .replace('[exerciseId]', PUSH_UP_ID);

  await launchApp(services, path);

  expect(crashReports.errors).toEqual([]);
  expect(queryHeading('Page not found')).toBeNull();
  expect(screen.getAllByRole('heading')[0]).toBeVisible();
});

test('an unknown link shows "Page not found"', async () => {
  const { services } = await setUpMemberPhone();
  await launchApp(services, '/no/such/page');
  expect(queryHeading('Page not found')).toBeVisible();
});
