import { sql } from 'kysely';
import { venueOf } from '../../rules/distance.js';
import { joinRefusal } from '../../rules/joining.js';
import { isLive, isUpcoming } from '../../rules/meetupStatus.js';
import { isExpired, neighborhoodCovering } from '../../rules/neighborhood.js';
import { maySeeGuestPhotos } from '../../rules/participation.js';
import { toMs } from '../../rules/time.js';
import { PERSON_COLUMNS, toPerson } from '../users/publicProfile.js';
import { trackRecordOf } from '../users/trackRecord.js';
import { sharedQuery } from '../db/batchLoader.js';
import { readEligibility } from '../meetupStore/eligibility.js';
import { refuse } from '../meetupStore/refusals.js';
import { toMeetup } from '../meetupStore/shapes.js';
import { isVisible } from '../meetupStore/visibility.js';
import { planWordsFor } from '../messageStore/copiedWords.js';
import { toMessage } from '../messageStore/shapes.js';
import { readFormerMembers } from './departureLog.js';
import { guestPhotoUrl } from './guestPhotos.js';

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

const selectDetail = ({ meetupId, viewerId, now }) => sql`
  select meetups.*, own.state as viewer_state, own.request_note,
    own.updated_at = cancelled_at as ended_by_cancellation,
    exists(select from seat_alerts where meetup_id = meetups.id and user_id = ${viewerId}) as seat_alert,
    (select count(*) from participations where meetup_id = meetups.id and state = 'pending')
      as pending_count,
    array(select blocked_id from blocks where blocker_id = ${viewerId} and blocked_id = any(member_ids))
      as blocked_member_ids,
    array(select blocker_id from blocks where blocked_id = ${viewerId} and blocker_id = any(member_ids))
      as blocker_ids,
    array(select distinct user_id from removal_requests
      where meetup_id = meetups.id and ${viewerId} in (host_id, asker_id)) as removal_requested_ids,
    (select json_agg(person) from (
      select ${sql.join(USER_COLUMNS)} from users
      where id = any(member_ids || array[host_id, ${viewerId}])) person) as users,
    (select coalesce(json_agg(held order by code), '[]') from (
      select ${sql.join(NEIGHBORHOOD_COLUMNS)} from neighborhoods where user_id = host_id) held)
      as host_neighborhoods,
    (select ${trackRecordOf(now)} from users where users.id = host_id) as host_track_record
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
    .where('requestsPaused', '=', false)
    .where('startAt', '>', new Date(now))
    .orderBy('startAt')
    .execute();
  return repeats.find(({ hostId }) => !viewer.blockedEitherWayIds.includes(hostId)) ?? null;
}

/** It is kept only in the chat's line, where it can be reported and hidden. */
async function readCancelReason(db, meetupId) {
  const { rows } = await sql`select * from messages
    where meetup_id = ${meetupId} and kind = 'system' and data ->> 'event' = 'cancelled'
    order by seq desc limit 1`.execute(db);
  return rows.length > 0 ? toMessage(rows[0]).text : '';
}

/** Members see each other, and what the host wrote for them. */
async function asMember({ db, now }, meetup, viewer, userById) {
  const { hostId, blockedMemberIds, removalRequestedIds } = meetup;
  const blockedGuestIds = blockedMemberIds.filter((id) => id !== hostId);
  return {
    ...planWordsFor(meetup, blockedMemberIds.includes(hostId)),
    participants: meetup.memberIds.map((id) => toPerson(userById(id))),
    viewer: {
      joinRefusal: 'already_joined',
      blockedMemberIds,
      askedForRemoval:
        blockedGuestIds.length > 0 &&
        blockedGuestIds.every((id) => removalRequestedIds.includes(id)),
      formerMembers: [],
      repeat: isLive(meetup, now) ? null : await readRepeat(db, meetup, viewer, now),
    },
  };
}

/** A guest list beside a time and a pin says where someone will be, so outsiders get no names. */
async function asOutsider({ db, now, secret }, meetup, viewer, userById) {
  const me = await readEligibility(db, userById(viewer.id), now);
  const seesPhotos = maySeeGuestPhotos(meetup, me, now);
  function toSeat(user) {
    const person = toPerson(user);
    if (user.id === meetup.hostId) return person;
    const isShown = seesPhotos && person.photoUrl && !meetup.blockerIds.includes(user.id);
    return { photoUrl: isShown ? guestPhotoUrl(secret, meetup.id, user.photoId) : null };
  }
  return {
    note: '',
    participants: meetup.memberIds.map(userById).map(toSeat),
    viewer: {
      joinRefusal: joinRefusal(meetup, me, now),
      blockedMemberIds: [],
      askedForRemoval: false,
      formerMembers: meetup.viewerState ? await readFormerMembers(db, meetup.id, me.id, now) : [],
      repeat: null,
    },
  };
}

async function toDetail(context, { users, hostNeighborhoods, ...row }, viewer) {
  const { db, now } = context;
  const meetup = toMeetup(row, now);
  const userById = (id) => users.find((user) => user.id === id);
  const host = toPerson(userById(meetup.hostId));
  const hostNeighborhood = neighborhoodToName(hostNeighborhoods, meetup, now);
  const isHost = meetup.hostId === viewer.id;
  const isMember = meetup.memberIds.includes(viewer.id);
  const view = await (isMember ? asMember : asOutsider)(context, meetup, viewer, userById);
  const seesReason =
    meetup.cancelledAt &&
    (isMember || meetup.endedByCancellation || meetup.seatAlert) &&
    !meetup.blockedMemberIds.includes(meetup.hostId);

  return {
    ...meetup,
    ...view,
    host: {
      ...host,
      ...meetup.hostTrackRecord,
      neighborhoodName: host.deleted ? null : (hostNeighborhood?.name ?? null),
    },
    cancelReason: seesReason ? await readCancelReason(db, meetup.id) : '',
    pendingCount: isHost ? meetup.pendingCount : 0,
    removalRequestedIds: isHost ? meetup.removalRequestedIds : [],
    viewer: {
      ...view.viewer,
      state: meetup.viewerState,
      seatAlert: meetup.seatAlert && isUpcoming(meetup, now),
      requestNote: meetup.requestNote ?? '',
    },
  };
}

/** `readDetail(meetupId, viewer)`, which refuses a meetup that the viewer may not see. */
export function createDetailReader({ db, clock, secret }) {
  const select = sharedQuery(
    db,
    { meetupId: 'uuid', viewerId: 'uuid', now: 'timestamptz' },
    selectDetail
  );
  return async (meetupId, viewer) => {
    const now = clock.now();
    const [row] = await select({ meetupId, viewerId: viewer.id, now: new Date(now) });
    const isBlocked = (hostId) => viewer.blockedEitherWayIds.includes(hostId);
    if (!(await isVisible(row, viewer.id, isBlocked))) throw refuse('meetup_unavailable');
    return toDetail({ db, secret, now }, row, viewer);
  };
}
