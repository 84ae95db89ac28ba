import type { App, ServerContext } from '../context';

/** Serves the files with which iOS and Android open `/w/…` links in the installed app. */
export function registerAppLinkRoutes(app: App, { settings }: ServerContext): void {
  const { IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings;

  if (IOS_APP_IDS.length > 0) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: IOS_APP_IDS, components: [{ '/': '/w/*' }] }] },
    }));
  }

  if (ANDROID_PACKAGE) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
