import { randomUUID } from 'node:crypto';
import { EVIDENCE_LIMITS } from '../../rules/moderation.js';
import { lockOwnAccount } from '../users/users.js';
import { insertPhoto, readPhoto } from '../photos/photos.js';
import { defineRefusals } from '../runtime/Refusal.js';
import { gatherEvidence } from './evidence.js';
import { announceQueueChange, tellModerators } from './news.js';
import { lockTarget, reportsOfSameThing } from './sameThing.js';

const refuseReport = defineRefusals({
  report_target_unavailable: [404, 'There is nothing with this id that you can report.'],
  cannot_report_self: [400, 'You cannot report yourself or your own content.'],
});

const firstOpenCase = (reports) =>
  reports
    .select('id')
    .whereRef('id', '=', 'caseId')
    .where('status', '=', 'open')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();

/** Age is a fact about a person, so all reports of it share one case, whatever they point at. */
async function findOpenCase(db, values, { asModerator }) {
  const { reason, subjectId } = values;
  const urgent = db.selectFrom('reports').where((eb) => eb.and({ subjectId, isUrgent: true }));
  // A moderator opens a case to rule on that very thing.
  const isAboutAge = reason === 'underage' && subjectId && !asModerator;
  if (isAboutAge) await lockTarget(db, subjectId);
  return (
    (isAboutAge && (await firstOpenCase(urgent))) || firstOpenCase(reportsOfSameThing(db, values))
  );
}

/** Stores a report in the case `open`, or as the first of a new one. */
async function addToCase(db, values, open) {
  const id = randomUUID();
  const caseId = open?.id ?? id;
  const report = await db
    .insertInto('reports')
    .values({ ...values, id, caseId })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (values.reason === 'underage') {
    await db.updateTable('reports').set({ isUrgent: true }).where('id', '=', caseId).execute();
  }
  return report;
}

/** Words that are new make a new report, and so does another meetup that is named or was missed. */
function isRepeatOf(earlier, evidence, { meetupId, reason }) {
  const hasSameWords = Object.entries(evidence.snapshot).every(
    ([field, value]) => earlier.snapshot[field] === value
  );
  const isAboutMeetup = meetupId || reason === 'no-show';
  return hasSameWords && (!isAboutMeetup || earlier.meetupId === (evidence.meetupId ?? null));
}

/** The person may have written more since, so a repeat brings their latest lines along. */
async function renewEvidence(tx, earlier, { lineIds, meetupIds }) {
  const merged = (kept, fresh, limit) => [...new Set([...kept.slice(0, limit), ...fresh])];
  await tx.db
    .updateTable('reports')
    .set({
      lineIds: merged(earlier.lineIds, lineIds, EVIDENCE_LIMITS.lines),
      meetupIds: merged(earlier.meetupIds, meetupIds, EVIDENCE_LIMITS.meetups),
    })
    .where('id', '=', earlier.id)
    .execute();
  await announceQueueChange(tx, earlier);
}

/**
 * A repeat of a report that is still open returns that report. With `input.asModerator`, it opens a
 * case for the reporter to rule on, and alerts nobody.
 */
export async function fileReport(tx, reporterId, input) {
  const { db } = tx;
  const { targetType, targetId, reason, note = '' } = input;
  await lockOwnAccount(tx, reporterId);
  await lockTarget(db, targetId);
  const filed = { reporterId, targetType, targetId, reason, note, status: 'open' };
  const evidence = await gatherEvidence(tx, { ...input, reporterId });
  const alike = await db
    .selectFrom('reports')
    .selectAll()
    .where((eb) => eb.and(filed))
    .execute();
  const earlier = alike.find((one) => !evidence || isRepeatOf(one, evidence, input));
  if (earlier && evidence && targetType === 'user') await renewEvidence(tx, earlier, evidence);
  if (earlier) return earlier;
  if (!evidence) throw refuseReport('report_target_unavailable');
  if (evidence.subjectId === reporterId) throw refuseReport('cannot_report_self');

  const values = { ...filed, ...evidence, createdAt: new Date(tx.now) };
  const report = await addToCase(db, values, await findOpenCase(db, values, input));
  const { photoId } = evidence.snapshot;
  const jpeg = photoId && (await readPhoto(db, photoId));
  if (jpeg) await insertPhoto(db, { userId: report.subjectId, reportId: report.id, jpeg });
  await (input.asModerator ? announceQueueChange : tellModerators)(tx, report);
  return report;
}
