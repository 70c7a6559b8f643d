import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_12 = 31;

/** Without this switch, Android may ring a reminder up to an hour late. Expo cannot read it. */
export const exactAlarms = {
  haveSwitch: () =>
    Platform.OS === 'android' && Platform.Version >= ANDROID_12 && !isRunningInExpoGo(),
  openSwitch: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    }),
};
