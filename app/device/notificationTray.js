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

const post = ({ id, title, text, route }, when) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body: text, sound: true, data: { route } },
    trigger: { channelId: channelId(), ...when },
  });

/** The system's tray. A notice is `{ id, title, text, route }`; one with the same id replaces it. */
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
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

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

  /** Gives `handler` a tapped notice's route, that of the tap which launched the app included. */
  onTap(handler) {
    const open = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data.route);
    };
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) open(launchingTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
