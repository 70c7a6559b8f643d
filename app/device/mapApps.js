import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { kakaoSite, naverSite } from './mapSites';

// Android reads the label between parentheses, which encodeURIComponent leaves as they are.
const geoLabel = (name) => encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');

function naverApp({ name, lat, lng }) {
  const { ios, android } = Constants.expoConfig;
  const caller = Platform.select({ ios: ios?.bundleIdentifier, android: android?.package });
  return `nmap://place?lat=${lat}&lng=${lng}&name=${encodeURIComponent(name)}&appname=${caller}`;
}

const systemApp = ({ name, lat, lng }) =>
  Platform.select({
    ios: { apple: [`https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(name)}`] },
    android: { other: [`geo:${lat},${lng}?q=${lat},${lng}(${geoLabel(name)})`] },
  });

/** For each maps app, the links to try in turn: an app that is not installed refuses its own. */
export const mapLinks = (venue) => ({
  naver: [naverApp(venue), naverSite(venue)],
  kakao: [`kakaomap://look?p=${venue.lat},${venue.lng}`, kakaoSite(venue)],
  ...systemApp(venue),
});
