import * as z from 'zod';
import { ageOn, isAdult } from '../../../../rules/age.js';
import { profileSchema } from '../../../../rules/schemas/profile.js';
import { inSeoul } from '../../../../rules/seoulTime.js';
import { serverNow } from '../../../stores/clock';
import { parseBirthDate } from '../../../../rules/birthDate.js';

const isPastDate = (date) =>
  profileSchema.shape.birthDate.safeParse(date).success && ageOn(date, serverNow()) >= 0;

export const typedBirthDate = z
  .string()
  .trim()
  .min(1, 'required')
  .transform((typed) => parseBirthDate(typed, inSeoul(serverNow()).year()))
  .refine(isPastDate, { error: 'invalid_birth_date', abort: true })
  .refine((date) => isAdult(date, serverNow()), 'underage');

/** The server's profile schema, with the birth date as it is typed, and consent asked apart from age. */
export const signUpSchema = profileSchema.extend({
  birthDate: typedBirthDate,
  policyAccepted: z.literal(true),
});
