import { toMeetup } from '../meetupStore/shapes.js';
import { findMeetup } from '../meetupStore/visibility.js';

/** All that a meetup's link tells someone who is not signed in. Nothing, once it is hidden. */
export async function readInvitation({ db, clock }, meetupId) {
  const row = await findMeetup(db, meetupId);
  if (!row || row.hiddenAt) return undefined;
  const { title, category, startAt, neighborhoodName, status } = toMeetup(row, clock.now());
  return { title, category, startAt, neighborhoodName, status };
}
