// Local notifications only. They need no push vendor, and they also work in Expo Go.
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

// Expo Go on Android fails to create a channel. Without an id, a notice goes to Expo's own.
const channelId = () => (isRunningInExpoGo() ? undefined : 'meetups');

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

const post = ({ id, topic, title, text, route }, when) =>
  Notifications.scheduleNotificationAsync({
    identifier: topic,
    content: { title, body: text, sound: true, data: { id, route } },
    trigger: { channelId: channelId(), ...when },
  });

/** The system's tray. A notice is `{ id, topic, title, text, route }`, and replaces one on its topic. */
export const notificationTray = {
  /** Creates Android's channel, which its settings list under `name`. */
  async prepare(name) {
    if (!channelId()) return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId(), { name, importance });
  },

  /** Resolves to granted, askable or denied. */
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => stateOf(await Notifications.requestPermissionsAsync()),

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
