import { Linking } from 'react-native';

/** Opens the phone's dialer on a number. The system, not the app, places the call. */
export const openDialer = (number) => Linking.openURL(`tel:${number}`);
