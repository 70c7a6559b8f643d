import { venueOf } from '../../rules/distance.js';
import { conditionRefusal, limitRefusal } from '../../rules/joining.js';
import { venueRefusal } from '../../rules/neighborhood.js';
import { changesIn, startRefusal } from '../../rules/planning.js';
import { insertMeetup } from './changes.js';
import { neighborhoodColumns, timeColumns } from './derivedColumns.js';
import { readEligibility } from './eligibility.js';
import { lockActiveUser } from './locks.js';
import { enforce, refuse } from './refusals.js';
import { admitToChat } from './seats.js';
import { toMeetup } from './shapes.js';

const DEFAULTS = {
  description: '',
  placeAddress: '',
  minAge: null,
  maxAge: null,
  genderLimit: 'any',
  approvalRequired: false,
};

/** A double tap or a retry sends the very same fields again. */
async function findTwin(db, hostId, { activeMeetupIds }, input) {
  if (activeMeetupIds.length === 0) return undefined;
  const hosted = await db
    .selectFrom('meetups')
    .selectAll()
    .where('id', 'in', activeMeetupIds)
    .where('hostId', '=', hostId)
    .execute();
  return hosted.find((row) => Object.keys(changesIn(input, row)).length === 0);
}

/** `fields` have passed `newMeetupSchema`. */
export async function createMeetup(work, hostId, fields) {
  const input = { ...DEFAULTS, ...fields };
  const { db, now } = work;
  const host = await readEligibility(db, await lockActiveUser(work, hostId), now);
  const twin = await findTwin(db, hostId, host, input);
  if (twin) return toMeetup(twin, now);

  enforce(
    startRefusal(input.startAt, now) ??
      venueRefusal(host.neighborhoods, venueOf(input), now) ??
      limitRefusal(host)
  );
  if (conditionRefusal(input, host)) throw refuse('conditions_exclude_host');

  const meetup = await insertMeetup(work, {
    ...input,
    ...timeColumns(input, now),
    ...neighborhoodColumns(work, input, host.neighborhoods),
    hostId,
    memberIds: [hostId],
    createdAt: new Date(now),
  });
  await admitToChat(work, meetup.id, hostId, 'created');
  return meetup;
}
