import { isOpenProposal, planRefusal, proposalRefusal } from '../../rules/chat.js';
import { changesIn, editRefusal } from '../../rules/planning.js';
import { editMeetup } from '../meetups/edit.js';
import { readHostRange } from '../neighborhoods/hostRange.js';
import { requireHost } from '../meetupStore/locks.js';
import { enforce } from '../meetupStore/refusals.js';
import { toMeetup } from '../meetupStore/shapes.js';
import { copyWords } from '../messageStore/copiedWords.js';
import { lockSeat, requireWritable } from '../messageStore/membership.js';
import {
  appendMessage,
  changeMessage,
  findEarlierTry,
  findMessage,
  mayRead,
} from '../messageStore/messages.js';
import { closeProposal } from '../messageStore/proposalEndings.js';
import { refuseChat } from '../messageStore/refusals.js';
import { toMessage } from '../messageStore/shapes.js';

// A proposal's refusals are the chat's own, or those of the edit that it stands for.
function enforceForProposal(code) {
  if (code?.startsWith('proposal_')) throw refuseChat(code);
  enforce(code);
}

async function lockMeetupAsMember(tx, meetupId, userId) {
  const seat = await lockSeat(tx, meetupId, userId);
  requireWritable(seat, tx.now);
  return toMeetup(seat, tx.now);
}

async function lockProposal(tx, { id, messageId }, userId) {
  const meetup = await lockMeetupAsMember(tx, id, userId);
  const row = await findMessage(tx.db, messageId);
  if (row?.meetupId !== id || row.kind !== 'proposal') throw refuseChat('message_not_found');
  // One that closed before the user joined is not theirs to see.
  if (!mayRead(meetup, row)) throw refuseChat('proposal_closed');
  return { meetup, row, proposal: toMessage(row) };
}

/** Nobody is asked to vote on a plan that the host could not confirm. */
export async function propose(tx, meetupId, senderId, { clientId, ...plan }) {
  const meetup = await lockMeetupAsMember(tx, meetupId, senderId);
  const earlier = await findEarlierTry(tx.db, { meetupId, senderId, clientId }, 'proposal');
  if (earlier) return toMessage(earlier);
  const neighborhoods = await readHostRange(tx, meetup, senderId);
  const changes = changesIn(plan, meetup);
  enforceForProposal(planRefusal(plan, meetup, tx.now));
  const refusal = editRefusal(meetup, changes, neighborhoods, tx.now);
  // What is left to refuse is the range of the host's neighborhoods, which are not the guest's.
  if (refusal && senderId !== meetup.hostId) throw refuseChat('venue_far_from_host');
  enforce(refusal);
  return appendMessage(tx, 'message:new', {
    meetupId,
    senderId,
    clientId,
    kind: 'proposal',
    // The typed part is the text too, which is what a report keeps.
    text: plan.placeName ?? '',
    data: { plan, votes: { [senderId]: 'yes' }, state: 'open' },
  });
}

export async function vote(tx, params, userId, answer) {
  const { meetup, row, proposal } = await lockProposal(tx, params, userId);
  enforceForProposal(proposalRefusal(proposal, meetup, tx.now));
  const { [userId]: earlier = null, ...others } = row.data.votes;
  if (earlier === answer) return proposal;
  const votes = answer ? { ...others, [userId]: answer } : others;
  return changeMessage(tx, row, { data: { ...row.data, votes } });
}

export async function confirm(tx, params, userId) {
  const { meetup, row, proposal } = await lockProposal(tx, params, userId);
  requireHost(meetup, userId);
  if (proposal.data?.state === 'confirmed') return proposal;
  enforceForProposal(proposalRefusal(proposal, meetup, tx.now));
  // First, since the edit closes whatever is still open about the part that it changes.
  const confirmed = await closeProposal(tx, row, 'confirmed', meetup.memberIds);
  await copyWords(tx, row, 'placeMessageId', () =>
    editMeetup(tx, params.id, userId, row.data.plan)
  );
  return confirmed;
}

function closeOnce(tx, { meetup, row, proposal }, state) {
  if (proposal.data?.state === state) return proposal;
  if (!isOpenProposal(proposal)) throw refuseChat('proposal_closed');
  return closeProposal(tx, row, state, meetup.memberIds);
}

export async function decline(tx, params, userId) {
  const locked = await lockProposal(tx, params, userId);
  requireHost(locked.meetup, userId);
  return closeOnce(tx, locked, 'declined');
}

export async function withdraw(tx, params, userId) {
  const locked = await lockProposal(tx, params, userId);
  if (locked.row.senderId !== userId) throw refuseChat('not_own_message');
  return closeOnce(tx, locked, 'withdrawn');
}
