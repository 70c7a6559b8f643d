import * as z from 'zod';
import { CODE_LENGTH } from '../limits.js';

// Full-width digits, any dash, and the invisible marks that a number copied from contacts carries.
const withoutSeparators = (typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}.()−]/gu, '');

// Far more than any way of writing a number. It comes first, since normalize() can be slow.
const typedDigits = (error) => z.string().max(100, { error, abort: true });

const KOREAN_MOBILE = /^(?:\+82|0082|82)?0?(10\d{8}|1[16-9]\d{7,8})$/;

/** A Korean mobile number, however it is written, as `+821012345678`. */
export const phoneNumber = typedDigits('invalid_phone')
  .overwrite((typed) => withoutSeparators(typed).replace(KOREAN_MOBILE, '+82$1'))
  .min(1, { error: 'required', abort: true })
  .regex(KOREAN_MOBILE, 'invalid_phone')
  .describe('A Korean mobile number, with or without +82 and separators');

export const codeRequestSchema = z.object({ phone: phoneNumber });

export const sessionRequestSchema = codeRequestSchema.extend({
  code: typedDigits('invalid_code')
    .overwrite(withoutSeparators)
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalid_code'),
});
