import { announceAccountChange } from '../accounts/users.js';
import { dropSeatAlert, tellOfFreedSeat } from '../alerts/seatAlerts.js';
import { postSystemLine } from '../chat/systemLines.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { announceTouched, updateMeetup } from './changes.js';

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

async function writeParticipation(work, meetupId, userId, columns) {
  const values = { requestNote: '', ...columns, updatedAt: new Date(work.now) };
  await work.db
    .insertInto('participations')
    .values({ meetupId, userId, ...values })
    .onConflict((conflict) => conflict.columns(['meetupId', 'userId']).doUpdateSet(values))
    .execute();
  announceAccountChange(work, [userId], { changed: 'meetups', meetupId, state: columns.state });
}

/** For a state that holds no seat, before or after. */
export async function setRequestState(work, meetup, userId, state, requestNote = '') {
  await writeParticipation(work, meetup.id, userId, { state, requestNote });
  announceTouched(work, meetup);
}

/** Leaves the request's place in the order as it is. */
export async function setRequestNote(work, meetup, userId, requestNote) {
  await work.db
    .updateTable('participations')
    .set({ requestNote })
    .where('meetupId', '=', meetup.id)
    .where('userId', '=', userId)
    .execute();
  announceTouched(work, meetup);
}

/** The line that announces a member is the first that they may read. */
export async function admitToChat(work, meetupId, userId, event) {
  const { seq } = await postSystemLine(work, meetupId, { event, userId });
  await writeParticipation(work, meetupId, userId, {
    state: 'joined',
    joinedSeq: seq,
    readSeq: seq,
  });
}

export async function takeSeat(work, meetup, userId) {
  const seated = await updateMeetup(work, meetup, { memberIds: [...meetup.memberIds, userId] });
  await admitToChat(work, meetup.id, userId, 'joined');
  await dropSeatAlert(work.db, meetup.id, userId);
  return seated;
}

/** Ends a seat or a request. In the chat, a removal reads as leaving. */
export async function endParticipation(work, meetup, userId, state) {
  if (!meetup.memberIds.includes(userId)) {
    // A rejection or removal stands, also one that came while the caller waited for the lock.
    const isPending = (await readState(work.db, meetup.id, userId)) === 'pending';
    if (isPending) await setRequestState(work, meetup, userId, state);
    return;
  }
  const memberIds = meetup.memberIds.filter((id) => id !== userId);
  const vacated = await updateMeetup(work, meetup, { memberIds });
  await writeParticipation(work, meetup.id, userId, { state });
  await postSystemLine(work, meetup.id, { event: 'left', userId });
  await tellOfFreedSeat(work, meetup, vacated);
  work.afterCommit(() => work.realtime.emitTo([userId], 'room:left', { meetupId: meetup.id }));
}

/** Ends whatever is still pending, and returns who had asked. */
export async function endPendingRequests(work, meetup, state) {
  const requests = await work.db
    .updateTable('participations')
    .set({ state, requestNote: '', updatedAt: new Date(work.now) })
    .where('meetupId', '=', meetup.id)
    .where('state', '=', 'pending')
    .returning('userId')
    .execute();
  const userIds = requests.map(({ userId }) => userId);
  announceAccountChange(work, userIds, { changed: 'meetups', meetupId: meetup.id, state });
  return userIds;
}
