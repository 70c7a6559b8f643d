import { announceAccountChange } from '../users/users.js';
import { dropSeatAlert, tellSeatWaiters } from '../alerts/seatAlerts.js';
import { postSystemLine } from '../messageStore/systemLines.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { isAnyOf } from '../db/queryBuilder.js';
import { announceTouched, updateMeetup } from '../meetupStore/changes.js';
import { recordDeparture } from './departureLog.js';
import { dropRemovalRequestsAbout } from './removalRequests.js';

// These keep `participations` and `meetups.member_ids` in step. The meetup is locked.

const selectState = compiledOnce((db, meetupId, userId) =>
  db
    .selectFrom('participations')
    .select('state')
    .where('meetupId', '=', meetupId)
    .where('userId', '=', userId)
);

export const readState = async (db, meetupId, userId) =>
  (await selectState(db, meetupId, userId))[0]?.state ?? null;

async function writeParticipation(tx, meetupId, userId, columns) {
  const values = { requestNote: '', ...columns, updatedAt: new Date(tx.now) };
  await tx.db
    .insertInto('participations')
    .values({ meetupId, userId, ...values })
    .onConflict((conflict) => conflict.columns(['meetupId', 'userId']).doUpdateSet(values))
    .execute();
  announceAccountChange(tx, [userId], { changed: 'meetups', meetupId, state: columns.state });
}

/** For a state that holds no seat, before or after. */
export async function setRequestState(tx, meetup, userId, state, requestNote = '') {
  await writeParticipation(tx, meetup.id, userId, { state, requestNote });
  announceTouched(tx, meetup);
}

/** Leaves the request's place in the order as it is. */
export async function setRequestNote(tx, meetup, userId, requestNote) {
  await tx.db
    .updateTable('participations')
    .set({ requestNote })
    .where('meetupId', '=', meetup.id)
    .where('userId', '=', userId)
    .execute();
  announceTouched(tx, meetup);
}

/** The line that announces a member is the first that they may read. */
export async function admitToChat(tx, meetupId, userId, event) {
  const { seq } = await postSystemLine(tx, meetupId, { event, userId });
  await writeParticipation(tx, meetupId, userId, {
    state: 'joined',
    joinedSeq: seq,
    readSeq: seq,
  });
}

export async function takeSeat(tx, meetup, userId) {
  const seated = await updateMeetup(tx, meetup, { memberIds: [...meetup.memberIds, userId] });
  await admitToChat(tx, meetup.id, userId, 'joined');
  await dropSeatAlert(tx.db, meetup.id, userId);
  await tellSeatWaiters(tx, meetup, seated);
  return seated;
}

/**
 * Ends a seat or a request. In the chat, a removal reads as leaving. Only what the person does
 * `byChoice` counts toward the limit on leaving.
 */
export async function endParticipation(tx, meetup, userId, state, { byChoice = false } = {}) {
  if (!meetup.memberIds.includes(userId)) {
    // A rejection or removal stands, also one that came while the caller waited for the lock.
    if ((await readState(tx.db, meetup.id, userId)) !== 'pending') return;
    await setRequestState(tx, meetup, userId, state);
    if (byChoice) await recordDeparture(tx, meetup, userId, { byChoice });
    return;
  }
  const memberIds = meetup.memberIds.filter((id) => id !== userId);
  const vacated = await updateMeetup(tx, meetup, { memberIds });
  await writeParticipation(tx, meetup.id, userId, { state });
  await recordDeparture(tx, meetup, userId, { byChoice });
  await dropRemovalRequestsAbout(tx.db, meetup.id, userId);
  await postSystemLine(tx, meetup.id, { event: 'left', userId });
  await tellSeatWaiters(tx, meetup, vacated);
  tx.afterCommit(() => tx.realtime.emitTo([userId], 'room:left', { meetupId: meetup.id }));
}

/** Ends whatever is still pending, or only the requests of `onlyIds`, and returns who had asked. */
export async function endPendingRequests(tx, meetup, state, onlyIds) {
  const requests = await tx.db
    .updateTable('participations')
    .set({ state, requestNote: '', updatedAt: new Date(tx.now) })
    .where('meetupId', '=', meetup.id)
    .where('state', '=', 'pending')
    .$if(Boolean(onlyIds), (all) => all.where(isAnyOf('userId', onlyIds)))
    .returning('userId')
    .execute();
  const userIds = requests.map(({ userId }) => userId);
  announceAccountChange(tx, userIds, { changed: 'meetups', meetupId: meetup.id, state });
  return userIds;
}
