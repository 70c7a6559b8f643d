/** Each kind of notification, and the setting that turns it off. */
export const SETTING_OF_KIND = {
  plan_changed: 'planChanges',
  meetup_cancelled: 'cancellations',
  meetup_hidden: 'cancellations',
  meetup_restored: 'cancellations',
  seat_lost: 'cancellations',
  meetup_reminder: 'reminders',
  chat_message: 'messages',
  participant_joined: 'participants',
  participant_left: 'participants',
  join_requested: 'participants',
  participant_late: 'lateness',
  request_approved: 'requests',
  request_rejected: 'requests',
  seat_opened: 'alerts',
  meetup_nearby: 'alerts',
  invited: 'invitations',
  content_hidden: 'moderation',
};

/** `texts` is no kind's setting: it turns off the text messages of all urgent kinds. */
export const NOTIFICATION_SETTINGS = [...new Set(Object.values(SETTING_OF_KIND)), 'texts'];

/** Every setting is on until it is turned off. */
export const wantsNotification = (settings, kind) => settings[SETTING_OF_KIND[kind]] !== false;

/** The kinds that change whether or where someone should go. */
export const URGENT_KINDS = [
  'meetup_cancelled',
  'meetup_hidden',
  'seat_lost',
  'request_approved',
  'plan_changed',
];

/** What an account's texts can be written in. */
export const LANGUAGES = ['ko', 'en'];

const REPLACING_EACH_OTHER = [
  ['participant_joined', 'participant_left', 'join_requested', 'participant_late'],
  ['request_approved', 'request_rejected', 'seat_lost'],
  ['meetup_hidden', 'meetup_restored'],
];
const NEVER_REPLACED = ['plan_changed', 'content_hidden'];

/** The kinds that a new notification replaces, among those of the same meetup and actor. */
export function kindsReplacedBy(kind) {
  if (NEVER_REPLACED.includes(kind)) return [];
  return REPLACING_EACH_OTHER.find((kinds) => kinds.includes(kind)) ?? [kind];
}

/** Of two notifications on one topic, only the later is kept. A room has one for its messages. */
export function topicOf({ id, kind, meetupId, actor }) {
  const [family] = kindsReplacedBy(kind);
  if (!family) return id;
  return [family, meetupId, kind === 'chat_message' ? '' : (actor?.id ?? '')].join(':');
}
