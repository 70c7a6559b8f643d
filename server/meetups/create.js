import { venueOf } from '../../rules/distance.js';
import { conditionRefusal, limitRefusal } from '../../rules/joining.js';
import { venueRefusal } from '../../rules/neighborhood.js';
import { changesIn, startRefusal } from '../../rules/planning.js';
import { inviteFormerMembers } from '../alerts/invitations.js';
import { queueAnnouncement } from '../alerts/nearbyAlerts.js';
import { insertMeetup } from '../meetupStore/changes.js';
import { firstReminderColumns, neighborhoodColumns, timeColumns } from './derivedColumns.js';
import { editMeetup } from './edit.js';
import { readEligibility } from '../meetupStore/eligibility.js';
import { lockActiveUser } from '../meetupStore/locks.js';
import { enforce, refuse } from '../meetupStore/refusals.js';
import { admitToChat } from './seats.js';
import { toMeetup } from '../meetupStore/shapes.js';

const DEFAULTS = {
  description: '',
  placeAddress: '',
  minAge: null,
  maxAge: null,
  genderLimit: 'any',
  approvalRequired: false,
};

const differs = (input, meetup) => Object.keys(changesIn(input, meetup)).length > 0;

/** Without a `clientId`, a double tap or a retry is known by its very same fields. */
async function findEarlierTry(db, host, input, clientId) {
  const hosted = db.selectFrom('meetups').selectAll().where('hostId', '=', host.id);
  if (clientId) return hosted.where('clientId', '=', clientId).executeTakeFirst();
  if (host.activeMeetupIds.length === 0) return undefined;
  const rows = await hosted.where('id', 'in', host.activeMeetupIds).execute();
  return rows.find((row) => !differs(input, row));
}

/** `fields` have passed `newMeetupSchema`. */
export async function createMeetup(tx, hostId, { clientId, repeatOf, ...fields }) {
  const input = { ...DEFAULTS, ...fields };
  const { db, now } = tx;
  const host = await readEligibility(db, await lockActiveUser(tx, hostId), now);
  const earlier = await findEarlierTry(db, host, input, clientId);
  if (earlier) return toMeetup(earlier, now);

  enforce(
    startRefusal(input.startAt, now) ??
      venueRefusal(host.neighborhoods, venueOf(input), now) ??
      limitRefusal(host)
  );
  if (conditionRefusal(input, host)) throw refuse('conditions_exclude_host');

  const meetup = await insertMeetup(tx, {
    ...input,
    ...timeColumns(input),
    ...firstReminderColumns(input, now),
    ...neighborhoodColumns(tx, input, host.neighborhoods),
    hostId,
    clientId,
    memberIds: [hostId],
    createdAt: new Date(now),
  });
  await admitToChat(tx, meetup.id, hostId, 'created');
  if (repeatOf) await inviteFormerMembers(tx, meetup, repeatOf);
  await queueAnnouncement(tx, meetup);
  return meetup;
}

/** A host who never got the answer may have typed more before saving again. */
export async function createOrCatchUp({ inTransaction }, hostId, body) {
  const meetup = await inTransaction((tx) => createMeetup(tx, hostId, body));
  const { clientId, repeatOf, ...input } = { ...DEFAULTS, ...body };
  if (!differs(input, meetup)) return meetup;
  // Apart, since an edit may lock other users, and so must not start with the host's lock.
  return inTransaction((tx) => editMeetup(tx, meetup.id, hostId, input));
}
