import i18next from 'i18next';
import 'moment/locale/ko';
import { inSeoul } from '../../rules/seoulTime.js';
import { MINUTE_MS, toMs } from '../../rules/time.js';

// Times are ISO strings, Dates or epoch milliseconds, and are shown as in Seoul.

const DAY_MINUTES = 24 * 60;
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const word = (key, values) => i18next.t(`common.time.${key}`, values);
const format = (at, name) =>
  inSeoul(at)
    .locale(i18next.language)
    .format(word(`formats.${name}`));

/** "7:00 PM" */
export const formatTime = (at) => format(at, 'time');

/** "Wednesday, January 6" */
export const formatLongDay = (at) => format(at, 'longDay');

/** "Sat, Jan 9" */
export const formatShortDay = (at) => format(at, 'day');

/** "Jan 6, 2027" */
export const formatFullDate = (at) => format(at, 'date');

/** "Jan 6, 2027 7:00 PM" */
export const formatDateAndTime = (at) => `${formatFullDate(at)} ${formatTime(at)}`;

/** "Today", "Tomorrow", "Yesterday" or "Sat, Jan 9" */
export function formatDay(at, now, dayFormat = 'day') {
  const nearDay = NEAR_DAYS[inSeoul(at).startOf('day').diff(inSeoul(now).startOf('day'), 'days')];
  return nearDay ? word(nearDay) : format(at, dayFormat);
}

/** "Today, 7:00 PM" */
export const formatDayAndTime = (at, now) =>
  word('dayAndTime', { day: formatDay(at, now), time: formatTime(at) });

/** "25 min", "2 h", "1 h 25" or "3 days" */
export function formatMinutes(total) {
  if (total >= DAY_MINUTES) return word('days', { count: Math.floor(total / DAY_MINUTES) });
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return word('minutes', { minutes });
  return minutes === 0 ? word('hours', { hours }) : word('hoursMinutes', { hours, minutes });
}

/** The time left until `at`, rounded up to the minute; "Now" once it has come. */
export function formatCountdown(at, now) {
  const minutes = Math.ceil((toMs(at) - now) / MINUTE_MS);
  return minutes > 0 ? word('countdown', { span: formatMinutes(minutes) }) : word('now');
}

/** "just now", "5 min ago" or "2 h ago" */
export function formatAgo(at, now) {
  const minutes = Math.floor((now - toMs(at)) / MINUTE_MS);
  if (minutes < 1) return word('justNow');
  return word('ago', { span: formatMinutes(minutes < 60 ? minutes : minutes - (minutes % 60)) });
}
