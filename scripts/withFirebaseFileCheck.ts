import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const SETTING_NAMES = { ios: 'GOOGLE_SERVICES_PLIST', android: 'GOOGLE_SERVICES_JSON' };

const withPlatformCheck: ConfigPlugin<keyof typeof SETTING_NAMES> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      if (!modConfig[platform]?.googleServicesFile) {
        throw new Error(
          `${SETTING_NAMES[platform]} must be the path of the Firebase file for ${platform}; see docs/phones.md.`,
        );
      }
      return modConfig;
    },
  ]);

/**
 * Stops `expo prebuild` for a platform that has no Firebase file, since that app would crash at
 * launch. A dangerous mod runs only in prebuild, so exporting the bundles needs no file.
 */
const withFirebaseFileCheck: ConfigPlugin = (config) =>
  withPlatformCheck(withPlatformCheck(config, 'ios'), 'android');

export default withFirebaseFileCheck;
