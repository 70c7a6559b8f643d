import * as z from 'zod';
import { GENDERS, TEXT_LENGTH } from '../limits.js';
import { text } from './fields.js';

const editableFields = z.object({
  nickname: text(TEXT_LENGTH.nickname),
  gender: z.enum(GENDERS).optional(),
  bio: text(TEXT_LENGTH.bio).optional(),
});

export const profileSchema = editableFields.extend({
  birthDate: z.iso.date().refine((date) => date >= '1900'),
  adultConfirmed: z.literal(true, { error: 'adult_confirmation_required' }),
});

export const profileEditSchema = editableFields.partial();
