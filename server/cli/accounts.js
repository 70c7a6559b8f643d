import { pipeline } from 'node:stream/promises';
import { isAdult } from '../../rules/age.js';
import { parseBirthDate } from '../../rules/birthDate.js';
import { profileSchema } from '../../rules/schemas/profile.js';
import { deleteAccount } from '../deletion/deletion.js';
import { exportPersonalData } from '../exporting/personalData.js';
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

export const exportData = (phone) =>
  withAccount(phone, (user, { db }) =>
    pipeline(exportPersonalData(db, user.id, Date.now()), process.stdout, { end: false })
  );

export async function correctBirthDate(phone, typed) {
  const birthDate = parseBirthDate(typed, new Date().getFullYear());
  if (!profileSchema.shape.birthDate.safeParse(birthDate).success) {
    throw new OperatorError(`${typed} is not a date with the year first, such as 1995-03-02.`);
  }
  if (!isAdult(birthDate, Date.now())) {
    throw new OperatorError(
      `Someone born on ${birthDate} is under 18, and cannot have an account.`
    );
  }
  await withAccount(phone, async (user, { db }) => {
    await updateUser(db, user.id, { birthDate, birthDateMisses: 0 });
    console.log(
      `The birth date of ${user.nickname} is now ${birthDate}. It was ${user.birthDate}.`
    );
  });
}
