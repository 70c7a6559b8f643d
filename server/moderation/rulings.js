import { clampScore, MANNER_POINTS } from '../../rules/manner.js';
import { gravestReasonOf, SUSPENSION_MS } from '../../rules/moderation.js';
import { findUser, updateUser } from '../users/users.js';
import { lockRows } from '../db/transactions.js';
import { findMeetup } from '../meetupStore/visibility.js';
import { announceQueueChange, tellReporters } from '../reports/news.js';
import { fileReport } from '../reports/reports.js';
import { lockTarget, reportsOfSameThing } from '../reports/sameThing.js';
import { defineRefusals } from '../runtime/Refusal.js';
import { actionsOpenOn, findCase, readActions, readReports } from './cases.js';
import { applyAction, applyUndo } from './effects.js';
import { partsMatching } from './hiddenProfile.js';
import { isAboutOthers } from './queue.js';
import { isAccountOf, lockPhoneHash } from '../users/sanctions.js';

const refuseRuling = defineRefusals({
  not_found: [404, 'There is no such report.'],
  own_report: [403, 'Another moderator must rule on a report about you.'],
  action_unavailable: [409, 'This action is not open on this report.'],
});

/**
 * Locks and returns every account of the report's subject. A reported meetup's members are locked
 * in the same step, to keep the lock order, because showing it again counts their meetups.
 */
async function lockAccountsOf(db, { subjectId, targetId }) {
  const subject = await findUser(db, subjectId);
  if (subject.phoneHash) await lockPhoneHash(db, subject.phoneHash);
  const accounts = await db
    .selectFrom('users')
    .select('id')
    .where(isAccountOf([subject]))
    .execute();
  const accountIds = accounts.map(({ id }) => id);
  const meetup = await findMeetup(db, targetId);
  const users = await lockRows(db, 'users', [...accountIds, ...(meetup?.memberIds ?? [])]);
  return users.filter(({ id }) => accountIds.includes(id));
}

/**
 * `report` is the case's first. `subject` is the reported account, and `account` is the one that
 * the same person has now.
 */
async function lockCase({ db }, moderatorId, reportId) {
  const filed = await findCase(db, reportId);
  if (!filed) throw refuseRuling('not_found');
  const accounts = filed.subjectId ? await lockAccountsOf(db, filed) : [];
  if (accounts.some(({ id }) => id === moderatorId)) throw refuseRuling('own_report');
  await lockTarget(db, filed.targetId);
  return {
    report: await findCase(db, reportId),
    actions: (await readActions(db, [filed.id])).filter(({ undoneAt }) => !undoneAt),
    subject: accounts.find(({ id }) => id === filed.subjectId),
    account: accounts.find(({ status }) => status !== 'deleted'),
  };
}

/**
 * A thing costs its points once, however many cases about it are upheld. One of them remembers
 * what was taken, so that the last undo gives back just that.
 */
async function settlePoints(db, report, subject) {
  const cases = await reportsOfSameThing(db, report)
    .select(['id', 'status', 'pointsTaken'])
    .whereRef('id', '=', 'caseId')
    .execute();
  const fullScore = cases.reduce((sum, one) => sum + one.pointsTaken, subject.mannerScore);
  const upheld = cases.find(({ status }) => status === 'actioned');
  const points = upheld ? Math.min(MANNER_POINTS.upheldReport, fullScore) : 0;
  await updateUser(db, subject.id, { mannerScore: clampScore(fullScore - points) });
  for (const one of cases) {
    const pointsTaken = one === upheld ? points : 0;
    if (pointsTaken === one.pointsTaken) continue;
    await db.updateTable('reports').set({ pointsTaken }).where('id', '=', one.id).execute();
  }
}

async function setStatus(tx, { report, subject }, status, moderatorId) {
  await tx.db
    .updateTable('reports')
    .set({ status, decidedAt: status === 'open' ? null : new Date(tx.now) })
    .where('caseId', '=', report.id)
    .execute();
  if (subject) await settlePoints(tx.db, report, subject);
  if (status !== report.status) await tellReporters(tx, report.id, status, moderatorId);
  await announceQueueChange(tx, report);
}

/** For acting on something that nobody has reported. Resolves to the id of its case. */
export async function openCase(tx, moderatorId, input) {
  const { caseId } = await fileReport(tx, moderatorId, { ...input, asModerator: true });
  // It may be about an earlier account of the moderator's own.
  const allowed = await tx.db
    .selectFrom('reports')
    .select('id')
    .where('id', '=', caseId)
    .where(isAboutOthers(moderatorId))
    .executeTakeFirst();
  if (!allowed) throw refuseRuling('own_report');
  return caseId;
}

/** Repeating an action that stands changes nothing, unless it adds `clear` or `hideAll`. */
export async function takeAction(tx, moderatorId, reportId, { type, reason, ...options }) {
  const { db, now } = tx;
  const clear = type === 'suspend' && options.clear;
  const hidesPosts = type === 'ban' && options.hideAll;
  const locked = await lockCase(tx, moderatorId, reportId);
  const { report, actions, account } = locked;
  const standing = actions.find((action) => action.type === type);
  if (standing) {
    if (hidesPosts) {
      await db
        .updateTable('moderationActions')
        .set({ hidesPosts })
        .where('id', '=', standing.id)
        .execute();
    }
    const addsMore = hidesPosts || (clear && standing.until > now);
    if (addsMore) await applyAction(tx, locked, { ...standing, hidesPosts }, { clear });
    return;
  }
  if (!actionsOpenOn(report, actions).includes(type)) throw refuseRuling('action_unavailable');

  const shown = await readReports(db, [report.id]);
  const hidesProfile = type === 'hide' && account?.id === report.targetId;
  const snapshots = shown.map(({ snapshot }) => snapshot);
  const action = await db
    .insertInto('moderationActions')
    .values({
      reportId: report.id,
      userId: report.subjectId,
      moderatorId,
      type,
      reason: reason ?? gravestReasonOf(shown),
      hiddenParts: hidesProfile ? await partsMatching(db, account, snapshots) : [],
      hidesPosts,
      until: type === 'suspend' ? new Date(now + SUSPENSION_MS) : null,
      createdAt: new Date(now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await setStatus(tx, locked, type === 'dismiss' ? 'dismissed' : 'actioned', moderatorId);
  await applyAction(tx, locked, action, { clear });
}

/** Reopens the case. Its actions stay on record, and meetups that a ban cancelled stay so. */
export async function undoActions(tx, moderatorId, reportId) {
  const locked = await lockCase(tx, moderatorId, reportId);
  await tx.db
    .updateTable('moderationActions')
    .set({ undoneAt: new Date(tx.now), undoneBy: moderatorId })
    .where('reportId', '=', locked.report.id)
    .where('undoneAt', 'is', null)
    .execute();
  await setStatus(tx, locked, 'open', moderatorId);
  await applyUndo(tx, locked);
}
