// Local notifications only. They need no push vendor, and they also work in Expo Go.
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'meetups';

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
    trigger: { channelId: CHANNEL_ID, ...when },
  });

/** The system's tray. A notice is `{ id, title, text, route }`; one with the same id replaces it. */
export const notificationTray = {
  /** Android shows nothing, and asks for no permission, until there is a channel. */
  prepare: (name) =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    }),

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
