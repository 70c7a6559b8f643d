import i18next from 'i18next';
import { formatFullDate, formatTime } from './time';

export const formatDateAndTime = (at) => `${formatFullDate(at)} ${formatTime(at)}`;

/** Tells the warned or suspended member why, and until when. */
export const sanctionText = ({ type, reason, until, createdAt }) =>
  i18next.t(`account.sanctions.${type}.text`, {
    reason: i18next.t(`account.reasons.${reason}`),
    date: formatFullDate(createdAt),
    until: until && formatDateAndTime(until),
  });
