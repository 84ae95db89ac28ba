import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_ROOT } from '../../scripts/runExpo';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Returns the config with its plugins applied to the native files in memory. */
async function introspectConfig(settings: Record<string, string>): Promise<ExpoConfig> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', API_URL: '', PUBLIC_URL: '', ...settings },
    },
  );
  return JSON.parse(stdout);
}

test.each(['', 'http://setfolk.example', 'setfolk.example', 'https://setfolk.example/api'])(
  'API_URL=%j is refused',
  async (apiUrl) => {
    await expect(introspectConfig({ API_URL: apiUrl })).rejects.toThrow(
      'API_URL must be an https origin',
    );
  },
);

describe('a valid phone config', () => {
  let config: ExpoConfig;

  function getAndroidManifest() {
    return (config._internal?.modResults.android.manifest as AndroidManifest).manifest;
  }

  beforeAll(async () => {
    config = await introspectConfig({
      API_URL: 'https://api.setfolk.example/',
      PUBLIC_URL: 'https://setfolk.example',
    });
  });

  test('hands the app the API origin without a trailing slash', () => {
    expect(config.extra?.apiUrl).toBe('https://api.setfolk.example');
  });

  test('has iOS usage strings for the camera and the photo library only', () => {
    const usageStrings = Object.entries(config.ios?.infoPlist ?? {}).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(usageStrings)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Setfolk .* workout\.$/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Setfolk .* workout\.$/),
    });
  });

  test("keeps only the permissions in use in the app's Android manifest", () => {
    const permissionNames = getAndroidManifest()
      ['uses-permission']?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);
    expect(permissionNames?.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      // expo-image-picker opens the camera of Android 9 and earlier only with this one.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("keeps account data out of Android's backup", () => {
    expect(getAndroidManifest().application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  test("associates the iOS app with the share links' host", () => {
    expect(config.ios?.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:setfolk.example'],
    });
  });

  test('declares a verified Android intent filter for share links', () => {
    const [mainActivity] = getAndroidManifest().application?.[0]?.activity ?? [];
    const verifiedFilters = mainActivity?.['intent-filter']?.filter(
      ({ $: attributes }) => attributes?.['android:autoVerify'] === 'true',
    );
    expect(verifiedFilters?.flatMap(({ data }) => data)).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'setfolk.example',
          'android:pathPrefix': '/w/',
        },
      },
    ]);
  });
});
