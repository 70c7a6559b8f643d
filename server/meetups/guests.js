import { joinRefusal, STATUS_REFUSALS } from '../../rules/joining.js';
import { removalRefusal } from '../../rules/participation.js';
import { lockRows } from '../db/transactions.js';
import { notify } from '../notifications/notify.js';
import { readEligibility } from '../meetupStore/eligibility.js';
import { lockHostedMeetup, requireHost } from '../meetupStore/locks.js';
import { tellOfLostSeat } from './news.js';
import { enforce, refuse } from '../meetupStore/refusals.js';
import { grantRequest, readRequests } from './requests.js';
import { endParticipation, readState, setRequestState } from './seats.js';
import { findMeetup, requireVisible } from '../meetupStore/visibility.js';

// What a host does about guests. Each action is harmless when repeated.

export async function listRequests(db, meetupId, hostId, now) {
  const meetup = await findMeetup(db, meetupId);
  await requireVisible(db, meetup, hostId);
  requireHost(meetup, hostId);
  return readRequests(db, meetupId, now);
}

export async function approveRequest(tx, meetupId, hostId, guestId) {
  const [guest] = await lockRows(tx.db, 'users', [guestId]);
  const meetup = await lockHostedMeetup(tx, meetupId, hostId);
  const state = await readState(tx.db, meetupId, guestId);
  if (state === 'joined') return;
  if (state !== 'pending') throw refuse('request_gone');
  enforce(STATUS_REFUSALS[meetup.status]);
  const refusal = joinRefusal(meetup, await readEligibility(tx.db, guest, tx.now), tx.now);
  // The guest's own reason (their age, a suspension) is not the host's to know.
  if (refusal) throw refuse(refusal === 'meetup_limit' ? 'guest_at_limit' : 'guest_cannot_join');

  await grantRequest(tx, meetup, guestId);
}

export async function rejectRequest(tx, meetupId, hostId, guestId) {
  const meetup = await lockHostedMeetup(tx, meetupId, hostId);
  const state = await readState(tx.db, meetupId, guestId);
  if (state === 'rejected') return;
  if (state !== 'pending') throw refuse('request_gone');
  await setRequestState(tx, meetup, guestId, 'rejected');
  await notify(tx, [guestId], { kind: 'request_rejected', meetupId });
}

export async function removeParticipant(tx, meetupId, hostId, guestId) {
  const meetup = await lockHostedMeetup(tx, meetupId, hostId);
  if (guestId === hostId) throw refuse('host_cannot_leave');
  const state = await readState(tx.db, meetupId, guestId);
  if (state === 'removed') return;
  if (state !== 'joined') throw refuse('not_participant');
  enforce(removalRefusal(meetup, tx.now));
  await endParticipation(tx, meetup, guestId, 'removed');
  await tellOfLostSeat(tx, meetup, guestId);
}
