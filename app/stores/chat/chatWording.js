import i18next from 'i18next';
import {
  ARRIVALS,
  isKnownMessage,
  isWithheld,
  oneLine,
  withoutWords,
} from '../../../rules/chat.js';
import { traitsOf } from '../../../rules/messageKinds.js';
import { movedKm } from '../../../rules/planChange.js';
import { seoulDate } from '../../../rules/seoulTime.js';
import { formatDay, formatDayAndTime, formatShortDay, formatTime } from '../../utils/time';
import { serverNow } from '../clock';
import { formatVenueDistance, planChangeText } from '../meetups/planChange';
import { personIn } from './people';

const word = (key, values) => i18next.t(`chat.${key}`, values);

export const isPresent = (person) => Boolean(person) && !person.deleted;

/** Undefined is someone whom the phone has yet to hear of, and not a deleted account. */
export function nameOf(person) {
  if (person === undefined) return word('someone');
  return isPresent(person) ? person.nickname : i18next.t('common.deletedUser');
}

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
export function systemLineOf(message, person) {
  const { data, text } = message;
  if (isWithheld(message)) return contentOf(message);
  if (data.event === 'plan_changed') return planChangeText(data, serverNow());
  if (data.event === 'note_changed' && !text) return word('system.note_removed');
  return word(`system.${data.event}`, {
    name: nameOf(person),
    time: data.startAt && datedTime(data.startAt),
    place: data.placeName || word('system.unnamedPlace'),
    note: text,
  });
}

/** `time`, `place` or `both` */
export function subjectOf(plan) {
  if (plan.startAt && plan.placeName) return 'both';
  return plan.startAt ? 'time' : 'place';
}

/** How far a proposed place is from the meetup's present one. */
export function howFarText(plan, meetup) {
  const km = movedKm({ from: meetup, to: plan });
  return km > 0
    ? word('proposal.distance', { distance: formatVenueDistance(km) })
    : word('proposal.samePoint');
}

// For the kinds of message that have no text.
const SUMMARIES = {
  photo: () => word('photo.label'),
  proposal: ({ plan }) => word(`proposal.heading.${subjectOf(plan)}`),
};

/** What a member's message holds, in one line. */
export function contentOf(message) {
  if (isWithheld(message)) return word(message.hidden ? 'hidden' : 'takenBack');
  return SUMMARIES[message.kind]?.(message.data) ?? oneLine(message.text);
}

/** One line that stands for a message, in the chat list and in a banner. */
export function previewOf(message, people, { myId, blocked } = {}) {
  if (!isKnownMessage(message)) return '';
  if (isWithheld(message)) return contentOf(message);
  if (blocked)
    return traitsOf(message).planNews ? systemLineOf(withoutWords(message)) : word('blocked');
  if (message.kind === 'system')
    return systemLineOf(message, personIn(people, message.data.userId));
  const content = contentOf(message);
  if (message.senderId === myId) return content;
  return `${nameOf(personIn(people, message.senderId))}: ${content}`;
}

export const namesOf = (people, ids) => ids.map((id) => nameOf(personIn(people, id))).join(', ');

// Who is late matters most, so it is the last to be cut off.
const ARRIVALS_BY_WEIGHT = ['late', ...ARRIVALS.filter((one) => one !== 'late').reverse()];

/** Each status that someone has given, as `{ arrival, names }`. */
export const arrivalsOf = ({ members, people }) =>
  ARRIVALS_BY_WEIGHT.map((arrival) => {
    const ids = members.filter((member) => member.arrival === arrival).map(({ id }) => id);
    return { arrival, names: namesOf(people, ids) };
  }).filter(({ names }) => names);
