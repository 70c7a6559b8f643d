/** Each kind of notification, and the setting that turns it off. */
export const SETTING_OF_KIND = {
  participant_joined: 'participants',
  join_requested: 'participants',
  request_approved: 'requests',
  request_rejected: 'requests',
  chat_message: 'messages',
  meetup_reminder: 'reminders',
  meetup_cancelled: 'cancellations',
};

export const NOTIFICATION_SETTINGS = [...new Set(Object.values(SETTING_OF_KIND))];

/** Every setting is on until it is turned off. */
export const wantsNotification = (settings, kind) => settings[SETTING_OF_KIND[kind]] !== false;
