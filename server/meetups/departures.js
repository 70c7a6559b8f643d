import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { cancelLockedMeetup } from './closing.js';
import { lockMeetups } from './locks.js';
import { endParticipation } from './seats.js';

const participationsInForce = (db) =>
  db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select('meetupId')
    .where('state', 'in', ['joined', 'pending']);

async function lockMeetupsOf(work, participations) {
  const rows = await participations.execute();
  return lockMeetups(
    work,
    rows.map(({ meetupId }) => meetupId)
  );
}

/** For a ban or a deletion: leaves every chat that is still open. The caller locked the user. */
export async function withdrawEverywhere(work, userId) {
  const meetups = await lockMeetupsOf(
    work,
    participationsInForce(work.db)
      .where('userId', '=', userId)
      .where('endAt', '>', new Date(work.now - CHAT_OPEN_AFTER_END_MS))
  );
  for (const meetup of meetups) {
    // Hidden ones too, or undoing the hide would bring back a meetup with no host.
    const mustCancel = meetup.hostId === userId && !meetup.cancelledAt && meetup.endAt > work.now;
    const current = mustCancel ? await cancelLockedMeetup(work, meetup) : meetup;
    await endParticipation(work, current, userId, 'left');
  }
}

/** For a block: neither stays the other's guest before the start. The caller locked both. */
export async function separate(work, userId, otherId) {
  const meetups = await lockMeetupsOf(
    work,
    participationsInForce(work.db)
      .where((eb) =>
        eb.or([eb.and({ userId, hostId: otherId }), eb.and({ userId: otherId, hostId: userId })])
      )
      .where('startAt', '>', new Date(work.now))
  );
  for (const meetup of meetups) {
    await endParticipation(work, meetup, meetup.hostId === userId ? otherId : userId, 'left');
  }
}
