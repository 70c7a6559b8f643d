import { sql } from 'kysely';
import { proposalStateOf } from '../../rules/chat.js';
import { toMeetup } from '../meetupStore/shapes.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { changeMessage } from './messages.js';

/**
 * Keeps the tally as it stands among `memberIds`. `closedSeq` says who joined while it was open,
 * and so may see how it ended.
 */
export const closeProposal = (tx, row, state, memberIds) =>
  changeMessage(tx, row, {
    data: sql`data || ${{ state, memberIds }}::jsonb
      || jsonb_build_object('closedSeq', (select head_seq from meetups where id = meetup_id))`,
  });

// Hidden ones too, or undoing the hide would open them again.
const selectOpen = compiledOnce((db, meetupId) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('meetupId', '=', meetupId)
    .where(sql`kind = 'proposal' and data->>'state' = 'open' and taken_back_at is null`)
    .orderBy('seq')
);

/**
 * Stores the end of the proposals that have expired, and closes those for which `endingOf(row)`
 * names a state. `room` is the meetup's row, with the members who were there to vote.
 */
export async function settleProposals(tx, room, endingOf = () => null) {
  // A hide can be undone, so it ends no proposal.
  const meetup = toMeetup({ ...room, hiddenAt: null }, tx.now);
  for (const row of await selectOpen(tx.db, room.id)) {
    const state = proposalStateOf(row, meetup, tx.now);
    const ending = state === 'open' ? endingOf(row) : state;
    if (ending) await closeProposal(tx, row, ending, room.memberIds);
  }
}
