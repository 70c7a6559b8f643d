const nothing = async () => {};
const unavailable = async () => 'unavailable';

/** The web build has no tray, so every notice becomes a banner in the app. */
export const notificationTray = {
  prepare: nothing,
  isOpen: async () => false,
  permission: unavailable,
  askPermission: unavailable,
  shown: async () => [],
  scheduledIds: async () => [],
  clear: nothing,
  onTap: () => nothing,
};
