import { sql } from 'kysely';
import { blockedEitherWay } from '../users/blockedEitherWay.js';
import { sharedQuery } from '../db/batchLoader.js';
import { refuseAccess, requireAccess, requireUnexpired } from '../runtime/access.js';

const selectViewer = ({ id }) => sql`
  select id, role, status, suspended_until, ended_sessions, kept_sessions, last_used_at,
    notification_settings, ${blockedEitherWay('users.id')} as blocked_either_way_ids
  from users where id = ${id}`;

/** As `session_ended` in the database, which sends use. */
const hasEnded = ({ endedSessions, keptSessions }, sid) =>
  sid in endedSessions || keptSessions?.includes(sid) === false;

/** Any other token without an account had one that a restore has lost. */
const isSigningUp = (claims, epoch) =>
  claims.sealedPhone && (claims.epoch ?? epoch.id) === epoch.id;

const findEndedSignUp = (db, { sub, sid }) =>
  db
    .selectFrom('endedSignUps')
    .select('sid')
    .where((eb) => eb.and({ userId: sub, sid }))
    .executeTakeFirst();

/**
 * `authorize(claims, level)` returns `{ id, role, status, suspendedUntil, blockedEitherWayIds }`, read
 * from the database on every call, so a sanction, a block or a sign-out holds at once.
 * Calls that arrive together share one query; nothing is cached.
 */
export function createAuthorizer({ db, clock, settings, epoch }) {
  const readViewer = sharedQuery(db, { id: 'uuid' }, selectViewer);
  return async (claims, level) => {
    requireUnexpired(claims, clock.now());
    const [viewer] = await readViewer({ id: claims.sub });
    const ended = viewer
      ? hasEnded(viewer, claims.sid)
      : !isSigningUp(claims, epoch) || (await findEndedSignUp(db, claims));
    if (ended || (claims.review && !settings.reviewCode)) throw refuseAccess('signed_out');
    requireAccess(level, viewer, clock.now());
    return viewer;
  };
}
