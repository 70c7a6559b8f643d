// Stands in for expo-notifications, whose native modules Jest's Android preset lacks.

/** What the system holds. */
export const tray = {
  reset(permission) {
    Object.assign(tray, { permission, scheduled: new Map(), shown: new Map(), lastTap: null });
    tray.channels = new Map();
  },
  /** For a tap that launches the app. */
  tap(identifier) {
    tray.lastTap = { notification: { request: tray.shown.get(identifier) } };
    tray.shown.delete(identifier);
  },
  turnOff: (channel) => tray.channels.set(channel, { importance: AndroidImportance.NONE }),
  ring(identifier) {
    tray.shown.set(identifier, tray.scheduled.get(identifier));
    tray.scheduled.delete(identifier);
  },
};
tray.reset({ granted: true });

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
// Once a channel exists, its importance is the user's to set.
export const setNotificationChannelAsync = async (id, { name, importance }) =>
  tray.channels.set(id, { importance, ...tray.channels.get(id), name });
export const getNotificationChannelAsync = async (id) => tray.channels.get(id) ?? null;
export const getPermissionsAsync = async () => tray.permission;
export const requestPermissionsAsync = async () => (tray.permission = { granted: true });

export const scheduleNotificationAsync = async (request) =>
  (request.trigger.date ? tray.scheduled : tray.shown).set(request.identifier, request);
export const getAllScheduledNotificationsAsync = async () => [...tray.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => tray.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => tray.scheduled.clear();
export const getPresentedNotificationsAsync = async () =>
  [...tray.shown.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => tray.shown.delete(id);
export const dismissAllNotificationsAsync = async () => tray.shown.clear();

export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => (tray.lastTap = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
