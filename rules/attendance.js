import { clampScore, MANNER_POINTS } from './manner.js';
import { chatClosesAt, statusOf } from './meetupStatus.js';

/** Members can say who came from the end until the chat closes. */
export const isAttendanceOpen = (meetup, now) =>
  statusOf(meetup, now) === 'ended' && now < chatClosesAt(meetup);

function verdictOf(sayCame, sayAbsent) {
  if (sayCame > sayAbsent) return 'came';
  return sayAbsent >= 2 && sayCame === 0 ? 'absent' : 'unknown';
}

/**
 * What a meetup's `answers`, each `{ userId, absentIds }`, mean for one member.
 *
 * The member has `id`, `mannerScore`, `blockedEitherWayIds`, `raiserIds` (those whose word has
 * raised the score before) and `raisedToday`. The result has `attendance`, the new `mannerScore`,
 * and `newRaiserIds`, whose word can never raise it again.
 */
export function settleMember(member, answers) {
  const { id, blockedEitherWayIds, raiserIds, raisedToday } = member;
  const heard = answers.filter(
    ({ userId }) => userId !== id && !blockedEitherWayIds.includes(userId)
  );
  const witnessIds = heard
    .filter(({ absentIds }) => !absentIds.includes(id))
    .map(({ userId }) => userId);
  const attendance = verdictOf(witnessIds.length, heard.length - witnessIds.length);
  const freshIds = witnessIds.filter((witnessId) => !raiserIds.includes(witnessId)).sort();
  const points = {
    came: freshIds.length > 0 && !raisedToday ? MANNER_POINTS.came : 0,
    absent: -MANNER_POINTS.absent,
    unknown: 0,
  };
  const mannerScore = clampScore(member.mannerScore + points[attendance]);
  const hasRisen = mannerScore > member.mannerScore;
  return { attendance, mannerScore, newRaiserIds: hasRisen ? freshIds : [] };
}
