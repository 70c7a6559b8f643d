import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an Android build that has no key. */
export const hasMap = () =>
  Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);
