import { DAY_MS } from './time.js';

export const SANCTION_TYPES = ['warn', 'suspend', 'ban'];
export const MODERATION_ACTIONS = ['hide', ...SANCTION_TYPES, 'dismiss'];
export const SUSPENSION_MS = 7 * DAY_MS;

/** The reasons for which someone may be in danger. */
export const GRAVE_REASONS = ['harassment', 'underage'];
const REASONS_BY_GRAVITY = [...GRAVE_REASONS, 'inappropriate', 'spam', 'no-show', 'other'];

/** A report of a person holds at most this many shared meetups, and of that person's lines. */
export const EVIDENCE_LIMITS = { meetups: 10, lines: 200 };

/** The reason that a ruling gives unless its moderator picks another. */
export const gravestReasonOf = (reports) =>
  REASONS_BY_GRAVITY.find((reason) => reports.some((report) => report.reason === reason));

/** An upheld report can take more actions (hide, then suspend), each once. */
export function availableActions({ status, hasSubject, taken }) {
  if (status === 'dismissed') return [];
  return MODERATION_ACTIONS.filter(
    (type) =>
      !taken.includes(type) &&
      (type !== 'dismiss' || status === 'open') &&
      (hasSubject || !SANCTION_TYPES.includes(type))
  );
}
