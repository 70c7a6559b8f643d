import { standingOf } from '../../rules/standing.js';
import { defineRefusals } from './Refusal.js';

export const refuseAccess = defineRefusals({
  signed_out: [401, 'Sign in first.'],
  session_expired: [401, 'The session has expired. Sign in again.'],
  banned: [401, 'This account is banned.'],
  account_deleted: [401, 'This account was deleted.'],
  profile_required: [403, 'Set up a profile first.'],
  suspended: [403, 'This account is suspended.'],
  moderators_only: [403, 'Only moderators may do this.'],
});

/**
 * Refuses a user who is below `level`. Each level includes those before it: `signedIn`, `member`
 * (has a profile), `active` (is not suspended), `moderator`. An account has no row in `users`
 * until its profile is accepted, so `user` is undefined before that.
 */
export function requireAccess(level, user, now) {
  const standing = user && standingOf(user, now);
  if (standing === 'banned') throw refuseAccess('banned');
  if (standing === 'deleted') throw refuseAccess('account_deleted');
  if (level === 'signedIn') return;
  if (!user) throw refuseAccess('profile_required');
  if (level === 'member') return;
  if (standing === 'suspended') {
    throw refuseAccess('suspended', { suspendedUntil: user.suspendedUntil });
  }
  if (level === 'moderator' && user.role !== 'moderator') throw refuseAccess('moderators_only');
}

export const hasExpired = (claims, now) => claims.exp * 1000 <= now;

export function requireUnexpired(claims, now) {
  if (hasExpired(claims, now)) throw refuseAccess('session_expired');
}
