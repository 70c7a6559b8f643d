import i18next from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { NOTIFICATION_KINDS } from '../../../rules/notificationKinds.js';
import { topicOf } from '../../../rules/notifications.js';
import { formatDayAndTime, formatTime } from '../../utils/time';
import { nameOf } from '../chat/chatWording';
import { planChangeRows } from '../meetups/planChange';

export const UPDATES_ROUTE = { name: 'Updates' };

/** A newer server may send kinds that this app cannot word. */
export const isKnownKind = ({ kind }) => kind in NOTIFICATION_KINDS;

export function routeOf({ kind, meetupId }) {
  const { screen } = NOTIFICATION_KINDS[kind];
  return screen ? { name: screen, ...(meetupId && { params: { meetupId } }) } : UPDATES_ROUTE;
}

const word = (key, values) => i18next.t(`news.${key}`, { replace: values });

const OLD_PLACE_LENGTH = 14;

/** A banner is cut at its end, and must not show only the place not to go to. */
function withShortPast(row) {
  const characters = [...splitGraphemes(row.from)];
  if (row.field !== 'place' || characters.length <= OLD_PLACE_LENGTH) return row;
  return { ...row, from: `${characters.slice(0, OLD_PLACE_LENGTH).join('')}…` };
}

/** Where a kind has more than one sentence, this picks among its `variants`. */
function variantOf({ outcome, meetupId, approvalRequired }) {
  if (outcome) return outcome;
  if (!meetupId) return 'profile';
  return approvalRequired ? 'approval' : undefined;
}

function linesOf(notification, now) {
  const { kind, startAt, actor, text, change, reason, preview } = notification;
  if (change) return planChangeRows(change, now).map((row) => word('change', withShortPast(row)));
  const name = nameOf(actor);
  if (kind === 'chat_message') {
    return [preview ?? word('kinds.chat_message', { name, text: text || word('newMessage') })];
  }
  const keys = [`news.variants.${kind}.${variantOf(notification)}`, `news.kinds.${kind}`];
  const times = startAt && { time: formatTime(startAt), when: formatDayAndTime(startAt, now) };
  const why = reason ? i18next.t(`safety.reasons.${reason}`) : text;
  const replace = { name, ...times };
  return [i18next.t(keys, { replace }), why && word('why', { why })].filter(Boolean);
}

/** Words a notification for a banner, the tray or Updates. */
export function toNotice(notification, now) {
  const { id, kind, meetupId, meetupTitle, urgent } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  return {
    id,
    kind,
    meetupId,
    icon,
    tone,
    urgent,
    topic: topicOf(notification),
    title: meetupTitle || i18next.t([`news.titles.${kind}`, 'news.fromModerators']),
    text: linesOf(notification, now).join('\n'),
    route: routeOf(notification),
  };
}

/** Stands for all the unanswered requests to one of the member's meetups. */
export const toWaitingNotice = ({ meetupId, meetupTitle, waitingCount }) => ({
  id: meetupId,
  icon: NOTIFICATION_KINDS.join_requested.icon,
  tone: 'warning',
  title: i18next.t('news.waiting', { count: waitingCount }),
  text: meetupTitle,
  route: routeOf({ kind: 'join_requested', meetupId }),
});
