import { sql } from 'kysely';
import { changeMessage } from './messages.js';

export const closeProposal = (work, row, state) =>
  changeMessage(work, row, { data: { ...row.data, state } });

/** Hidden ones too, or undoing the hide would open them again. */
async function closeOpenProposals(work, meetupId, condition, state) {
  const rows = await work.db
    .selectFrom('messages')
    .selectAll()
    .where('meetupId', '=', meetupId)
    .where(sql`kind = 'proposal' and data->>'state' = 'open' and taken_back_at is null`)
    .where(condition)
    .orderBy('seq')
    .execute();
  for (const row of rows) await closeProposal(work, row, state);
}

/** `field` is the part of the plan that changed: `startAt` or `placeName`. */
export const closeProposalsAbout = (work, meetupId, field) =>
  closeOpenProposals(work, meetupId, sql`data->'plan'->>${field}::text is not null`, 'superseded');

/** A deleted account's proposals have lost their author by the time that it leaves. */
export const closeProposalsOf = (work, meetupId, userId) =>
  closeOpenProposals(
    work,
    meetupId,
    sql`(sender_id = ${userId} or sender_id is null)`,
    'author_left'
  );
