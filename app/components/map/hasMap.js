import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an Android build that has no key, and stays black in Expo Go. */
export const hasMap = () =>
  Platform.OS !== 'android' ||
  (Constants.expoConfig.extra.hasAndroidMapsKey && !isRunningInExpoGo());
