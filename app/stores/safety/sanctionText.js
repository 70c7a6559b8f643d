import i18next from 'i18next';
import { formatDateAndTime, formatFullDate } from '../../utils/time';

/** Tells the warned or suspended member why, and until when. */
export const sanctionText = ({ type, reason, until, createdAt }) =>
  i18next.t(`safety.sanctions.${type}.text`, {
    reason: i18next.t(`safety.reasons.${reason}`),
    date: formatFullDate(createdAt),
    until: until && formatDateAndTime(until),
  });
