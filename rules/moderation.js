import { DAY_MS } from './time.js';

export const SANCTION_TYPES = ['warn', 'suspend', 'ban'];
export const MODERATION_ACTIONS = ['hide', ...SANCTION_TYPES, 'dismiss'];
export const SUSPENSION_MS = 7 * DAY_MS;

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
