import { limitRefusal } from '../../rules/joining.js';
import { isLive } from '../../rules/meetupStatus.js';
import { tellSeatWaiters } from '../alerts/seatAlerts.js';
import { setPlanWordsHidden } from '../messageStore/withholding.js';
import { updateMeetup } from '../meetupStore/changes.js';
import { cancelLockedMeetup } from './closing.js';
import { readMeetupIds } from '../meetupStore/eligibility.js';
import { lockMeetup } from '../meetupStore/locks.js';
import { tellOfHiding, tellOfLeaving, tellOfLostSeat, tellOfRestoring } from './news.js';
import { endParticipation } from './seats.js';

async function membersAtLimit({ db, now }, { memberIds }) {
  const found = [];
  for (const id of memberIds) {
    if (limitRefusal(await readMeetupIds(db, id, now))) found.push(id);
  }
  return found;
}

/** A hidden meetup does not count toward the limit, so its members may have found three others. */
async function showAgain(tx, hidden) {
  const overbooked = await membersAtLimit(tx, hidden);
  let meetup = await updateMeetup(tx, hidden, { hiddenAt: null });
  if (!isLive(meetup, tx.now)) return;
  if (overbooked.includes(meetup.hostId)) {
    await cancelLockedMeetup(tx, meetup);
    return;
  }
  for (const id of overbooked) {
    await endParticipation(tx, meetup, id, 'left');
    await tellOfLostSeat(tx, meetup, id);
    await tellOfLeaving(tx, meetup, id);
    meetup = await lockMeetup(tx, meetup.id);
  }
  await tellOfRestoring(tx, meetup);
  await tellSeatWaiters(tx, hidden, meetup);
}

/** A moderator's action, and its undoing. The caller locked the meetup's members. */
export async function setMeetupHidden(tx, meetupId, hidden, reason) {
  const meetup = await lockMeetup(tx, meetupId);
  if (hidden === Boolean(meetup.hiddenAt)) return;
  await setPlanWordsHidden(tx, meetupId, hidden);
  if (hidden) {
    await updateMeetup(tx, meetup, { hiddenAt: new Date(tx.now) });
    await tellOfHiding(tx, meetup, reason);
  } else {
    await showAgain(tx, meetup);
  }
}
