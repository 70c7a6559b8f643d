import { sql } from 'kysely';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { notify } from '../notifications/notify.js';
import { cancelLockedMeetup } from './closing.js';
import { lockMeetups } from '../meetupStore/locks.js';
import { tellOfLeaving, tellOfLostSeat } from './news.js';
import { endParticipation } from './seats.js';

const WITHDRAWAL_BATCH = 50;

const participationsInForce = (db) =>
  db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select('meetupId')
    .where('state', 'in', ['joined', 'pending']);

async function lockMeetupsOf(tx, participations) {
  const rows = await participations.execute();
  return lockMeetups(
    tx,
    rows.map(({ meetupId }) => meetupId)
  );
}

/**
 * For a ban, a deletion or a suspension that clears: leaves every chat that is still open, and
 * cancels each hosted meetup whose `cancelUntil` (`startAt` or `endAt`) is still ahead.
 * The caller locked the user.
 * One call handles a batch, in which the live seats come first, and returns how many that was.
 */
export async function withdrawEverywhere(tx, userId, { cancelUntil = 'endAt' } = {}) {
  const meetups = await lockMeetupsOf(
    tx,
    participationsInForce(tx.db)
      .where('userId', '=', userId)
      .where('endAt', '>', new Date(tx.now - CHAT_OPEN_AFTER_END_MS))
      .orderBy(sql`cancelled_at is not null, state = 'pending', end_at desc`)
      .limit(WITHDRAWAL_BATCH)
  );
  for (const meetup of meetups) {
    // Hidden ones too, or undoing the hide would bring back a meetup with no host.
    const mustCancel =
      meetup.hostId === userId && !meetup.cancelledAt && meetup[cancelUntil] > tx.now;
    const current = mustCancel ? await cancelLockedMeetup(tx, meetup) : meetup;
    await endParticipation(tx, current, userId, 'left');
    await tellOfLostSeat(tx, current, userId);
    await tellOfLeaving(tx, current, userId);
  }
  return meetups.length;
}

/**
 * For a block by `userId`: neither stays the other's guest before the start. The other hears what
 * they would of a removal, a rejection or a leaving. The caller locked both.
 */
export async function separate(tx, userId, otherId) {
  const meetups = await lockMeetupsOf(
    tx,
    participationsInForce(tx.db)
      .where((eb) =>
        eb.or([eb.and({ userId, hostId: otherId }), eb.and({ userId: otherId, hostId: userId })])
      )
      .where('startAt', '>', new Date(tx.now))
      // As with a removal, a cancelled meetup stays in its guest's history.
      .where('cancelledAt', 'is', null)
  );
  for (const meetup of meetups) {
    if (meetup.hostId === otherId) {
      await endParticipation(tx, meetup, userId, 'left', { byChoice: true });
      await tellOfLeaving(tx, meetup, userId);
      continue;
    }
    await endParticipation(tx, meetup, otherId, 'left');
    if (meetup.memberIds.includes(otherId)) await tellOfLostSeat(tx, meetup, otherId);
    else await notify(tx, [otherId], { kind: 'request_rejected', meetupId: meetup.id });
  }
}
