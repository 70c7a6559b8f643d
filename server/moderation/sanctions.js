import { sql } from 'kysely';
import * as z from 'zod';
import { REPORT_REASONS } from '../../rules/limits.js';
import { SANCTION_TYPES } from '../../rules/moderation.js';
import { id } from '../../rules/schemas/fields.js';
import { DAY_MS } from '../../rules/time.js';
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

/** Picks every account that the person's number has had, deleted ones included. */
export const isSamePerson = (user) => (eb) =>
  user.phoneHash ? eb('users.phoneHash', '=', user.phoneHash) : eb('users.id', '=', user.id);

/** Picks the rows of `moderationActions` that keep someone out at `now`. */
export const isInForce = (now) => (eb) =>
  eb.and([
    eb('undoneAt', 'is', null),
    eb.or([eb('type', '=', 'ban'), eb('until', '>', new Date(now))]),
  ]);

/** The sanctions in force and recent warnings, newest first. */
export const readSanctions = (db, user, now) =>
  db
    .selectFrom('moderationActions as action')
    .innerJoin('users', 'users.id', 'action.userId')
    .innerJoin('reports', 'reports.id', 'action.reportId')
    .select(['action.id', 'type', 'reason', 'until', 'action.createdAt'])
    .where(isSamePerson(user))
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

/** The `status` and `suspendedUntil` that follow from a person's sanctions. */
export async function sanctionedStanding(db, user, now) {
  const sanctions = await readSanctions(db, user, now);
  if (sanctions.some(({ type }) => type === 'ban')) {
    return { status: 'banned', suspendedUntil: null };
  }
  const suspension = sanctions.find(({ type }) => type === 'suspend');
  return { status: suspension ? 'suspended' : 'active', suspendedUntil: suspension?.until ?? null };
}
