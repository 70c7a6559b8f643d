import * as z from 'zod';
import { GENDERS } from '../../rules/limits.js';
import { LANGUAGES, NOTIFICATION_SETTINGS } from '../../rules/notifications.js';
import { id, latitude, longitude } from '../../rules/schemas/fields.js';
import { requireAccess } from '../runtime/access.js';
import { isReviewer } from '../users/reviewAccount.js';
import { groupedBy } from '../db/groupedBy.js';
import { isAnyOf } from '../db/queryBuilder.js';
import { batchLoader } from '../db/batchLoader.js';
import { SEOUL_SPOTS } from '../neighborhoods/seoulSpots.js';
import { timestamp } from '../http/schemas.js';
import { readEligibilities } from '../meetupStore/eligibility.js';
import { readSanctionsOfEach, sanctionSchema } from '../users/sanctions.js';
import { neighborhoodSchema } from '../neighborhoods/shapes.js';
import { personSchema, toPerson } from '../users/publicProfile.js';

const everySetting = (value) => Object.fromEntries(NOTIFICATION_SETTINGS.map((on) => [on, value]));

export const notificationSettingsSchema = z.strictObject(everySetting(z.boolean()));

export const meSchema = personSchema.extend({
  birthDate: z.iso.date(),
  age: z.int(),
  gender: z.enum(GENDERS),
  bio: z.string(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended']),
  suspendedUntil: timestamp.nullable(),
  sanctions: z.array(sanctionSchema),
  neighborhoods: z.array(neighborhoodSchema),
  notificationSettings: notificationSettingsSchema,
  language: z.enum(LANGUAGES).describe('Of the text messages that bring urgent news'),
  activeMeetupIds: z.array(id),
  pendingMeetupIds: z.array(id),
  barredMeetupIds: z.array(id),
  blockedIds: z.array(id).describe('Those whom the caller blocks'),
  reviewSpots: z
    .array(z.object({ name: z.string(), lat: latitude, lng: longitude }))
    .optional()
    .describe("For a store's reviewer only: places in Seoul to stand at"),
  policyAcceptedAt: timestamp.nullable(),
  createdAt: timestamp,
});

async function readAccounts(db, ids, now) {
  const [users, blocks] = await Promise.all([
    db.selectFrom('users').selectAll().where(isAnyOf('id', ids)).execute(),
    db.selectFrom('blocks').selectAll().where(isAnyOf('blockerId', ids)).execute(),
  ]);
  // A deleted account may have lost its birth date.
  const members = users.filter(({ status }) => status !== 'deleted');
  const [eligibilities, sanctions] = await Promise.all([
    readEligibilities(db, members, now),
    readSanctionsOfEach(db, members, now),
  ]);
  const blocksOf = groupedBy(blocks, ({ blockerId }) => blockerId);
  return ids.map((id) => {
    const user = users.find((one) => one.id === id);
    const at = members.indexOf(user);
    return { user, eligibility: eligibilities[at], sanctions: sanctions[at], blocks: blocksOf(id) };
  });
}

/** `readMe(userId)`. After a restart every phone asks at once, so they share the queries. */
export function createMeReader({ db, clock, settings }) {
  const readAccount = batchLoader((ids) => readAccounts(db, ids, clock.now()));
  return async (userId) => {
    const { user, eligibility, sanctions, blocks } = await readAccount(userId);
    requireAccess('member', user, clock.now());
    return {
      ...user,
      ...toPerson(user),
      ...eligibility,
      blockedIds: blocks.map(({ blockedId }) => blockedId).sort(),
      sanctions,
      reviewSpots: isReviewer(settings, user.phone) ? SEOUL_SPOTS : undefined,
      suspendedUntil: eligibility.status === 'suspended' ? user.suspendedUntil : null,
      notificationSettings: { ...everySetting(true), ...user.notificationSettings },
    };
  };
}
