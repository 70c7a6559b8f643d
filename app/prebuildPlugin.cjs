const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

function requireApiUrl({ extra }) {
  if (!extra.apiUrl?.startsWith('https://')) {
    throw new Error("Set API_URL to your server's https:// address. See docs/phone-build.md.");
  }
}

// Runs only in `expo prebuild`: Expo Go and the web build find the server by themselves.
module.exports = function prebuildPlugin(config) {
  const checked = withAndroidManifest(config, (android) => {
    requireApiUrl(android);
    return android;
  });
  return withEntitlementsPlist(checked, (ios) => {
    requireApiUrl(ios);
    // expo-notifications asks for Apple's push service, but our notifications are local.
    delete ios.modResults['aps-environment'];
    return ios;
  });
};
