import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { DEMO_ACCOUNTS } from '../../dev/demo/demoAccounts';
import { TEST_PASSWORD } from '../../dev/demo/testLogins';
import { FEATURED_WORKOUTS } from '../../dev/demo/workouts/featuredWorkouts';
import { GYM_WORKOUTS } from '../../dev/demo/workouts/gymWorkouts';
import { HOME_WORKOUTS } from '../../dev/demo/workouts/homeWorkouts';
import { PROJECT_ROOT } from '../../scripts/runExpo';

const MAX_ANDROID_BYTECODE_BYTES = 7_200_000;

/** String literals of dev/ and test/. Unlike names, they survive minifying and Hermes. */
const DEVELOPMENT_LITERALS = [
  TEST_PASSWORD,
  ...DEMO_ACCOUNTS.map(({ username }) => username),
  ...[...FEATURED_WORKOUTS, ...GYM_WORKOUTS, ...HOME_WORKOUTS].map(
    ({ description }) => description,
  ),
  // The test logins' domain and the stand-ins' host.
  'setfolk.test',
  // The console crash reporter.
  'Non-fatal error (uid',
];

/** Throws unless the build has written at least one such file. */
function readBuiltFiles(directory: string, fileNamePattern: RegExp): Buffer[] {
  const directoryPath = path.join(PROJECT_ROOT, 'dist', directory);
  const fileNames = readdirSync(directoryPath, { recursive: true, encoding: 'utf8' }).filter(
    (fileName) => fileNamePattern.test(fileName),
  );
  if (fileNames.length === 0) {
    throw new Error(`${directoryPath} holds no file that matches ${fileNamePattern}`);
  }
  return fileNames.map((fileName) => readFileSync(path.join(directoryPath, fileName)));
}

function listSourcePaths(directory: string): string[] {
  return readBuiltFiles(directory, /\.map$/).flatMap((map) => JSON.parse(map.toString()).sources);
}

const IOS_DIRECTORY = 'phones/_expo/static/js/ios';
const ANDROID_DIRECTORY = 'phones/_expo/static/js/android';

test.each(['server', 'web', IOS_DIRECTORY, ANDROID_DIRECTORY])(
  'dist/%s holds no test login, demo data or stand-in',
  (directory) => {
    const code = Buffer.concat(readBuiltFiles(directory, /\.(js|hbc|html)$/));
    expect(code.includes('You already have a workout with this name')).toBe(true);
    expect(DEVELOPMENT_LITERALS.filter((literal) => code.includes(literal))).toEqual([]);
  },
);

test.each(['server', IOS_DIRECTORY, ANDROID_DIRECTORY])(
  'the source maps of dist/%s list no file of dev/, test/ or bench/',
  (directory) => {
    const developmentPaths = listSourcePaths(directory).filter((sourcePath) =>
      /^[./]*(dev|test|bench)\/|\.test\.ts$/.test(sourcePath),
    );
    expect(developmentPaths).toEqual([]);
  },
);

describe('the phone bundles', () => {
  test.each([IOS_DIRECTORY, ANDROID_DIRECTORY])('dist/%s reports to Crashlytics', (directory) => {
    expect(listSourcePaths(directory)).toContain('/src/services/crashReporter.native.ts');
  });

  test('the Android bundle is within its size budget', () => {
    const bundle = Buffer.concat(readBuiltFiles(ANDROID_DIRECTORY, /\.(js|hbc)$/));
    expect(bundle.length).toBeLessThanOrEqual(MAX_ANDROID_BYTECODE_BYTES);
  });
});
