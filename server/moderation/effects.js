import { announceProfileChange } from '../meetupStore/profileChanges.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { setHostSuspended } from '../meetups/suspension.js';
import { forgetDevices } from '../notifications/devices.js';
import { sanctionedStanding } from '../users/sanctions.js';
import { announceAccountChange, updateUser } from '../users/users.js';
import { applyHides, tellAuthor, withdrawNotice } from './hiddenContent.js';
import { syncHiddenPosts } from './hiddenPosts.js';
import { hideProfile, PROFILE_PARTS, restoreProfile } from './hiddenProfile.js';

// These bring content and standing in line with the record. `report` is the case's first, and
// `account` is the subject's present account, locked, if they have one.

const keepsOut = ({ type }) => type === 'suspend' || type === 'ban';

// Seats come first, so anything that is left over is only a request, which nobody can approve.
const MAX_WITHDRAWAL_BATCHES = 10;

async function withdraw(tx, userId) {
  for (let batch = 0; batch < MAX_WITHDRAWAL_BATCHES; batch++) {
    if ((await withdrawEverywhere(tx, userId)) === 0) return;
  }
}

async function applySanctions(tx, account, { clear = false } = {}) {
  const standing = await sanctionedStanding(tx.db, account, tx.now);
  const isBanned = standing.status === 'banned';
  await updateUser(tx.db, account.id, standing);
  // First, so that the news of their leaving does not carry the nickname.
  if (isBanned) await hideProfile(tx, account, PROFILE_PARTS);
  if (isBanned || clear) await withdraw(tx, account.id);
  if (!isBanned) {
    await setHostSuspended(tx, account.id, standing.status === 'suspended');
    return;
  }
  await forgetDevices(tx.db, account.id);
  tx.afterCommit(() => tx.realtime.endSessions(account.id, 'banned'));
}

/** Call it while they still have their seats, so that it reaches those rooms. */
async function announceStanding(tx, account) {
  announceAccountChange(tx, [account.id], { changed: 'standing' });
  await announceProfileChange(tx, account.id);
}

async function hide(tx, report, account, { reason, hiddenParts }) {
  const isHidden =
    report.targetType === 'user'
      ? hiddenParts.length > 0 && (await hideProfile(tx, account, hiddenParts))
      : await applyHides(tx, report, reason);
  // A meetup's host is told along with its guests.
  if (isHidden && report.targetType !== 'meetup') await tellAuthor(tx, report, reason);
}

export async function applyAction(tx, { report, account }, action, { clear }) {
  if (account && action.type !== 'dismiss') await announceStanding(tx, account);
  if (action.type === 'hide') await hide(tx, report, account, action);
  if (account && keepsOut(action)) await applySanctions(tx, account, { clear });
  if (action.hidesPosts) await syncHiddenPosts(tx, action);
}

export async function applyUndo(tx, { report, account, actions }) {
  if (actions.some(({ type }) => type === 'hide')) {
    const isStillHidden = report.targetType !== 'user' && (await applyHides(tx, report));
    if (!isStillHidden) await withdrawNotice(tx, report);
  }
  if (account && report.status === 'actioned') {
    await announceStanding(tx, account);
    if (actions.some(keepsOut)) await applySanctions(tx, account);
    await restoreProfile(tx, account.id);
  }
  const ban = actions.find(({ hidesPosts }) => hidesPosts);
  if (ban) await syncHiddenPosts(tx, ban);
}
