import { Linking } from 'react-native';

/** Rejects when no app on the phone takes such an address. */
export const openUrl = (url) => Linking.openURL(url);
