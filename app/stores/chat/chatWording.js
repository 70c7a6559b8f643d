import i18next from 'i18next';
import { ARRIVALS } from '../../../rules/chat.js';
import { seoulDate } from '../../../rules/seoulTime.js';
import { formatDay, formatDayAndTime, formatShortDay, formatTime } from '../../utils/time';

const word = (key, values) => i18next.t(`chat.${key}`, values);

export const isPresent = (person) => Boolean(person) && !person.deleted;

export const nameOf = (person) =>
  isPresent(person) ? person.nickname : i18next.t('common.deletedUser');

/** The server withholds a hidden meetup's title. */
export const titleOf = (meetup) => meetup.title || word('unavailableMeetup');

/** "7:00 PM" on the same day as `reference`, and with its day on any other. */
export const timeBeside = (at, reference, now) =>
  seoulDate(at) === seoulDate(reference) ? formatTime(at) : formatDayAndTime(at, now);

/** "Wed, Jan 6, 7:00 PM": never "Today", so it stays true and fits inside a sentence. */
export const datedTime = (at) =>
  i18next.t('common.time.dayAndTime', { day: formatShortDay(at), time: formatTime(at) });

/** A chat list's stamp: the time for today, the day for anything older. */
export const stampOf = (at, now) =>
  seoulDate(at) === seoulDate(now) ? formatTime(at) : formatDay(at, now);

/** `person` is the one whom the line is about. */
export function systemLineOf({ data, text, hidden }, person) {
  if (hidden) return word('hidden');
  if (data.event === 'note_changed' && !text) return word('system.note_removed');
  return word(`system.${data.event}`, {
    name: nameOf(person),
    time: data.startAt && datedTime(data.startAt),
    place: data.placeName,
    note: text,
  });
}

/** `time`, `place` or `both` */
export function subjectOf(plan) {
  if (plan.startAt && plan.placeName) return 'both';
  return plan.startAt ? 'time' : 'place';
}

/** One line that stands for a message, in the chat list and in a banner. */
export function previewOf(message, people, { myId, blocked } = {}) {
  if (message.hidden) return word('hidden');
  if (blocked) return word('blocked');
  if (message.kind === 'system') return systemLineOf(message, people[message.data.userId]);
  const text =
    message.kind === 'proposal'
      ? word(`proposal.heading.${subjectOf(message.data.plan)}`)
      : message.text.replace(/\s+/g, ' ');
  return message.senderId === myId ? text : `${nameOf(people[message.senderId])}: ${text}`;
}

/** "1 arrived · 2 on the way", or '' when nobody has said. */
export const arrivalSummaryOf = (members) =>
  [...ARRIVALS]
    .reverse()
    .map((arrival) => ({ arrival, count: members.filter((m) => m.arrival === arrival).length }))
    .filter(({ count }) => count > 0)
    .map(({ arrival, count }) => word(`arrival.summary.${arrival}`, { count }))
    .join(' · ');
