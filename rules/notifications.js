import { NOTIFICATION_KINDS } from './notificationKinds.js';

/** The names of the kinds whose row passes `test`. */
export const kindsWhere = (test) =>
  Object.keys(NOTIFICATION_KINDS).filter((kind) => test(NOTIFICATION_KINDS[kind]));

/** The stored settings behind each switch on screen. `texts` turns off the SMS of every kind. */
export const SETTING_GROUPS = {
  meetups: ['planChanges', 'cancellations', 'reminders', 'participants', 'requests', 'moderation'],
  chat: ['messages', 'lateness'],
  offers: ['alerts', 'invitations'],
  sms: ['texts'],
};

export const NOTIFICATION_SETTINGS = Object.values(SETTING_GROUPS).flat();

/** Every setting is on until it is turned off. */
export const wantsNotification = (settings, kind) =>
  settings[NOTIFICATION_KINDS[kind].setting] !== false;

/** Why a request closed, what came of a report, and how near a blocked person came. */
export const OUTCOMES = [
  'full',
  'conditions',
  'unavailable',
  'actioned',
  'dismissed',
  'joined',
  'warned',
];

/** What an account's SMS can be written in. */
export const LANGUAGES = ['ko', 'en'];

/** Of two notifications on one topic, only the later is kept. A room has one for its messages. */
export function topicOf(notification) {
  const { id, kind, meetupId, actor } = notification;
  const { topic, oneForEach } = NOTIFICATION_KINDS[kind] ?? {};
  if (!topic) return id;
  const parts = [topic, meetupId, kind === 'chat_message' ? '' : actor?.id];
  return (oneForEach ? [...parts, notification[oneForEach]] : parts).join(':');
}
