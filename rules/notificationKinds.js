const DEFAULTS = {
  /** The stored setting that turns it off. With none, it is always sent. */
  setting: null,
  /** It changes whether or where someone should go. A sender may say otherwise for one of them. */
  urgent: false,
  /** Which shares its SMS spends, if not those of urgent news. A `nudge` is sent though not urgent. */
  sms: 'urgent',
  /** The kind that it takes back. Whoever never heard that one gets no SMS of either. */
  undoes: null,
  /** A field by which those of one topic stand side by side. */
  oneForEach: null,
  /** Conditions, named in the server's `conditions.js`, without which it would mislead and is withheld. */
  trueWhile: [],
  /** Conditions without which it is only history. */
  newsWhile: [],
  /** It is listed although a moderator has hidden its meetup. */
  survivesHiding: false,
  /** After the start there is nothing left to get ready for, to approve or to join. */
  untilStart: false,
  /** The open chat room says it by itself. */
  shownInRoom: false,
  /** Where a tap leads. Null is Updates: the meetup may be out of reach, and why is not to show. */
  screen: 'MeetupDetail',
  tone: 'primary',
};

const MEMBERS = { setting: 'participants', topic: 'participant_joined', shownInRoom: true };
const OWN_SEAT = { setting: 'requests', topic: 'request_approved' };
const UNSEATED = { ...OWN_SEAT, trueWhile: ['readerOut'], icon: 'close-circle-outline' };
const CALLED_OFF = { setting: 'cancellations', urgent: true, sms: 'cancellation', tone: 'danger' };
const OFFER = {
  setting: 'alerts',
  trueWhile: ['offered'],
  newsWhile: ['seatFree'],
  untilStart: true,
};
const SAFETY = { urgent: true, icon: 'shield-alert-outline', tone: 'danger' };

const ROWS = {
  plan_changed: {
    setting: 'planChanges',
    urgent: true,
    topic: null,
    newsWhile: ['notCancelled', 'readerIn'],
    shownInRoom: true,
    icon: 'calendar-edit',
    tone: 'warning',
  },
  meetup_cancelled: { ...CALLED_OFF, shownInRoom: true, icon: 'calendar-remove-outline' },
  meetup_hidden: {
    ...CALLED_OFF,
    trueWhile: ['hidden'],
    survivesHiding: true,
    screen: null,
    icon: 'eye-off-outline',
  },
  meetup_restored: {
    ...CALLED_OFF,
    topic: 'meetup_hidden',
    undoes: 'meetup_hidden',
    trueWhile: ['notCancelled'],
    newsWhile: ['readerIn'],
    icon: 'calendar-check-outline',
    tone: 'success',
  },
  // Whoever lost a seat is not told of a later hide, and must still know not to come.
  seat_lost: {
    ...UNSEATED,
    ...CALLED_OFF,
    survivesHiding: true,
    screen: null,
    icon: 'account-off-outline',
  },
  request_approved: {
    ...OWN_SEAT,
    urgent: true,
    trueWhile: ['notCancelled', 'readerSeated'],
    icon: 'check-circle-outline',
    tone: 'success',
  },
  request_rejected: { ...UNSEATED, tone: 'neutral' },
  request_closed: { ...UNSEATED, tone: 'neutral' },
  meetup_reminder: {
    setting: 'reminders',
    trueWhile: ['live', 'readerSeated', 'startUnmoved'],
    untilStart: true,
    screen: 'MeetupChat',
    icon: 'clock-outline',
  },
  chat_message: {
    setting: 'messages',
    sms: 'nudge',
    shownInRoom: true,
    screen: 'MeetupChat',
    icon: 'chat-outline',
  },
  participant_joined: {
    ...MEMBERS,
    sms: 'nudge',
    trueWhile: ['readerSeated', 'actorSeated', 'actorAllowsReader'],
    icon: 'account-plus-outline',
  },
  participant_left: {
    ...MEMBERS,
    trueWhile: ['actorGone'],
    icon: 'account-minus-outline',
    tone: 'neutral',
  },
  participant_late: {
    ...MEMBERS,
    setting: 'lateness',
    trueWhile: ['live', 'readerSeated', 'actorLate', 'actorAllowsReader'],
    screen: 'MeetupChat',
    icon: 'run-fast',
    tone: 'warning',
  },
  join_requested: {
    ...MEMBERS,
    sms: 'nudge',
    trueWhile: ['notWithdrawn'],
    newsWhile: ['actorPending'],
    untilStart: true,
    shownInRoom: false,
    screen: 'JoinRequests',
    icon: 'account-clock-outline',
  },
  seat_opened: { ...OFFER, trueWhile: ['offered', 'seatFree'], icon: 'seat-outline' },
  meetup_nearby: { ...OFFER, icon: 'map-marker-radius-outline' },
  invited: { ...OFFER, setting: 'invitations', icon: 'email-open-outline' },
  blocked_person_near: {
    ...SAFETY,
    sms: 'safety',
    oneForEach: 'outcome',
    trueWhile: ['live', 'readerSeated'],
  },
  removal_requested: { ...SAFETY, trueWhile: ['live', 'actorSeated'] },
  content_hidden: {
    setting: 'moderation',
    topic: null,
    survivesHiding: true,
    screen: null,
    icon: 'eye-off-outline',
    tone: 'warning',
  },
  report_decided: {
    setting: 'moderation',
    topic: null,
    screen: null,
    icon: 'shield-check-outline',
  },
  report_waiting: {
    sms: 'report',
    oneForEach: 'reason',
    trueWhile: ['readerModerates', 'reportOpen'],
    screen: 'Moderation',
    icon: 'flag-outline',
    tone: 'warning',
  },
};

/**
 * Every kind of notification. A new one replaces those of its `topic` with the same meetup and
 * actor. The topic is the kind itself unless the row names another, or null to replace nothing.
 */
export const NOTIFICATION_KINDS = Object.fromEntries(
  Object.entries(ROWS).map(([kind, row]) => [kind, { ...DEFAULTS, topic: kind, ...row }])
);
