import { isOpenProposal, planRefusal, proposalRefusal } from '../../rules/chat.js';
import { changesIn, editRefusal } from '../../rules/planning.js';
import { editMeetup } from '../meetups/edit.js';
import { readHostRange } from '../neighborhoods/hostRange.js';
import { requireHost } from '../meetups/locks.js';
import { enforce } from '../meetups/refusals.js';
import { toMeetup } from '../meetups/shapes.js';
import { lockSeat, requireWritable } from './membership.js';
import { appendMessage, changeMessage, findEarlierTry, findMessage, mayRead } from './messages.js';
import { closeProposal } from './proposalEndings.js';
import { refuseChat } from './refusals.js';
import { toMessage } from './shapes.js';

// A proposal's refusals are the chat's own, or those of the edit that it stands for.
function enforceForProposal(code) {
  if (code?.startsWith('proposal_')) throw refuseChat(code);
  enforce(code);
}

async function lockMeetupAsMember(work, meetupId, userId) {
  const seat = await lockSeat(work, meetupId, userId);
  requireWritable(seat, work.now);
  return toMeetup(seat, work.now);
}

async function lockProposal(work, { id, messageId }, userId) {
  const meetup = await lockMeetupAsMember(work, id, userId);
  const row = await findMessage(work.db, messageId);
  if (row?.meetupId !== id || row.kind !== 'proposal') throw refuseChat('message_not_found');
  // One from before the user joined is theirs to see only while it is open.
  if (!mayRead(meetup, row)) throw refuseChat('proposal_closed');
  return { meetup, row, proposal: toMessage(row) };
}

/** Nobody is asked to vote on a plan that the host could not confirm. */
export async function propose(work, meetupId, senderId, { clientId, ...plan }) {
  const meetup = await lockMeetupAsMember(work, meetupId, senderId);
  const earlier = await findEarlierTry(work.db, { meetupId, senderId, clientId }, 'proposal');
  if (earlier) return toMessage(earlier);
  const neighborhoods = await readHostRange(work, meetup, senderId);
  const changes = changesIn(plan, meetup);
  enforceForProposal(planRefusal(plan, meetup, work.now));
  const refusal = editRefusal(meetup, changes, neighborhoods, work.now);
  // What is left to refuse is the reach of the host's neighborhoods, which are not the guest's.
  if (refusal && senderId !== meetup.hostId) throw refuseChat('venue_far_from_host');
  enforce(refusal);
  return appendMessage(work, 'message:new', {
    meetupId,
    senderId,
    clientId,
    kind: 'proposal',
    // The typed part is the text too, which is what a report keeps.
    text: plan.placeName ?? '',
    data: { plan, votes: { [senderId]: 'yes' }, state: 'open' },
  });
}

export async function vote(work, params, userId, answer) {
  const { meetup, row, proposal } = await lockProposal(work, params, userId);
  enforceForProposal(proposalRefusal(proposal, meetup, work.now));
  const { [userId]: earlier = null, ...others } = row.data.votes;
  if (earlier === answer) return proposal;
  const votes = answer ? { ...others, [userId]: answer } : others;
  return changeMessage(work, row, { data: { ...row.data, votes } });
}

export async function confirm(work, params, userId) {
  const { meetup, row, proposal } = await lockProposal(work, params, userId);
  requireHost(meetup, userId);
  if (proposal.data?.state === 'confirmed') return proposal;
  enforceForProposal(proposalRefusal(proposal, meetup, work.now));
  // First, since the edit closes whatever is still open about the part that it changes.
  const confirmed = await closeProposal(work, row, 'confirmed');
  await editMeetup(work, params.id, userId, row.data.plan);
  return confirmed;
}

function closeOnce(work, { row, proposal }, state) {
  if (proposal.data?.state === state) return proposal;
  if (!isOpenProposal(proposal)) throw refuseChat('proposal_closed');
  return closeProposal(work, row, state);
}

export async function decline(work, params, userId) {
  const locked = await lockProposal(work, params, userId);
  requireHost(locked.meetup, userId);
  return closeOnce(work, locked, 'declined');
}

export async function withdraw(work, params, userId) {
  const locked = await lockProposal(work, params, userId);
  if (locked.row.senderId !== userId) throw refuseChat('not_own_message');
  return closeOnce(work, locked, 'withdrawn');
}
