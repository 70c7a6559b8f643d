import { ageOn } from '../../rules/age.js';
import { standingOf } from '../../rules/standing.js';

export const readNeighborhoods = (db, userId) =>
  db.selectFrom('neighborhoods').selectAll().where('userId', '=', userId).orderBy('code').execute();

export const ageAndGender = ({ birthDate, gender }, now) => ({
  age: ageOn(birthDate, now),
  gender,
});

/** The live meetups that a user is in, has asked to join, and may not join again. */
export async function readMeetupIds(db, userId, now) {
  const participations = await db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select(['meetupId', 'state'])
    .where('userId', '=', userId)
    .where('endAt', '>', new Date(now))
    .where('cancelledAt', 'is', null)
    .where('hiddenAt', 'is', null)
    .execute();
  const meetupIdsIn = (...states) =>
    participations.filter(({ state }) => states.includes(state)).map(({ meetupId }) => meetupId);
  return {
    activeMeetupIds: meetupIdsIn('joined'),
    pendingMeetupIds: meetupIdsIn('pending'),
    barredMeetupIds: meetupIdsIn('rejected', 'removed'),
  };
}

/** The person that `rules/joining.js` judges. The phone gets the same in `GET /api/me`. */
export async function readEligibility(db, user, now) {
  const [neighborhoods, meetupIds] = await Promise.all([
    readNeighborhoods(db, user.id),
    readMeetupIds(db, user.id, now),
  ]);
  return { ...ageAndGender(user, now), status: standingOf(user, now), neighborhoods, ...meetupIds };
}
