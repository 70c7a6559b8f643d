const DEVICES_PER_USER = 10;

/** A token follows whoever last signed in on its device. The oldest of a user's tokens go. */
export async function registerDevice({ db, now }, userId, { token, platform }) {
  const owner = { userId, platform, registeredAt: new Date(now) };
  await db
    .insertInto('deviceTokens')
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
  const surplus = db
    .selectFrom('deviceTokens')
    .select('token')
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .offset(DEVICES_PER_USER);
  await db.deleteFrom('deviceTokens').where('token', 'in', surplus).execute();
}

/** With no `token`, forgets them all. */
export const forgetDevices = (db, userId, token) =>
  db
    .deleteFrom('deviceTokens')
    .where((eb) => eb.and({ userId, ...(token && { token }) }))
    .execute();
