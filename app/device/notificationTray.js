// Local notifications only. They need no push vendor, and they also work in Expo Go.
import { isRunningInExpoGo } from 'expo';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Expo Go on Android fails to create a channel. Without an id, a notice goes to Expo's own.
const hasChannels = () => Platform.OS === 'android' && !isRunningInExpoGo();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const stateOf = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
};

const post = ({ id, topic, channel, title, text, route }, when) =>
  Notifications.scheduleNotificationAsync({
    identifier: topic,
    content: { title, body: text, sound: true, data: { id, route } },
    trigger: { channelId: hasChannels() ? channel : undefined, ...when },
  });

/** The system's tray. A notice is `{ id, topic, channel, title, text, route }`, and replaces one on its topic. */
export const notificationTray = {
  /** Creates one of Android's channels, which its settings list under `name`. */
  async prepare(channel, name) {
    if (!hasChannels()) return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channel, { name, importance });
  },

  /** Android accepts a notice for a channel that is turned off, and shows nothing. */
  async isOpen(channel) {
    const found = hasChannels() ? await Notifications.getNotificationChannelAsync(channel) : null;
    return found?.importance !== Notifications.AndroidImportance.NONE;
  },

  /** Resolves to granted, askable or denied. */
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => stateOf(await Notifications.requestPermissionsAsync()),
  openSettings,

  show: (notice) => post(notice),
  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => ({
      id: request.content.data?.id,
      topic: request.identifier,
    })),
  dismiss: (topic) => Notifications.dismissNotificationAsync(topic),

  /** `at` is by the phone's clock. */
  schedule: (notice, at) =>
    post(notice, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at }),
  unschedule: (id) => Notifications.cancelScheduledNotificationAsync(id),
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((one) => one.identifier),

  clear: () =>
    Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]),

  /** Gives `handler` a tapped notice's `{ id, route }`, also for the tap that launched the app. */
  onTap(handler) {
    const open = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data);
    };
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) open(launchingTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
