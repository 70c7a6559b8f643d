// The addresses that open the installed app. app/app.config.js claims the same.
const LINKED_PATHS = '/m/*';

/** By name, the `.well-known` files with which iOS and Android check the app's claim. */
export const appLinkFiles = ({ appId, appleTeamId, androidFingerprints }) => ({
  ...(appId &&
    appleTeamId && {
      'apple-app-site-association': {
        applinks: {
          details: [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': LINKED_PATHS }] }],
        },
      },
    }),
  ...(appId &&
    androidFingerprints && {
      'assetlinks.json': [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: appId,
            sha256_cert_fingerprints: androidFingerprints,
          },
        },
      ],
    }),
});
