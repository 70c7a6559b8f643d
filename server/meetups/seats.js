import { announceAccountChange } from '../users/users.js';
import { dropSeatAlert, tellOfFreedSeat } from '../alerts/seatAlerts.js';
import { postSystemLine } from '../messageStore/systemLines.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { announceTouched, updateMeetup } from '../meetupStore/changes.js';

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
  return seated;
}

/** Ends a seat or a request. In the chat, a removal reads as leaving. */
export async function endParticipation(tx, meetup, userId, state) {
  if (!meetup.memberIds.includes(userId)) {
    // A rejection or removal stands, also one that came while the caller waited for the lock.
    const isPending = (await readState(tx.db, meetup.id, userId)) === 'pending';
    if (isPending) await setRequestState(tx, meetup, userId, state);
    return;
  }
  const memberIds = meetup.memberIds.filter((id) => id !== userId);
  const vacated = await updateMeetup(tx, meetup, { memberIds });
  await writeParticipation(tx, meetup.id, userId, { state });
  await postSystemLine(tx, meetup.id, { event: 'left', userId });
  await tellOfFreedSeat(tx, meetup, vacated);
  tx.afterCommit(() => tx.realtime.emitTo([userId], 'room:left', { meetupId: meetup.id }));
}

/** Ends whatever is still pending, and returns who had asked. */
export async function endPendingRequests(tx, meetup, state) {
  const requests = await tx.db
    .updateTable('participations')
    .set({ state, requestNote: '', updatedAt: new Date(tx.now) })
    .where('meetupId', '=', meetup.id)
    .where('state', '=', 'pending')
    .returning('userId')
    .execute();
  const userIds = requests.map(({ userId }) => userId);
  announceAccountChange(tx, userIds, { changed: 'meetups', meetupId: meetup.id, state });
  return userIds;
}
