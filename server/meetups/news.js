import { sql } from 'kysely';
import { planChangeOf } from '../../rules/planChange.js';
import { readSeatWaiters } from '../alerts/seatAlerts.js';
import { postSystemLine } from '../messageStore/systemLines.js';
import { notify } from '../notifications/notify.js';

// Who is told of a change to a meetup. The meetup is locked, and the change is already written.

/** Guests and requesters, and those who hold a notification of `alsoToldOf` about the meetup. */
async function readAudience(db, { id, hostId }, alsoToldOf = null) {
  const { rows } = await sql`
    select user_id from participations where meetup_id = ${id} and state in ('joined', 'pending')
    union select user_id from notifications
    where meetup_id = ${id} and kind = ${alsoToldOf} and data ->> 'urgent' is null`.execute(db);
  return rows.map(({ userId }) => userId).filter((userId) => userId !== hostId);
}

/** One line and one notification for an edit, and neither if when and where stay the same. */
export async function tellOfPlanChange(tx, before, after) {
  const change = planChangeOf(before, after);
  if (!change) return;
  // The typed part is the text too, which is what a report keeps.
  const written = { senderId: after.hostId, text: change.to.placeName ?? '' };
  const line = await postSystemLine(tx, after.id, { event: 'plan_changed', ...change }, written);
  const event = { kind: 'plan_changed', meetupId: after.id, data: { change, lineId: line.id } };
  await notify(tx, await readAudience(tx.db, after), event);
}

/**
 * Call it while the requests are still pending. `reason` is a string when the host cancels. It is
 * kept only in the chat's line, where it can be reported and hidden.
 */
export async function tellOfCancellation(tx, meetup, reason) {
  const written = reason === undefined ? {} : { senderId: meetup.hostId, text: reason };
  const line = await postSystemLine(tx, meetup.id, { event: 'cancelled' }, written);
  const audience = await readAudience(tx.db, meetup);
  const event = { kind: 'meetup_cancelled', meetupId: meetup.id, data: { lineId: line.id } };
  await notify(tx, reason === undefined ? [meetup.hostId, ...audience] : audience, event);
  const waiters = await readSeatWaiters(tx, meetup);
  await notify(tx, waiters, { ...event, urgent: false });
}

/** Hiding withholds the news of an earlier cancellation, so whoever had that gets this. */
export async function tellOfHiding(tx, meetup, reason) {
  const event = { kind: 'meetup_hidden', meetupId: meetup.id };
  await notify(tx, await readAudience(tx.db, meetup, 'meetup_cancelled'), event);
  await notify(tx, [meetup.hostId], { ...event, data: { reason } });
}

export async function tellOfRestoring(tx, meetup) {
  const audience = [meetup.hostId, ...(await readAudience(tx.db, meetup))];
  await notify(tx, audience, { kind: 'meetup_restored', meetupId: meetup.id });
}

// In the two below, `meetup` is as it was while the guest still had the seat. A hidden one counts,
// since it may be shown again.
const heldSeatThatMatters = ({ now }, { hostId, memberIds, cancelledAt, endAt }, guestId) =>
  guestId !== hostId && memberIds.includes(guestId) && !cancelledAt && endAt > now;

export async function tellOfLeaving(tx, meetup, guestId) {
  if (!heldSeatThatMatters(tx, meetup, guestId)) return;
  const event = { kind: 'participant_left', meetupId: meetup.id, actorId: guestId };
  await notify(tx, [meetup.hostId], event);
}

/**
 * It names no actor and no cause, so a block reads as a removal does. The guest hears of no later
 * change, so it keeps the times that they knew.
 */
export async function tellOfLostSeat(tx, meetup, guestId) {
  if (!heldSeatThatMatters(tx, meetup, guestId)) return;
  const data = { lastTimes: { startAt: meetup.startAt, endAt: meetup.endAt } };
  await notify(tx, [guestId], { kind: 'seat_lost', meetupId: meetup.id, data });
}
