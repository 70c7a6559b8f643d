import { deleteAccount } from '../deletion/deletion.js';
import { findByPhone, updateUser } from '../users/users.js';
import { REVIEW_PHONE } from '../users/reviewAccount.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { createServices } from '../wiring/services.js';
import { readPhone, withEnvironment } from './environment.js';

async function withAccount(typedPhone, task) {
  const phone = readPhone(typedPhone);
  await withEnvironment(async (environment) => {
    const user = await findByPhone(environment.db, phone);
    if (!user) throw new OperatorError('No account has this number.');
    await task(user, environment);
  });
}

const setRole = (phone, role) =>
  withAccount(phone, async (user, { db }) => {
    if (user.phone === REVIEW_PHONE) throw new OperatorError('The review account stays a member.');
    await updateUser(db, user.id, { role });
    console.log(`${user.nickname} is now a ${role}.`);
  });

export const grant = (phone) => setRole(phone, 'moderator');
export const revoke = (phone) => setRole(phone, 'member');

/** A banned user holds no seat and no socket, so the running nodes need not hear of this. */
export const erase = (phone) =>
  withAccount(phone, async (user, { settings, db, log }) => {
    if (user.status !== 'banned') {
      throw new OperatorError('This account is not banned. Its user can delete it in the app.');
    }
    const alone = { ...settings, redisUrl: undefined };
    const { services } = await createServices({ settings: alone, db, log, clock: Date });
    await services.inTransaction((tx) => deleteAccount(tx, user.id));
    console.log('The account is deleted, and will be purged. The ban still holds.');
  });
