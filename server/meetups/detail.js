import { sql } from 'kysely';
import { venueOf } from '../../rules/distance.js';
import { joinRefusal } from '../../rules/joining.js';
import { isLive, isUpcoming } from '../../rules/meetupStatus.js';
import { isExpired, neighborhoodCovering } from '../../rules/neighborhood.js';
import { PERSON_COLUMNS, toPerson } from '../accounts/publicProfile.js';
import { readEligibility, readNeighborhoods } from './eligibility.js';
import { refuse } from './refusals.js';
import { toMeetup } from './shapes.js';
import { isVisible } from './visibility.js';

export async function readVisibleMeetup(db, meetupId, viewer) {
  const row = await db
    .selectFrom('meetups')
    .selectAll()
    .select([
      sql`(select state from participations
           where meetup_id = meetups.id and user_id = ${viewer.id})`.as('viewerState'),
      sql`(select request_note from participations
           where meetup_id = meetups.id and user_id = ${viewer.id})`.as('requestNote'),
      sql`exists(select from seat_alerts
           where meetup_id = meetups.id and user_id = ${viewer.id})`.as('seatAlert'),
      sql`(select count(*) from participations
           where meetup_id = meetups.id and state = 'pending')`.as('pendingCount'),
      sql`array(select blocked_id from blocks
           where blocker_id = ${viewer.id} and blocked_id = any(member_ids))`.as(
        'blockedMemberIds'
      ),
    ])
    .where('id', '=', meetupId)
    .executeTakeFirst();
  const isBlocked = (hostId) => viewer.blockedEitherWayIds.includes(hostId);
  if (!(await isVisible(row, viewer.id, isBlocked))) throw refuse('meetup_unavailable');
  return row;
}

/** The one that the meetup is in, or else the one on the host's profile. Never an expired one. */
const neighborhoodToName = (neighborhoods, meetup, now) =>
  neighborhoodCovering(neighborhoods, venueOf(meetup), now) ??
  neighborhoods
    .filter((one) => !isExpired(one, now))
    .sort((a, b) => b.verifiedAt - a.verifiedAt)[0];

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

export async function readMeetupDetail(db, meetupId, viewer, now) {
  const meetup = toMeetup(await readVisibleMeetup(db, meetupId, viewer), now);
  const [users, hostNeighborhoods] = await Promise.all([
    db
      .selectFrom('users')
      .select([...PERSON_COLUMNS, 'birthDate', 'gender', 'suspendedUntil'])
      .where('id', 'in', [meetup.hostId, viewer.id, ...meetup.memberIds])
      .execute(),
    readNeighborhoods(db, meetup.hostId),
  ]);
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
