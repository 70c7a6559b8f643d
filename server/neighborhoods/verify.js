import {
  MAX_ACCURACY_M,
  MAX_NEIGHBORHOODS,
  NEIGHBORHOOD_LIFETIME_MS,
  NEW_NEIGHBORHOODS_PER_DAY,
} from '../../rules/limits.js';
import { isSamePart } from '../../rules/neighborhood.js';
import { DAY_MS } from '../../rules/time.js';
import { announceAccountChange, lockOwnAccount, updateUser } from '../users/users.js';
import { requireDong, requirePart } from '../boundaries/requireDong.js';
import { defineRefusals } from '../runtime/Refusal.js';

const refuse = defineRefusals({
  accuracy_too_low: [422, `The position must be accurate to ${MAX_ACCURACY_M} m or better.`],
  neighborhood_limit: [409, 'Two neighborhoods are verified. Name the one to replace.'],
  neighborhood_daily_limit: [429, 'Too many new neighborhoods were verified today.'],
});

const dropNeighborhood = (db, userId, code) =>
  db.deleteFrom('neighborhoods').where('userId', '=', userId).where('code', '=', code).execute();

/** The server never sees the fix, so it cannot prove presence. It can make roaming slow. */
async function countNewDong({ db, now, settings }, user) {
  const times = user.newNeighborhoodTimes.filter((time) => time > now - DAY_MS);
  if (times.length >= NEW_NEIGHBORHOODS_PER_DAY * settings.rateLimitScale) {
    const retryAfterS = Math.ceil((times[0] + DAY_MS - now) / 1000);
    throw refuse('neighborhood_daily_limit', { retryAfterS });
  }
  await updateUser(db, user.id, { newNeighborhoodTimes: JSON.stringify([...times, now]) });
}

/** Adds a dong to the user's neighborhoods, in place of `replace` if given, or renews or moves it. */
export async function verifyNeighborhood(tx, userId, { code, part, accuracyM, replace }) {
  const { db, now, boundaryIndex } = tx;
  if (accuracyM > MAX_ACCURACY_M) throw refuse('accuracy_too_low');
  const dong = requireDong(boundaryIndex, code, { allowRetired: false });
  const center = part ? requirePart(boundaryIndex, code, part) : dong;

  const user = await lockOwnAccount(tx, userId);
  const held = await db
    .selectFrom('neighborhoods')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const renewed = held.find((one) => one.code === code);
  if (!renewed) {
    const kept = held.filter((one) => one.code !== replace);
    if (kept.length >= MAX_NEIGHBORHOODS) throw refuse('neighborhood_limit');
    await countNewDong(tx, user);
    if (replace) await dropNeighborhood(db, userId, replace);
  } else if (!isSamePart(renewed, center)) {
    await countNewDong(tx, user);
  }

  const verified = {
    name: dong.name,
    district: dong.district,
    centerLat: center.centerLat,
    centerLng: center.centerLng,
    verifiedAt: new Date(now),
    expiresAt: new Date(now + NEIGHBORHOOD_LIFETIME_MS),
  };
  announceAccountChange(tx, [userId], { changed: 'neighborhoods' });
  return db
    .insertInto('neighborhoods')
    .values({ userId, code, ...verified })
    .onConflict((conflict) => conflict.columns(['userId', 'code']).doUpdateSet(verified))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeNeighborhood(tx, userId, code) {
  await dropNeighborhood(tx.db, userId, code);
  announceAccountChange(tx, [userId], { changed: 'neighborhoods' });
}
