import { canJoin, repeatRefusal } from '../../rules/participation.js';
import { announceTouched } from '../meetupStore/changes.js';
import { enforce, refuse } from '../meetupStore/refusals.js';
import { toMeetup } from '../meetupStore/shapes.js';
import { findMeetup } from '../meetupStore/visibility.js';
import { isOpenToInvitation, notifyThoseWho } from './audience.js';

/** Invites to `meetup` those who were with its host in the past meetup `repeatOf`. */
export async function inviteFormerMembers(tx, meetup, repeatOf) {
  const { db, now } = tx;
  const { hostId } = meetup;
  const past = await findMeetup(db, repeatOf);
  // One answer for every outsider, so that it tells nothing of a block or a hidden meetup.
  if (!past?.memberIds.includes(hostId)) throw refuse('meetup_unavailable');
  enforce(repeatRefusal(toMeetup(past, now), now));
  await db.updateTable('meetups').set({ repeatOf }).where('id', '=', meetup.id).execute();
  announceTouched(tx, past);

  const members = await db
    .selectFrom('users')
    .select('id as userId')
    .where('id', 'in', past.memberIds)
    .where(isOpenToInvitation(tx, hostId))
    .execute();
  // A cancelled meetup's guests were told that it is off, and had kept that time free.
  const isStranded = ({ userId }) =>
    Boolean(past.cancelledAt) && past.endAt > now && userId !== past.hostId;
  for (const urgent of [true, false]) {
    const invited = members.filter((member) => isStranded(member) === urgent);
    await notifyThoseWho(tx, meetup, invited, canJoin, {
      kind: 'invited',
      actorId: hostId,
      urgent,
    });
  }
}
