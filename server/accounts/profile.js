import { isAdult } from '../../rules/age.js';
import { refuseAccess, requireAccess } from '../runtime/access.js';
import { forgetCodes, retireSignUpId } from '../auth/codes.js';
import { hashPhone, unsealPhone } from '../users/phoneSecrets.js';
import { takeEndedSignUps } from '../auth/sessions.js';
import { lockPhoneHash, sanctionedStanding } from '../users/sanctions.js';
import { inheritBars } from './inheritance.js';
import { announceProfileChange } from '../meetupStore/profileChanges.js';
import { refuseAccount } from '../users/refusals.js';
import { announceAccountChange, findUser, lockOwnAccount, updateUser } from '../users/users.js';

export async function editProfile(tx, userId, edit) {
  const user = await lockOwnAccount(tx, userId);
  const { nickname, bio, birthDate, gender, language } = { ...user, ...edit };
  if (nickname !== user.nickname || bio !== user.bio) requireAccess('active', user, tx.now);
  // Meetups admit people by age and gender, so neither can be changed to get in.
  if (birthDate !== user.birthDate) throw refuseAccount('birth_date_fixed');
  if (gender !== user.gender && user.gender !== 'none') throw refuseAccount('gender_fixed');
  const notificationSettings = { ...user.notificationSettings, ...edit.notificationSettings };
  const hiddenBio = bio === user.bio ? user.hiddenBio : null;
  await updateUser(tx.db, userId, {
    nickname,
    bio,
    hiddenBio,
    hiddenNickname: nickname === user.nickname ? user.hiddenNickname : null,
    gender,
    language,
    notificationSettings,
  });
  if (nickname !== user.nickname || bio !== user.bio || gender !== user.gender) {
    await announceProfileChange(tx, userId);
  }
  const values = { notificationSettings: edit.notificationSettings, language: edit.language };
  if (values.notificationSettings || values.language) {
    announceAccountChange(tx, [userId], { changed: 'settings', values });
  }
}

async function insertAccount(tx, userId, phone, { nickname, birthDate, gender, bio }) {
  const phoneHash = hashPhone(tx.secret, phone);
  await lockPhoneHash(tx.db, phoneHash);
  const standing = await sanctionedStanding(tx.db, { phoneHash }, tx.now);
  if (standing.status === 'banned') throw refuseAccess('banned');
  const createdAt = new Date(tx.now);
  const created = await tx.db
    .insertInto('users')
    .values({
      id: userId,
      phone,
      phoneHash,
      nickname,
      birthDate,
      gender,
      bio,
      ...standing,
      endedSessions: await takeEndedSignUps(tx.db, userId),
      createdAt,
      policyAcceptedAt: createdAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) {
    await retireSignUpId(tx, phone);
    await inheritBars(tx, userId, phoneHash);
  } else if (!(await findUser(tx.db, userId))) {
    // The number has an account under another id, which a new sign-in leads to.
    throw refuseAccess('signed_out');
  }
}

/** Makes the account that a first token stands for. Nothing is kept of someone under 18. */
export async function signUp(services, { sub, sealedPhone }, profile) {
  if (!sealedPhone) throw refuseAccess('signed_out');
  const phone = unsealPhone(services.secret, sealedPhone);
  if (!isAdult(profile.birthDate, services.clock.now())) {
    await forgetCodes(services, phone);
    throw refuseAccount('underage');
  }
  await services.inTransaction((tx) => insertAccount(tx, sub, phone, profile));
}
