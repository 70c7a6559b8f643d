import * as z from 'zod';
import { GENDERS } from '../../rules/limits.js';
import { LANGUAGES, NOTIFICATION_SETTINGS } from '../../rules/notifications.js';
import { id, latitude, longitude } from '../../rules/schemas/fields.js';
import { requireAccess } from '../auth/access.js';
import { isReviewer } from '../auth/reviewAccount.js';
import { SPOTS } from '../demo/samplePlaces.js';
import { timestamp } from '../http/schemas.js';
import { readEligibility } from '../meetups/eligibility.js';
import { readSanctions, sanctionSchema } from '../moderation/sanctions.js';
import { neighborhoodSchema } from '../neighborhoods/shapes.js';
import { personSchema, toPerson } from './publicProfile.js';
import { findUser } from './users.js';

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

export async function readMe({ db, clock, settings }, userId) {
  const now = clock.now();
  const user = await findUser(db, userId);
  requireAccess('member', user, now);
  const [eligibility, sanctions, blocks] = await Promise.all([
    readEligibility(db, user, now),
    readSanctions(db, user, now),
    db.selectFrom('blocks').select('blockedId').where('blockerId', '=', userId).execute(),
  ]);
  return {
    ...user,
    ...toPerson(user),
    ...eligibility,
    blockedIds: blocks.map(({ blockedId }) => blockedId).sort(),
    sanctions,
    reviewSpots: isReviewer(settings, user.phone) ? SPOTS : undefined,
    suspendedUntil: eligibility.status === 'suspended' ? user.suspendedUntil : null,
    notificationSettings: { ...everySetting(true), ...user.notificationSettings },
  };
}
