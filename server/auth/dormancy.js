import { BIRTH_DATE_TRIES, DORMANT_AFTER_MS } from '../../rules/signIn.js';
import { HOUR_MS } from '../../rules/time.js';
import { deleteAccount } from '../deletion/deletion.js';
import { updateUser } from '../users/users.js';
import { lockRows } from '../db/transactions.js';
import { serverBusy } from '../runtime/busy.js';
import { refuseSignIn } from './refusals.js';
import { isReviewer } from '../users/reviewAccount.js';

// Carriers give unused numbers to new people. So for an account that nobody has used for a while,
// the code alone proves too little.

/** Nobody knows a sample's birth date, and a store's reviewers come months apart. */
export const isDormant = (settings, user, now) =>
  (user.status === 'active' || user.status === 'suspended') &&
  !user.isSample &&
  !isReviewer(settings, user.phone) &&
  now - (user.lastUsedAt ?? user.createdAt) >= DORMANT_AFTER_MS;

/** Writes at most once an hour for an account. */
export async function noteUse({ db, clock }, { id, lastUsedAt }) {
  const now = clock.now();
  if (lastUsedAt > now - HOUR_MS) return;
  await updateUser(db, id, { lastUsedAt: new Date(now), birthDateMisses: 0 });
}

/** Returns a refusal instead of throwing it, so that the miss is committed. */
async function weighAnswer(tx, userId, { birthDate, startAfresh }) {
  const { db, now } = tx;
  const [user] = await lockRows(db, 'users', [userId]);
  if (!isDormant(tx.settings, user, now)) return null;
  if (startAfresh && tx.clock.isInDoubt?.()) throw serverBusy();
  if (startAfresh) return deleteAccount(tx, userId);

  const missesLapseInMs = Number(user.birthDateMissedAt) + DORMANT_AFTER_MS - now;
  const misses = missesLapseInMs > 0 ? user.birthDateMisses : 0;
  const triesLeft = BIRTH_DATE_TRIES - misses;
  if (!birthDate) return refuseSignIn('birth_date_required', { triesLeft });
  if (triesLeft <= 0) return refuseSignIn('wrong_birth_date', { triesLeft: 0 });
  if (birthDate === user.birthDate) return null;
  await updateUser(db, userId, { birthDateMisses: misses + 1, birthDateMissedAt: new Date(now) });
  return refuseSignIn('wrong_birth_date', { triesLeft: triesLeft - 1 });
}

/** Passes for the right birth date, or once "This is not me" has deleted the account. */
export async function settleDormantAccount({ inTransaction }, userId, answer) {
  const refusal = await inTransaction((tx) => weighAnswer(tx, userId, answer));
  if (refusal) throw refusal;
}
