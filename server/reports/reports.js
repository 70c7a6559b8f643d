import { randomUUID } from 'node:crypto';
import { lockOwnAccount } from '../users/users.js';
import { insertPhoto, readPhoto } from '../photos/photos.js';
import { defineRefusals } from '../runtime/Refusal.js';
import { gatherEvidence } from './evidence.js';
import { lockTarget, reportsOfSameThing } from './sameThing.js';

const refuseReport = defineRefusals({
  report_target_unavailable: [404, 'There is nothing with this id that you can report.'],
  cannot_report_self: [400, 'You cannot report yourself or your own content.'],
});

/** Stores a report in the open case about the same thing, or as the first of a new case. */
async function addToCase(db, values) {
  const id = randomUUID();
  const open = await reportsOfSameThing(db, values)
    .select('caseId')
    .where('status', '=', 'open')
    .limit(1)
    .executeTakeFirst();
  const caseId = open?.caseId ?? id;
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

/** A repeat of a report that is still open returns that report. */
export async function fileReport(tx, reporterId, input) {
  const { db } = tx;
  const { targetType, targetId, reason, note = '' } = input;
  await lockOwnAccount(tx, reporterId);
  await lockTarget(db, targetId);
  const filed = { reporterId, targetType, targetId, reason, note, status: 'open' };
  const evidence = await gatherEvidence(tx, { ...input, reporterId });
  const candidates = evidence
    ? reportsOfSameThing(db, { ...filed, ...evidence })
    : db.selectFrom('reports');
  const earlier = await candidates
    .selectAll()
    .where((eb) => eb.and(filed))
    .executeTakeFirst();
  if (earlier) return earlier;
  if (!evidence) throw refuseReport('report_target_unavailable');
  if (evidence.subjectId === reporterId) throw refuseReport('cannot_report_self');

  const report = await addToCase(db, { ...filed, ...evidence, createdAt: new Date(tx.now) });
  const { photoId } = evidence.snapshot;
  const jpeg = photoId && (await readPhoto(db, photoId));
  if (jpeg) await insertPhoto(db, { userId: report.subjectId, reportId: report.id, jpeg });
  return report;
}
