import type { ConfigContext, ExpoConfig } from 'expo/config';

type PartialConfig = ConfigContext['config'];
type Plugins = NonNullable<ExpoConfig['plugins']>;

const SPLASH_PLUGINS: Plugins = [
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: '#F6F8FA',
      dark: { image: './assets/splash-icon.png', backgroundColor: '#000000' },
    },
  ],
];

const FIREBASE_PLUGINS: Plugins = [
  // Firebase's Swift packages cannot be linked statically, so its pods are used instead.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
  // Mods run in reverse order, so this message precedes the library's own.
  './scripts/withFirebaseFileCheck.ts',
];

function parseHttpsOrigin(settingName: string, value: string | undefined): URL {
  const url = value && URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.pathname !== '/') {
    throw new Error(
      `${settingName} must be an https origin such as https://setfolk.example for a phone build; received ${value || 'no value'}.`,
    );
  }
  return url;
}

function createPhoneConfig(config: PartialConfig): PartialConfig {
  const { API_URL, PUBLIC_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;
  const apiUrl = parseHttpsOrigin('API_URL', API_URL);
  const linkHost = parseHttpsOrigin('PUBLIC_URL', PUBLIC_URL || API_URL).hostname;

  return {
    ...config,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    extra: { apiUrl: apiUrl.origin },
    ios: {
      ...config.ios,
      associatedDomains: [`applinks:${linkHost}`],
      googleServicesFile: GOOGLE_SERVICES_PLIST,
    },
    android: {
      ...config.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: '#167266',
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkHost, pathPrefix: '/w/' }],
        },
      ],
      googleServicesFile: GOOGLE_SERVICES_JSON,
    },
    plugins: [...(config.plugins ?? []), ...SPLASH_PLUGINS, ...FIREBASE_PLUGINS],
  };
}

export default function createReleaseConfig({ config }: ConfigContext): PartialConfig {
  if (process.env.BUILD_TARGET === 'web') {
    return {
      ...config,
      platforms: ['web'],
      web: { ...config.web, favicon: './assets/favicon.png' },
    };
  }
  return createPhoneConfig(config);
}
