import { sql } from 'kysely';
import { beginEpoch } from '../db/identity.js';
import { lockOwnAccount, findUser, updateUser } from '../users/users.js';
import { lockPhoneHash } from '../users/sanctions.js';
import { forgetDevices } from '../notifications/devices.js';
import { hashPhone, unsealPhone } from '../users/phoneSecrets.js';
import { TOKEN_LIFETIME_MS } from './tokens.js';

const ACCOUNTS_PER_BATCH = 1000;

// A session is one sign-in with all its renewals. Sessions are not listed until they end, and an
// ended one is remembered for as long as a token of it could still be good.

/** After "Sign out other devices" only listed sessions are good, so each new one is listed. */
export const admitSession = (db, userId, sid) =>
  db
    .updateTable('users')
    .set({ keptSessions: sql`array_append(kept_sessions, ${sid}::text)` })
    .where('id', '=', userId)
    .where('keptSessions', 'is not', null)
    .execute();

export async function endSession(tx, { sub: userId, sid, sealedPhone }) {
  const { db, now, secret } = tx;
  const until = now + TOKEN_LIFETIME_MS;
  // Another device may be making this very account.
  if (sealedPhone) await lockPhoneHash(db, hashPhone(secret, unsealPhone(secret, sealedPhone)));
  if (!(await findUser(db, userId))) {
    await db
      .insertInto('endedSignUps')
      .values({ userId, sid, expiresAt: new Date(until) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return;
  }
  const user = await lockOwnAccount(tx, userId);
  const remembered = Object.entries(user.endedSessions).filter(([, expiry]) => expiry > now);
  await updateUser(db, userId, {
    endedSessions: { ...Object.fromEntries(remembered), [sid]: until },
    keptSessions: sql`array_remove(kept_sessions, ${sid}::text)`,
  });
  tx.afterCommit(() => tx.bus.publish('signed out', { userId, sid }));
}

/** Device tokens do not say which session they are from, so all go, and the app registers anew. */
export async function endOtherSessions(tx, { sub: userId, sid }) {
  await lockOwnAccount(tx, userId);
  await updateUser(tx.db, userId, { keptSessions: [sid] });
  await forgetDevices(tx.db, userId);
  tx.afterCommit(() => tx.bus.publish('signed out', { userId, keptSid: sid }));
}

/**
 * Signs out every device of every account, and returns how many accounts there are. Changing the
 * secret would do that too, but would also part sanctions from their numbers.
 */
export async function endAllSessions(db) {
  let count = 0;
  for (let lastId = null; ;) {
    const { rows } = await sql`
      with batch as (
        select id from users where status <> 'deleted' and (${lastId}::uuid is null or id > ${lastId})
        order by id limit ${ACCOUNTS_PER_BATCH} for no key update
      ), ended as (
        update users set kept_sessions = '{}' where id in (select id from batch)
      ), forgotten as (
        delete from device_tokens where user_id in (select id from batch)
      )
      select id from batch order by id`.execute(db);
    if (rows.length === 0) break;
    count += rows.length;
    lastId = rows.at(-1).id;
  }
  // That ends unfinished sign-ups, and makes the running nodes check their sockets.
  await beginEpoch(db);
  return count;
}

/** The `endedSessions` of a new account: those that were signed out of its sign-up. */
export async function takeEndedSignUps(db, userId) {
  const ended = await db
    .deleteFrom('endedSignUps')
    .where('userId', '=', userId)
    .returningAll()
    .execute();
  return Object.fromEntries(ended.map(({ sid, expiresAt }) => [sid, expiresAt.getTime()]));
}
