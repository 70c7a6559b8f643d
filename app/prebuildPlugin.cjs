const {
  withAndroidManifest,
  withEntitlementsPlist,
  withMainActivity,
} = require('expo/config-plugins');

function requireApiUrl({ extra }) {
  if (!extra.apiUrl?.startsWith('https://')) {
    throw new Error("Set API_URL to your server's https:// address. See docs/phone-build.md.");
  }
}

// Android 9 and earlier need it to take a photo. No later one should be asked for it.
function limitStoragePermission({ manifest }) {
  const { $: permission } = manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE'
  );
  permission['android:maxSdkVersion'] = '28';
  permission['tools:replace'] = 'android:maxSdkVersion';
}

// Android hands the first intent again to an activity that it recreates or reopens from Recents,
// and expo-linking would take its link for a new one. A link that is new comes by onNewIntent.
const DROP_OLD_LINK = `val fromRecents = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || fromRecents != 0) intent.setData(null)
    `;

function dropOldLink(activity) {
  const { modResults: source } = activity;
  source.contents = source.contents
    .replace(DROP_OLD_LINK, '')
    .replace('super.onCreate(', (call) => DROP_OLD_LINK + call);
  return activity;
}

// Runs only in `expo prebuild`: Expo Go and the web build find the server by themselves.
module.exports = function prebuildPlugin(config) {
  const checked = withAndroidManifest(withMainActivity(config, dropOldLink), (android) => {
    requireApiUrl(android);
    limitStoragePermission(android.modResults);
    return android;
  });
  return withEntitlementsPlist(checked, (ios) => {
    requireApiUrl(ios);
    // expo-notifications asks for Apple's push service, but our notifications are local.
    delete ios.modResults['aps-environment'];
    return ios;
  });
};
