import { ageOn } from '../../rules/age.js';
import { BARRED_STATES } from '../../rules/participation.js';
import { standingOf } from '../../rules/standing.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { groupedBy } from '../db/groupedBy.js';
import { isAnyOf } from '../db/queryBuilder.js';

const selectNeighborhoods = compiledOnce((db, userIds) =>
  db.selectFrom('neighborhoods').selectAll().where(isAnyOf('userId', userIds)).orderBy('code')
);

export const readNeighborhoods = (db, userId) => selectNeighborhoods(db, [userId]);

export const ageAndGender = ({ birthDate, gender }, now) => ({
  age: ageOn(birthDate, now),
  gender,
});

const byUser = (rows) => groupedBy(rows, ({ userId }) => userId);

const readLiveParticipations = compiledOnce((db, userIds, now) =>
  db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select(['userId', 'meetupId', 'state'])
    .where(isAnyOf('userId', userIds))
    .where('endAt', '>', now)
    .where('cancelledAt', 'is', null)
    .where('hiddenAt', 'is', null)
);

function toMeetupIds(participations) {
  const meetupIdsIn = (...states) =>
    participations
      .filter(({ state }) => states.includes(state))
      .map(({ meetupId }) => meetupId)
      .sort();
  return {
    activeMeetupIds: meetupIdsIn('joined'),
    pendingMeetupIds: meetupIdsIn('pending'),
    barredMeetupIds: meetupIdsIn(...BARRED_STATES),
  };
}

/** The live meetups that a user is in, has asked to join, and may not join again. */
export const readMeetupIds = async (db, userId, now) =>
  toMeetupIds(await readLiveParticipations(db, [userId], new Date(now)));

/** The people that `rules/joining.js` judges. The phone gets its own in `GET /api/me`. */
export async function readEligibilities(db, users, now) {
  const ids = users.map(({ id }) => id);
  const [neighborhoodsOf, participationsOf] = await Promise.all([
    selectNeighborhoods(db, ids).then(byUser),
    readLiveParticipations(db, ids, new Date(now)).then(byUser),
  ]);
  return users.map((user) => ({
    id: user.id,
    ...ageAndGender(user, now),
    status: standingOf(user, now),
    neighborhoods: neighborhoodsOf(user.id),
    ...toMeetupIds(participationsOf(user.id)),
  }));
}

export const readEligibility = async (db, user, now) =>
  (await readEligibilities(db, [user], now))[0];
