import { announceAccountChange, updateUser } from '../accounts/users.js';
import { setMessageHidden } from '../chat/moderation.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { forgetDevices } from '../notifications/devices.js';
import { readPhoto, setPhoto } from '../photos/photos.js';
import { tellAuthor } from './hiddenContent.js';
import { sanctionedStanding } from './sanctions.js';

/** Hiding a profile clears its bio and photo. An undo puts back what has not been replaced. */
async function setProfileHidden(work, report, account, hidden) {
  if (account?.id !== report.targetId) return;
  if (hidden || account.bio === '') {
    await updateUser(work.db, account.id, { bio: hidden ? '' : report.snapshot.bio });
  }
  if (hidden) await setPhoto(work, account.id);
  else if (!account.photoId) {
    await setPhoto(work, account.id, await readPhoto(work.db, 'reportId', report.id));
  }
}

/** Content stays hidden for as long as any report's hide stands. */
async function applyHides(work, report, account) {
  const hide = await work.db
    .selectFrom('moderationActions as action')
    .innerJoin('reports', 'reports.id', 'action.reportId')
    .select('action.id')
    .where('targetId', '=', report.targetId)
    .where('type', '=', 'hide')
    .where('undoneAt', 'is', null)
    .executeTakeFirst();
  const hidden = hide !== undefined;
  if (report.targetType === 'meetup') {
    await setMeetupHidden(work, report.targetId, hidden, report.reason);
    return;
  }
  if (report.targetType === 'message') await setMessageHidden(work, report.targetId, hidden);
  else await setProfileHidden(work, report, account, hidden);
  if (account?.id === report.subjectId) await tellAuthor(work, report, account, hidden);
}

async function applySanctions(work, account) {
  const standing = await sanctionedStanding(work.db, account, work.now);
  await updateUser(work.db, account.id, standing);
  if (standing.status !== 'banned') return;
  await withdrawEverywhere(work, account.id);
  await forgetDevices(work.db, account.id);
  work.afterCommit(() => work.realtime.endSessions(account.id, 'banned'));
}

/**
 * Brings content and standing in line with the record, after actions of `types` were taken or
 * undone. `account` is the subject's present account, locked, if they have one.
 */
export async function applyRecord(work, report, account, types) {
  if (types.includes('hide')) await applyHides(work, report, account);
  if (!account || types.includes('dismiss')) return;
  if (types.includes('suspend') || types.includes('ban')) await applySanctions(work, account);
  announceAccountChange(work, account.id);
}
