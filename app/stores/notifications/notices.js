import i18next from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { topicOf, URGENT_KINDS } from '../../../rules/notifications.js';
import { formatDayAndTime, formatTime } from '../../utils/time';
import { nameOf } from '../chat/chatWording';
import { planChangeRows } from '../meetups/planChange';

// A kind with no screen leads to Updates: its meetup may be out of reach, and why is not to show.
const LOOKS = {
  plan_changed: { icon: 'calendar-edit', tone: 'warning', screen: 'MeetupDetail' },
  meetup_cancelled: { icon: 'calendar-remove-outline', tone: 'danger', screen: 'MeetupDetail' },
  meetup_hidden: { icon: 'eye-off-outline', tone: 'danger' },
  meetup_restored: { icon: 'calendar-check-outline', tone: 'success', screen: 'MeetupDetail' },
  seat_lost: { icon: 'account-off-outline', tone: 'danger' },
  meetup_reminder: { icon: 'clock-outline', screen: 'MeetupChat' },
  chat_message: { icon: 'chat-outline', screen: 'MeetupChat' },
  participant_joined: { icon: 'account-plus-outline', screen: 'MeetupDetail' },
  participant_left: { icon: 'account-minus-outline', tone: 'neutral', screen: 'MeetupDetail' },
  join_requested: { icon: 'account-clock-outline', screen: 'JoinRequests' },
  participant_late: { icon: 'run-fast', tone: 'warning', screen: 'MeetupChat' },
  request_approved: { icon: 'check-circle-outline', tone: 'success', screen: 'MeetupDetail' },
  request_rejected: { icon: 'close-circle-outline', tone: 'neutral', screen: 'MeetupDetail' },
  seat_opened: { icon: 'seat-outline', screen: 'MeetupDetail' },
  meetup_nearby: { icon: 'map-marker-radius-outline', screen: 'MeetupDetail' },
  invited: { icon: 'email-open-outline', screen: 'MeetupDetail' },
  content_hidden: { icon: 'eye-off-outline', tone: 'warning' },
};

export const UPDATES_ROUTE = { name: 'Updates' };

/** A newer server may send kinds that this app cannot word. */
export const isKnownKind = ({ kind }) => kind in LOOKS;

export function routeOf({ kind, meetupId }) {
  const { screen } = LOOKS[kind];
  return screen ? { name: screen, params: { meetupId } } : UPDATES_ROUTE;
}

const word = (key, values) => i18next.t(`news.${key}`, { replace: values });

const OLD_PLACE_LENGTH = 14;

/** A banner is cut at its end, and must not show only the place not to go to. */
function withShortPast(row) {
  const characters = [...splitGraphemes(row.from)];
  if (row.field !== 'place' || characters.length <= OLD_PLACE_LENGTH) return row;
  return { ...row, from: `${characters.slice(0, OLD_PLACE_LENGTH).join('')}…` };
}

function linesOf({ kind, meetupId, startAt, actor, text, change, reason, preview }, now) {
  if (change) return planChangeRows(change, now).map((row) => word('plan.row', withShortPast(row)));
  const name = nameOf(actor);
  if (kind === 'chat_message') {
    return [preview ?? word('kinds.chat_message', { name, text: text || word('newMessage') })];
  }
  const subject = kind === 'content_hidden' && !meetupId ? 'profile_hidden' : kind;
  const times = startAt && { time: formatTime(startAt), when: formatDayAndTime(startAt, now) };
  const why = reason ? i18next.t(`safety.reasons.${reason}`) : text;
  return [word(`kinds.${subject}`, { name, ...times }), why && word('why', { why })].filter(
    Boolean
  );
}

/** Words a notification for a banner, the tray or Updates. */
export function toNotice(notification, now) {
  const { id, kind, meetupId, meetupTitle } = notification;
  const { icon, tone = 'primary' } = LOOKS[kind];
  return {
    id,
    kind,
    meetupId,
    icon,
    tone,
    urgent: URGENT_KINDS.includes(kind),
    topic: topicOf(notification),
    title: meetupTitle || word('fromModerators'),
    text: linesOf(notification, now).join('\n'),
    route: routeOf(notification),
  };
}

/** Stands for all the unanswered requests to one of the member's meetups. */
export const toWaitingNotice = ({ meetupId, meetupTitle, waitingCount }) => ({
  id: meetupId,
  icon: LOOKS.join_requested.icon,
  tone: 'warning',
  title: i18next.t('news.waiting', { count: waitingCount }),
  text: meetupTitle,
  route: routeOf({ kind: 'join_requested', meetupId }),
});
