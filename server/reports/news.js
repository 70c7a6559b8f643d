import { sql } from 'kysely';
import { GRAVE_REASONS } from '../../rules/moderation.js';
import { notify } from '../notifications/notify.js';
import { accountIdsOf } from '../users/sanctions.js';

/** Refreshes the queue of every moderator whom the case is not about, and returns their ids. */
export async function announceQueueChange(tx, { subjectId }) {
  const { rows } = await sql`select id from users
    where role = 'moderator' and id <> all(${accountIdsOf(subjectId)})`.execute(tx.db);
  const moderatorIds = rows.map(({ id }) => id);
  tx.afterCommit(() => tx.realtime.emitTo(moderatorIds, 'moderation:changed', {}));
  return moderatorIds;
}

/** A report is news when it is the first in its case to give that reason. */
export async function tellModerators(tx, report) {
  const { id, caseId, reason, reporterId } = report;
  const moderatorIds = await announceQueueChange(tx, report);
  const { rows } = await sql`select from reports
    where case_id = ${caseId} and reason = ${reason} and id <> ${id} limit 1`.execute(tx.db);
  if (rows.length > 0) return;
  const event = { kind: 'report_waiting', data: { caseId, reason }, causeId: reporterId };
  await notify(tx, moderatorIds, { ...event, urgent: GRAVE_REASONS.includes(reason) });
}

/** Reporters hear whether anything was done, and no more. Reopening the case takes that back. */
export async function tellReporters(tx, caseId, outcome, moderatorId) {
  const { rows } = await sql`select distinct reporter_id from reports
    where case_id = ${caseId}`.execute(tx.db);
  const reporterIds = rows.map(({ reporterId }) => reporterId);
  if (outcome === 'open') {
    await sql`delete from notifications where user_id = any(${reporterIds})
      and kind = 'report_decided' and data ->> 'caseId' = ${caseId}`.execute(tx.db);
    return;
  }
  const others = reporterIds.filter((id) => id !== moderatorId);
  await notify(tx, others, { kind: 'report_decided', data: { caseId, outcome } });
}
