import { announceProfileChange } from '../meetupStore/profileChanges.js';
import { announceAccountChange, updateUser } from '../users/users.js';
import { setMessageHidden } from '../messageStore/withholding.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { forgetDevices } from '../notifications/devices.js';
import { tellAuthor } from './hiddenContent.js';
import { hideProfile, restoreProfile } from './hiddenProfile.js';
import { setRequestsPaused } from './pausedRequests.js';
import { sanctionedStanding } from '../users/sanctions.js';

/** Content stays hidden for as long as any case's hide stands. */
async function applyHides(tx, report, account, { undone }) {
  const { lastHiddenAt } = await tx.db
    .selectFrom('moderationActions as action')
    .innerJoin('reports', 'reports.id', 'action.reportId')
    .select(({ fn }) => fn.max('action.createdAt').as('lastHiddenAt'))
    .where('targetId', '=', report.targetId)
    .where('type', '=', 'hide')
    .where('undoneAt', 'is', null)
    .executeTakeFirstOrThrow();
  const hidden = lastHiddenAt !== null;
  if (report.targetType === 'meetup') {
    await setMeetupHidden(tx, report.targetId, hidden, report.reason);
    return;
  }
  if (report.targetType === 'message') await setMessageHidden(tx, report.targetId, hidden);
  else if (account?.id !== report.targetId) return;
  else if (undone) await restoreProfile(tx, account, lastHiddenAt);
  else await hideProfile(tx, account);
  if (account?.id === report.subjectId) await tellAuthor(tx, report, account, hidden);
}

async function applySanctions(tx, account) {
  const standing = await sanctionedStanding(tx.db, account, tx.now);
  await updateUser(tx.db, account.id, standing);
  if (standing.status !== 'banned') {
    await setRequestsPaused(tx, account.id, standing.status === 'suspended');
    return;
  }
  await withdrawEverywhere(tx, account.id);
  await forgetDevices(tx.db, account.id);
  tx.afterCommit(() => tx.realtime.endSessions(account.id, 'banned'));
}

/**
 * Brings content and standing in line with the record, after actions of `types` were taken or
 * undone. `account` is the subject's present account, locked, if they have one.
 */
export async function applyRecord(tx, report, account, { types, undone }) {
  if (types.includes('hide')) await applyHides(tx, report, account, { undone });
  if (!account || types.includes('dismiss')) return;
  if (types.includes('suspend') || types.includes('ban')) await applySanctions(tx, account);
  announceAccountChange(tx, [account.id], { changed: 'standing' });
  await announceProfileChange(tx, account.id);
}
