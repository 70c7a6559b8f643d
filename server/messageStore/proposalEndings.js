import { sql } from 'kysely';
import { changeMessage } from './messages.js';

export const closeProposal = (tx, row, state) =>
  changeMessage(tx, row, { data: { ...row.data, state } });

/** Hidden ones too, or undoing the hide would open them again. */
async function closeOpenProposals(tx, meetupId, condition, state) {
  const rows = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('meetupId', '=', meetupId)
    .where(sql`kind = 'proposal' and data->>'state' = 'open' and taken_back_at is null`)
    .where(condition)
    .orderBy('seq')
    .execute();
  for (const row of rows) await closeProposal(tx, row, state);
}

/** `field` is the part of the plan that changed: `startAt` or `placeName`. */
export const closeProposalsAbout = (tx, meetupId, field) =>
  closeOpenProposals(tx, meetupId, sql`data->'plan'->>${field}::text is not null`, 'superseded');

/** A deleted account's proposals have lost their author by the time that it leaves. */
export const closeProposalsOf = (tx, meetupId, userId) =>
  closeOpenProposals(
    tx,
    meetupId,
    sql`(sender_id = ${userId} or sender_id is null)`,
    'author_left'
  );
