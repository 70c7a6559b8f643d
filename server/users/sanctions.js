import { sql } from 'kysely';
import * as z from 'zod';
import { REPORT_REASONS } from '../../rules/limits.js';
import { SANCTION_TYPES } from '../../rules/moderation.js';
import { id } from '../../rules/schemas/fields.js';
import { DAY_MS } from '../../rules/time.js';
import { groupedBy } from '../db/groupedBy.js';
import { isAnyOf } from '../db/queryBuilder.js';
import { timestamp } from '../http/schemas.js';

const WARNING_SHOWN_MS = 30 * DAY_MS;

/** What its subject is told: never who reported, or who ruled. */
export const sanctionSchema = z.object({
  id,
  type: z.enum(SANCTION_TYPES),
  reason: z.enum(REPORT_REASONS),
  until: timestamp.nullable(),
  createdAt: timestamp,
});

/** Keeps a sign-up and a ruling on the number's earlier account from missing each other. */
export const lockPhoneHash = (db, phoneHash) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${phoneHash}, 0))`.execute(db);

/** Picks every account that these people's numbers have had, deleted ones included. */
export const isAccountOf = (people) => (eb) =>
  eb.or([
    isAnyOf(
      'users.phoneHash',
      people.map(({ phoneHash }) => phoneHash)
    )(eb),
    isAnyOf(
      'users.id',
      people.map(({ id }) => id)
    )(eb),
  ]);

/** SQL for the ids of every account that one user's number has had. */
export const accountIdsOf = (userId) => sql`array(select id from users where id = ${userId}
  or phone_hash = (select phone_hash from users where id = ${userId}))`;

/** Picks the rows of `moderationActions` that keep someone out at `now`. */
export const isInForce = (now) => (eb) =>
  eb.and([
    eb('undoneAt', 'is', null),
    eb.or([eb('type', '=', 'ban'), eb('until', '>', new Date(now))]),
  ]);

/** For each of `people`, the sanctions in force and recent warnings, newest first. */
export async function readSanctionsOfEach(db, people, now) {
  const rows = await db
    .selectFrom('moderationActions as action')
    .innerJoin('users', 'users.id', 'action.userId')
    .select(['action.id', 'type', 'reason', 'until', 'action.createdAt'])
    .select(['action.userId', 'phoneHash'])
    .where(isAccountOf(people))
    .where((eb) =>
      eb.or([
        isInForce(now)(eb),
        eb.and([
          eb('type', '=', 'warn'),
          eb('undoneAt', 'is', null),
          eb('action.createdAt', '>', new Date(now - WARNING_SHOWN_MS)),
        ]),
      ])
    )
    .orderBy('action.createdAt', 'desc')
    .execute();
  const sanctionsOf = groupedBy(rows, ({ phoneHash, userId }) => phoneHash ?? userId);
  return people.map(({ phoneHash, id }) => sanctionsOf(phoneHash ?? id));
}

/** The `status` and `suspendedUntil` that follow from a person's sanctions. */
export async function sanctionedStanding(db, user, now) {
  const [sanctions] = await readSanctionsOfEach(db, [user], now);
  if (sanctions.some(({ type }) => type === 'ban')) {
    return { status: 'banned', suspendedUntil: null };
  }
  const suspension = sanctions.find(({ type }) => type === 'suspend');
  return { status: suspension ? 'suspended' : 'active', suspendedUntil: suspension?.until ?? null };
}
