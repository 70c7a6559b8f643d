import { areAgesInOrder } from '../../rules/age.js';
import { conditionRefusal } from '../../rules/joining.js';
import { changesIn, editRefusal } from '../../rules/planning.js';
import { tellOfFreedSeat } from '../alerts/seatAlerts.js';
import { postSystemLine } from '../chat/systemLines.js';
import { updateMeetup } from './changes.js';
import { neighborhoodColumns, timeColumns } from './derivedColumns.js';
import { ageAndGender, readNeighborhoods } from './eligibility.js';
import { lockHostedMeetup } from './locks.js';
import { tellOfPlanChange } from './news.js';
import { enforce, refuse } from './refusals.js';
import { lockRequesters, settleRequests } from './requests.js';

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
async function postNote(work, { id, hostId, note }) {
  const line = await postSystemLine(
    work,
    id,
    { event: 'note_changed' },
    { senderId: hostId, text: note }
  );
  await work.db
    .updateTable('meetups')
    .set({ noteMessageId: line.id })
    .where('id', '=', id)
    .execute();
}

/** `edit` has passed `meetupEditSchema`. */
export async function editMeetup(work, meetupId, hostId, edit) {
  if (edit.approvalRequired === false) await lockRequesters(work, meetupId, hostId);
  const meetup = await lockHostedMeetup(work, meetupId, hostId);
  const changes = changesIn(edit, meetup);
  const changed = (...fields) => fields.some((field) => field in changes);
  if (Object.keys(changes).length === 0) return meetup;

  const neighborhoods = await readNeighborhoods(work.db, hostId);
  enforce(editRefusal(meetup, changes, neighborhoods, work.now));
  const edited = { ...meetup, ...changes };
  if (changed('minAge', 'maxAge', 'genderLimit')) await requireConditionsFitMembers(work, edited);

  const saved = await updateMeetup(work, meetup, {
    ...changes,
    ...(changed('startAt', 'durationMin') && timeColumns(edited)),
    ...(changed('startAt') && { remindedFor: null }),
    ...(changed('placeLat', 'placeLng') && {
      ...neighborhoodColumns(work, edited, neighborhoods),
      // The old address would lead people to the old place.
      placeAddress: edit.placeAddress ?? '',
    }),
  });
  await tellOfPlanChange(work, meetup, saved);
  if (changed('note')) await postNote(work, saved);
  const settled = changes.approvalRequired === false ? await settleRequests(work, saved) : saved;
  await tellOfFreedSeat(work, meetup, settled);
  return settled;
}
