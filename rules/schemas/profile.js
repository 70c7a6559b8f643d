import * as z from 'zod';
import { GENDERS, TEXT_LENGTH } from '../limits.js';
import { nicknameFault } from '../nickname.js';
import { cleanText } from '../text.js';
import { checkWith, text } from './fields.js';

const nickname = z
  .string()
  .check(checkWith(nicknameFault))
  .overwrite(cleanText)
  .describe(text(TEXT_LENGTH.nickname).description);

const editableFields = z.object({
  nickname,
  gender: z.enum(GENDERS).optional(),
  bio: text(TEXT_LENGTH.bio).optional(),
});

export const profileSchema = editableFields.extend({
  birthDate: z.iso.date().refine((date) => date >= '1900'),
  adultConfirmed: z.literal(true, { error: 'adult_confirmation_required' }),
});

export const profileEditSchema = editableFields.partial();
