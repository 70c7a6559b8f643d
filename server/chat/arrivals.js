import { isArrivalOpen } from '../../rules/chat.js';
import { toMeetupItem } from '../meetupStore/shapes.js';
import { lockSeat, updateSeat } from '../messageStore/membership.js';
import { refuseChat } from '../messageStore/refusals.js';
import { notify } from '../notifications/notify.js';

/** Sets a member's one-tap status. Those whom they block hear nothing of it, not even to look. */
export async function setArrival(tx, meetupId, userId, arrival) {
  const seat = await lockSeat(tx, meetupId, userId);
  if (!isArrivalOpen(toMeetupItem(seat, tx.now), tx.now)) throw refuseChat('arrival_not_open');
  await updateSeat(tx.db, meetupId, userId, { arrival });
  const blocks = await tx.db
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', userId)
    .where('blockedId', 'in', seat.memberIds)
    .execute();
  const told = seat.memberIds.filter((id) => !blocks.some(({ blockedId }) => blockedId === id));
  if (arrival === 'late' && seat.arrival !== 'late') {
    const others = told.filter((id) => id !== userId);
    await notify(tx, others, { kind: 'participant_late', meetupId, actorId: userId });
  }
  tx.afterCommit(() => tx.realtime.emitTo(told, 'meetup:touched', { meetupId }));
}
