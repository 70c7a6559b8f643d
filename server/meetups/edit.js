import { areAgesInOrder } from '../../rules/age.js';
import { conditionRefusal } from '../../rules/joining.js';
import { changesIn, editRefusal } from '../../rules/planning.js';
import { queueAnnouncement } from '../alerts/nearbyAlerts.js';
import { tellSeatWaiters } from '../alerts/seatAlerts.js';
import { postSystemLine } from '../messageStore/systemLines.js';
import { updateMeetup } from '../meetupStore/changes.js';
import { neighborhoodColumns, timeColumns } from './derivedColumns.js';
import { ageAndGender, readNeighborhoods } from '../meetupStore/eligibility.js';
import { lockHostedMeetup } from '../meetupStore/locks.js';
import { tellOfPlanChange } from './news.js';
import { enforce, refuse } from '../meetupStore/refusals.js';
import { closeExcludedRequests, lockRequesters, settleRequests } from './requests.js';

const CONDITIONS = ['minAge', 'maxAge', 'genderLimit'];
const POINT = ['placeLat', 'placeLng'];

async function requireConditionsFitMembers({ db, now }, edited) {
  if (!areAgesInOrder(edited)) throw refuse('ages_reversed');
  const members = await db
    .selectFrom('users')
    .select(['id', 'birthDate', 'gender'])
    .where('id', 'in', edited.memberIds)
    .execute();
  const excluded = members.filter((member) => conditionRefusal(edited, ageAndGender(member, now)));
  if (excluded.some(({ id }) => id === edited.hostId)) throw refuse('conditions_exclude_host');
  if (excluded.length > 0) throw refuse('conditions_exclude_member');
}

/** The note is a line in the chat too, which is how it can be reported and hidden. */
const postNote = (tx, { id, hostId, note }) =>
  postSystemLine(tx, id, { event: 'note_changed' }, { senderId: hostId, text: note });

/** `edit` has passed `meetupEditSchema`. */
export async function editMeetup(tx, meetupId, hostId, edit) {
  if (edit.approvalRequired === false) await lockRequesters(tx, meetupId, hostId);
  const meetup = await lockHostedMeetup(tx, meetupId, hostId);
  const changes = changesIn(edit, meetup);
  const changed = (...fields) => fields.some((field) => field in changes);
  if (Object.keys(changes).length === 0) return meetup;

  const neighborhoods = await readNeighborhoods(tx.db, hostId);
  enforce(editRefusal(meetup, changes, neighborhoods, tx.now));
  const edited = { ...meetup, ...changes };
  if (changed(...CONDITIONS)) await requireConditionsFitMembers(tx, edited);

  const saved = await updateMeetup(tx, meetup, {
    ...changes,
    ...(changed('startAt', 'durationMin') && timeColumns(edited)),
    ...(changed('startAt') && { remindedFor: null }),
    ...(changed(...POINT) && {
      ...neighborhoodColumns(tx, edited, neighborhoods),
      // The old address would lead people to the old place.
      placeAddress: edit.placeAddress ?? '',
    }),
  });
  if (changed(...CONDITIONS, ...POINT)) await closeExcludedRequests(tx, saved);
  await tellOfPlanChange(tx, meetup, saved);
  if (changed('note')) await postNote(tx, saved);
  if (changed(...POINT)) await queueAnnouncement(tx, saved, meetup);
  const settled = changes.approvalRequired === false ? await settleRequests(tx, saved) : saved;
  await tellSeatWaiters(tx, meetup, settled);
  return settled;
}
