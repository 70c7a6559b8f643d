import { clampScore, MANNER_POINTS } from '../../rules/manner.js';
import { SUSPENSION_MS } from '../../rules/moderation.js';
import { findUser, updateUser } from '../users/users.js';
import { lockRows } from '../db/transactions.js';
import { findMeetup } from '../meetupStore/visibility.js';
import { lockTarget, reportsOfSameThing } from '../reports/sameThing.js';
import { defineRefusals } from '../runtime/Refusal.js';
import { actionsOpenOn, findCase, readActions } from './cases.js';
import { applyRecord } from './effects.js';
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

async function setStatus({ db, now }, { report, subject }, status) {
  await db
    .updateTable('reports')
    .set({ status, decidedAt: status === 'open' ? null : new Date(now) })
    .where('caseId', '=', report.id)
    .execute();
  if (subject) await settlePoints(db, report, subject);
}

/** Repeating an action that stands changes nothing. */
export async function takeAction(tx, moderatorId, reportId, type) {
  const locked = await lockCase(tx, moderatorId, reportId);
  const { report, actions, account } = locked;
  if (actions.some((action) => action.type === type)) return;
  if (!actionsOpenOn(report, actions).includes(type)) throw refuseRuling('action_unavailable');
  await tx.db
    .insertInto('moderationActions')
    .values({
      reportId: report.id,
      userId: report.subjectId,
      moderatorId,
      type,
      until: type === 'suspend' ? new Date(tx.now + SUSPENSION_MS) : null,
      createdAt: new Date(tx.now),
    })
    .execute();
  await setStatus(tx, locked, type === 'dismiss' ? 'dismissed' : 'actioned');
  await applyRecord(tx, report, account, { types: [type], undone: false });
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
  await setStatus(tx, locked, 'open');
  const types = locked.actions.map(({ type }) => type);
  await applyRecord(tx, locked.report, locked.account, { types, undone: true });
}
