import { sql } from 'kysely';
import { DAY_MS } from '../../rules/time.js';
import { erasePhotosOf } from '../chat/erasure.js';
import { writeBatch } from '../db/writeBatch.js';
import { FIRST_ROOM } from '../messageStore/anonymising.js';
import { isInForce } from '../users/sanctions.js';
import { announceAccountChange, updateUser } from '../users/users.js';
import { continueDeletion } from './deletion.js';

// Long enough to rule on open reports, and far enough inside the promised 30 days for an outage.
export const PURGE_DELAY_MS = 7 * DAY_MS;
const LONGEST_WAIT_FOR_CASE_MS = 28 * DAY_MS;

const BLANK_PROFILE = {
  phone: null,
  nickname: null,
  birthDate: null,
  gender: 'none',
  bio: '',
  notificationSettings: {},
  newNeighborhoodTimes: '[]',
  hiddenBio: null,
  hiddenNickname: null,
  endedSessions: {},
  keptSessions: null,
  lastUsedAt: null,
};

// The tables whose rows go with the account, and the column that names it.
const OWN_ROWS = [
  ['neighborhoods', 'userId'],
  ['photos', 'userId'],
  ['notifications', 'userId'],
  ['seatAlerts', 'userId'],
  ['departures', 'userId'],
  ['attendanceAnswers', 'userId'],
  ['mannerRaises', 'userId'],
  ['mannerRaises', 'byId'],
];

// What a report's snapshot keeps of the person.
const SNAPSHOT_FIELDS = ['nickname', 'bio', 'requestNote'];

const hasOpenCase = sql`exists (
  select from reports where subject_id = users.id and reports.status = 'open')`;

export const selectDueForPurge = (db, now) =>
  db
    .selectFrom('users')
    .select('id')
    .where(sql`status = 'deleted' and purged_at is null`)
    .where('deletedAt', '<=', new Date(now - PURGE_DELAY_MS))
    .where(sql`(deleted_at <= ${new Date(now - LONGEST_WAIT_FOR_CASE_MS)} or not ${hasOpenCase})`);

async function blankProfile({ db }, userId) {
  await updateUser(db, userId, BLANK_PROFILE);
}

const deleteOwnRows =
  ([table, column]) =>
  ({ db }, userId) =>
    writeBatch(db, table, sql`${sql.ref(column)} = ${userId}`);

async function endBlocks(tx, userId) {
  const blocks = await tx.db
    .deleteFrom('blocks')
    .where('blockedId', '=', userId)
    .returning('blockerId')
    .execute();
  const blockerIds = blocks.map(({ blockerId }) => blockerId);
  announceAccountChange(tx, blockerIds, { changed: 'blocks' });
}

/** Those blocks kept the author on some messages, so the rooms are gone through once more. */
async function reopenDeletion({ db }, userId) {
  await sql`update users set deletion_cursor = ${FIRST_ROOM}
    where id = ${userId} and exists (select from messages where sender_id = ${userId})`.execute(db);
}

/** Until now, reports had to find the person behind their messages. */
const unlinkMessages = ({ db }, userId) =>
  writeBatch(db, 'messages', sql`former_sender_id = ${userId}`, sql`former_sender_id = null`);

/** A reporter's note often names the person. */
function blankReports({ db }, userId) {
  const namesThem = sql`subject_id = ${userId} and (note <> '' or snapshot ?| ${SNAPSHOT_FIELDS})`;
  const blanks = sql`note = '', snapshot = snapshot - ${SNAPSHOT_FIELDS}::text[]`;
  return writeBatch(db, 'reports', namesThem, blanks);
}

async function markPurged({ db, now }, userId) {
  await updateUser(db, userId, { purgedAt: new Date(now) });
}

/** Each takes `(tx, userId)`, returns whether it has more to do, and is safe to repeat. */
export const PURGE_STEPS = [
  blankProfile,
  ...OWN_ROWS.map(deleteOwnRows),
  (tx, userId) => erasePhotosOf(tx, [userId]),
  blankReports,
  endBlocks,
  reopenDeletion,
  continueDeletion,
  unlinkMessages,
  markPurged,
];

/** A purged account keeps its number's hash only while a sanction holds or could still follow. */
export const forgetPhoneHashes = (db, now) =>
  db
    .updateTable('users')
    .set({ phoneHash: null })
    .where('purgedAt', 'is not', null)
    .where('phoneHash', 'is not', null)
    .where(sql`not ${hasOpenCase}`)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('moderationActions')
            .select('id')
            .whereRef('userId', '=', 'users.id')
            .where(isInForce(now))
        )
      )
    )
    .execute();
