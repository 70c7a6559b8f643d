import { limitRefusal } from '../../rules/joining.js';
import { isLive } from '../../rules/meetupStatus.js';
import { tellOfFreedSeat } from '../alerts/seatAlerts.js';
import { setPlanWordsHidden } from '../chat/withholding.js';
import { updateMeetup } from './changes.js';
import { cancelLockedMeetup } from './closing.js';
import { readMeetupIds } from './eligibility.js';
import { lockMeetup } from './locks.js';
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
async function showAgain(work, hidden) {
  const overbooked = await membersAtLimit(work, hidden);
  let meetup = await updateMeetup(work, hidden, { hiddenAt: null });
  if (!isLive(meetup, work.now)) return;
  if (overbooked.includes(meetup.hostId)) {
    await cancelLockedMeetup(work, meetup);
    return;
  }
  for (const id of overbooked) {
    await endParticipation(work, meetup, id, 'left');
    await tellOfLostSeat(work, meetup, id);
    await tellOfLeaving(work, meetup, id);
    meetup = await lockMeetup(work, meetup.id);
  }
  await tellOfRestoring(work, meetup);
  await tellOfFreedSeat(work, hidden, meetup);
}

/** A moderator's action, and its undoing. The caller locked the meetup's members. */
export async function setMeetupHidden(work, meetupId, hidden, reason) {
  const meetup = await lockMeetup(work, meetupId);
  if (hidden === Boolean(meetup.hiddenAt)) return;
  await setPlanWordsHidden(work, meetupId, hidden);
  if (hidden) {
    await updateMeetup(work, meetup, { hiddenAt: new Date(work.now) });
    await tellOfHiding(work, meetup, reason);
  } else {
    await showAgain(work, meetup);
  }
}
