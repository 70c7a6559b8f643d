import { Platform, Share } from 'react-native';

// Android reads the label between parentheses, which encodeURIComponent leaves as they are.
const geoLabel = (name) => encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** Opens Apple Maps on an iPhone, and whichever maps app the user prefers on Android. */
export const mapsUrl = ({ name, lat, lng }) =>
  Platform.select({
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(name)}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${geoLabel(name)})`,
  });

export const canShare = () => true;

// Android shares only the message, so the link goes inside it.
export const shareLink = ({ text, url }) => Share.share({ message: `${text}\n${url}` });
