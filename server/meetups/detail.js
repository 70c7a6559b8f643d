import { sql } from 'kysely';
import { venueOf } from '../../rules/distance.js';
import { joinRefusal } from '../../rules/joining.js';
import { isLive, isUpcoming } from '../../rules/meetupStatus.js';
import { isExpired, neighborhoodCovering } from '../../rules/neighborhood.js';
import { toMs } from '../../rules/time.js';
import { PERSON_COLUMNS, toPerson } from '../users/publicProfile.js';
import { sharedQuery } from '../db/batchLoader.js';
import { readEligibility } from '../meetupStore/eligibility.js';
import { refuse } from '../meetupStore/refusals.js';
import { toMeetup } from '../meetupStore/shapes.js';
import { isVisible } from '../meetupStore/visibility.js';

// Keys inside JSON are not renamed on the way, so each column is given its name in code.
const inJson = (column) => sql`${sql.ref(column)} as ${sql.raw(`"${column.split('.').at(-1)}"`)}`;
const USER_COLUMNS = [...PERSON_COLUMNS, 'birthDate', 'gender', 'suspendedUntil'].map(inJson);
const NEIGHBORHOOD_COLUMNS = [
  'code',
  'name',
  'centerLat',
  'centerLng',
  'verifiedAt',
  'expiresAt',
].map(inJson);

const selectDetail = ({ meetupId, viewerId }) => sql`
  select meetups.*, own.state as viewer_state, own.request_note,
    exists(select from seat_alerts where meetup_id = meetups.id and user_id = ${viewerId}) as seat_alert,
    (select count(*) from participations where meetup_id = meetups.id and state = 'pending')
      as pending_count,
    array(select blocked_id from blocks where blocker_id = ${viewerId} and blocked_id = any(member_ids))
      as blocked_member_ids,
    (select json_agg(person) from (
      select ${sql.join(USER_COLUMNS)} from users
      where id = any(member_ids || array[host_id, ${viewerId}])) person) as users,
    (select coalesce(json_agg(held order by code), '[]') from (
      select ${sql.join(NEIGHBORHOOD_COLUMNS)} from neighborhoods where user_id = host_id) held)
      as host_neighborhoods
  from meetups
  left join participations as own on own.meetup_id = meetups.id and own.user_id = ${viewerId}
  where meetups.id = ${meetupId}`;

/** The one that the meetup is in, or else the one on the host's profile. Never an expired one. */
const neighborhoodToName = (neighborhoods, meetup, now) =>
  neighborhoodCovering(neighborhoods, venueOf(meetup), now) ??
  neighborhoods
    .filter((one) => !isExpired(one, now))
    .sort((a, b) => toMs(b.verifiedAt) - toMs(a.verifiedAt))[0];

/** The next meetup that hosts `past` again, so that its members do not each start their own. */
async function readRepeat(db, past, viewer, now) {
  const repeats = await db
    .selectFrom('meetups')
    .select(['id', 'hostId', 'startAt'])
    .where('repeatOf', '=', past.id)
    .where('cancelledAt', 'is', null)
    .where('hiddenAt', 'is', null)
    .where('startAt', '>', new Date(now))
    .orderBy('startAt')
    .execute();
  return repeats.find(({ hostId }) => !viewer.blockedEitherWayIds.includes(hostId)) ?? null;
}

async function toDetail(db, { users, hostNeighborhoods, ...row }, viewer, now) {
  const meetup = toMeetup(row, now);
  const userById = (id) => users.find((user) => user.id === id);
  const host = toPerson(userById(meetup.hostId));
  const hostNeighborhood = neighborhoodToName(hostNeighborhoods, meetup, now);
  const isMember = meetup.memberIds.includes(viewer.id);

  return {
    ...meetup,
    note: isMember ? meetup.note : '',
    host: { ...host, neighborhoodName: host.deleted ? null : (hostNeighborhood?.name ?? null) },
    participants: meetup.memberIds.map((id) => toPerson(userById(id))),
    pendingCount: meetup.hostId === viewer.id ? meetup.pendingCount : 0,
    viewer: {
      state: meetup.viewerState,
      joinRefusal: isMember
        ? 'already_joined'
        : joinRefusal(meetup, await readEligibility(db, userById(viewer.id), now), now),
      blockedMemberIds: meetup.blockedMemberIds,
      seatAlert: meetup.seatAlert && isUpcoming(meetup, now),
      requestNote: meetup.requestNote ?? '',
      repeat: isMember && !isLive(meetup, now) ? await readRepeat(db, meetup, viewer, now) : null,
    },
  };
}

/** `readDetail(meetupId, viewer)`, which refuses a meetup that the viewer may not see. */
export function createDetailReader({ db, clock }) {
  const select = sharedQuery(db, { meetupId: 'uuid', viewerId: 'uuid' }, selectDetail);
  return async (meetupId, viewer) => {
    const [row] = await select({ meetupId, viewerId: viewer.id });
    const isBlocked = (hostId) => viewer.blockedEitherWayIds.includes(hostId);
    if (!(await isVisible(row, viewer.id, isBlocked))) throw refuse('meetup_unavailable');
    return toDetail(db, row, viewer, clock.now());
  };
}
