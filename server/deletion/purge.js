import { sql } from 'kysely';
import { DAY_MS } from '../../rules/time.js';
import { erasePhotosOf } from '../chat/erasure.js';
import { anonymiseMessages } from '../messageStore/anonymising.js';
import { isInForce } from '../users/sanctions.js';
import { announceAccountChange } from '../users/users.js';

// Long enough to rule on open reports, and far enough inside the promised 30 days for an outage.
export const PURGE_DELAY_MS = 7 * DAY_MS;
const PURGE_BATCH = 20;

const BLANK_PROFILE = {
  phone: null,
  nickname: null,
  birthDate: null,
  gender: 'none',
  bio: '',
  notificationSettings: {},
  newNeighborhoodTimes: '[]',
  hiddenBio: null,
  endedSessions: {},
  keptSessions: null,
  lastUsedAt: null,
};

/** Until now, blocks and reports still had to find these people behind their messages. */
async function unlinkMessages(tx, ids) {
  const { db } = tx;
  const blocks = await db
    .deleteFrom('blocks')
    .where('blockedId', 'in', ids)
    .returningAll()
    .execute();
  announceAccountChange(tx, [...new Set(blocks.map(({ blockerId }) => blockerId))], {
    changed: 'blocks',
  });
  const stillNamed = await db
    .selectFrom('messages')
    .select('senderId')
    .distinct()
    .where('senderId', 'in', ids)
    .execute();
  await anonymiseMessages(
    tx,
    stillNamed.map(({ senderId }) => senderId)
  );
  await db
    .updateTable('messages')
    .set({ formerSenderId: null })
    .where('formerSenderId', 'in', ids)
    .execute();
}

/** Purges some of the accounts that are due, and returns how many. */
export async function purgeDeletedAccounts(tx) {
  const { db, now } = tx;
  const due = db
    .selectFrom('users')
    .select('id')
    .where(sql`status = 'deleted' and purged_at is null`)
    .where('deletedAt', '<=', new Date(now - PURGE_DELAY_MS))
    .limit(PURGE_BATCH)
    .forNoKeyUpdate()
    .skipLocked();
  const purged = await db
    .updateTable('users')
    .set({ ...BLANK_PROFILE, purgedAt: new Date(now) })
    .where(sql`id = any(array(${due}))`)
    .returning('id')
    .execute();
  const ids = purged.map(({ id }) => id);
  if (ids.length === 0) return 0;
  await erasePhotosOf(tx, ids);
  for (const table of ['neighborhoods', 'photos', 'notifications']) {
    await db.deleteFrom(table).where('userId', 'in', ids).execute();
  }
  await unlinkMessages(tx, ids);
  // A reporter's note often names the person.
  await db
    .updateTable('reports')
    .set({ note: '', snapshot: sql`snapshot - 'nickname' - 'bio' - 'requestNote'` })
    .where('subjectId', 'in', ids)
    .execute();
  return ids.length;
}

/** A purged account keeps its number's hash only while a sanction holds or could still follow. */
export const forgetPhoneHashes = (db, now) =>
  db
    .updateTable('users')
    .set({ phoneHash: null })
    .where('purgedAt', 'is not', null)
    .where('phoneHash', 'is not', null)
    .where(({ not, exists, selectFrom, or }) =>
      not(
        or([
          exists(
            selectFrom('moderationActions')
              .select('id')
              .whereRef('userId', '=', 'users.id')
              .where(isInForce(now))
          ),
          exists(
            selectFrom('reports')
              .select('id')
              .whereRef('subjectId', '=', 'users.id')
              .where('reports.status', '=', 'open')
          ),
        ])
      )
    )
    .execute();
