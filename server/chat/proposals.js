import { planRefusal, proposalRefusal } from '../../rules/chat.js';
import { changesIn, editRefusal } from '../../rules/planning.js';
import { editMeetup } from '../meetups/edit.js';
import { readNeighborhoods } from '../meetups/eligibility.js';
import { requireHost } from '../meetups/locks.js';
import { enforce } from '../meetups/refusals.js';
import { toMeetup } from '../meetups/shapes.js';
import { lockSeat, requireWritable } from './membership.js';
import { appendMessage, changeMessage, findEarlierTry } from './messages.js';
import { readableMessage } from './moderation.js';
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

async function requireProposal(work, { id, messageId }, userId) {
  const row = await readableMessage(work.db, messageId, userId);
  if (row?.meetupId !== id || row.kind !== 'proposal') throw refuseChat('message_not_found');
  return row;
}

/** Nobody is asked to vote on a plan that the host could not confirm. */
export async function propose(work, meetupId, senderId, { clientId, ...plan }) {
  const meetup = await lockMeetupAsMember(work, meetupId, senderId);
  const earlier = await findEarlierTry(work.db, { meetupId, senderId, clientId }, 'proposal');
  if (earlier) return toMessage(earlier);
  const neighborhoods = await readNeighborhoods(work.db, meetup.hostId);
  enforceForProposal(
    planRefusal(plan, meetup, work.now) ??
      editRefusal(meetup, changesIn(plan, meetup), neighborhoods, work.now)
  );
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
  const meetup = await lockMeetupAsMember(work, params.id, userId);
  const row = await requireProposal(work, params, userId);
  enforceForProposal(proposalRefusal(row, meetup, work.now));
  const { [userId]: earlier = null, ...others } = row.data.votes;
  if (earlier === answer) return toMessage(row);
  const votes = answer ? { ...others, [userId]: answer } : others;
  return changeMessage(work, row, { data: { ...row.data, votes } });
}

export async function confirm(work, params, userId) {
  const meetup = await lockMeetupAsMember(work, params.id, userId);
  requireHost(meetup, userId);
  const row = await requireProposal(work, params, userId);
  if (row.data.state === 'confirmed') return toMessage(row);
  enforceForProposal(proposalRefusal(row, meetup, work.now));
  await editMeetup(work, params.id, userId, row.data.plan);
  return changeMessage(work, row, { data: { ...row.data, state: 'confirmed' } });
}
