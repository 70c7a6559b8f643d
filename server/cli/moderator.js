import { phoneNumber } from '../../rules/schemas/signIn.js';
import { findByPhone, updateUser } from '../accounts/users.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { withEnvironment } from './environment.js';

async function setRole(typedPhone, role) {
  const { data: phone } = phoneNumber.safeParse(typedPhone);
  if (!phone) throw new OperatorError(`${typedPhone} is not a Korean mobile number.`);
  await withEnvironment(async ({ db }) => {
    const user = await findByPhone(db, phone);
    if (!user) throw new OperatorError('No account has this number. Sign up in the app first.');
    await updateUser(db, user.id, { role });
    console.log(`${user.nickname} is now a ${role}.`);
  });
}

export const grant = (phone) => setRole(phone, 'moderator');
export const revoke = (phone) => setRole(phone, 'member');
