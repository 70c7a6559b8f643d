import { sql } from 'kysely';

/** Makes filing and ruling on one target take turns. Lock users before it, and meetups after. */
export const lockTarget = (db, targetId) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${targetId}, 0))`.execute(db);

/**
 * The reports about the same thing as this one. A message or a meetup is one thing. A person is
 * one for each meetup that a report names, and else one for each version of their profile.
 */
export function reportsOfSameThing(db, { targetType, targetId, meetupId, snapshot }) {
  const ofTarget = db.selectFrom('reports').where('targetId', '=', targetId);
  if (targetType !== 'user') return ofTarget;
  if (meetupId) return ofTarget.where('meetupId', '=', meetupId);
  return ofTarget.where('meetupId', 'is', null).where('snapshot', '=', snapshot);
}
