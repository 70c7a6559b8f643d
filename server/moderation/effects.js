import { announceProfileChange } from '../accounts/announcements.js';
import { announceAccountChange, updateUser } from '../accounts/users.js';
import { setMessageHidden } from '../chat/withholding.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { forgetDevices } from '../notifications/devices.js';
import { tellAuthor } from './hiddenContent.js';
import { hideProfile, restoreProfile } from './hiddenProfile.js';
import { setRequestsPaused } from './pausedRequests.js';
import { sanctionedStanding } from './sanctions.js';

/** Content stays hidden for as long as any case's hide stands. */
async function applyHides(work, report, account, { undone }) {
  const { lastHiddenAt } = await work.db
    .selectFrom('moderationActions as action')
    .innerJoin('reports', 'reports.id', 'action.reportId')
    .select(({ fn }) => fn.max('action.createdAt').as('lastHiddenAt'))
    .where('targetId', '=', report.targetId)
    .where('type', '=', 'hide')
    .where('undoneAt', 'is', null)
    .executeTakeFirstOrThrow();
  const hidden = lastHiddenAt !== null;
  if (report.targetType === 'meetup') {
    await setMeetupHidden(work, report.targetId, hidden, report.reason);
    return;
  }
  if (report.targetType === 'message') await setMessageHidden(work, report.targetId, hidden);
  else if (account?.id !== report.targetId) return;
  else if (undone) await restoreProfile(work, account, lastHiddenAt);
  else await hideProfile(work, account);
  if (account?.id === report.subjectId) await tellAuthor(work, report, account, hidden);
}

async function applySanctions(work, account) {
  const standing = await sanctionedStanding(work.db, account, work.now);
  await updateUser(work.db, account.id, standing);
  if (standing.status !== 'banned') {
    await setRequestsPaused(work, account.id, standing.status === 'suspended');
    return;
  }
  await withdrawEverywhere(work, account.id);
  await forgetDevices(work.db, account.id);
  work.afterCommit(() => work.realtime.endSessions(account.id, 'banned'));
}

/**
 * Brings content and standing in line with the record, after actions of `types` were taken or
 * undone. `account` is the subject's present account, locked, if they have one.
 */
export async function applyRecord(work, report, account, { types, undone }) {
  if (types.includes('hide')) await applyHides(work, report, account, { undone });
  if (!account || types.includes('dismiss')) return;
  if (types.includes('suspend') || types.includes('ban')) await applySanctions(work, account);
  announceAccountChange(work, [account.id], { changed: 'standing' });
  await announceProfileChange(work, account.id);
}
