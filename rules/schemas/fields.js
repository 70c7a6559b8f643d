import * as z from 'zod';
import { cleanLine, cleanText, textFault } from '../text.js';

// An issue's message is a code, which the app words in the user's language.
const CODES = { too_small: 'too_small', too_big: 'too_large' };
z.config({
  customError: (issue) => (issue.input == null ? 'required' : (CODES[issue.code] ?? 'invalid')),
});

/** A zod check from a function that gives a fault's code, or null. A fault ends the checks. */
export const checkWith =
  (faultOf) =>
  ({ value, issues }) => {
    const fault = faultOf(value);
    if (fault) issues.push({ code: 'custom', message: fault, input: value });
  };

/** Typed text, cleaned, of `length` characters as a person counts them. */
export const text = (length) =>
  z
    .string()
    .overwrite(length.multiline ? cleanText : cleanLine)
    .check(checkWith((value) => textFault(value, length)))
    .describe(`${length.min} to ${length.max} characters, after NFC and trimming`);

export const wholeNumber = ({ min, max }) => z.int().min(min).max(max);

export const id = z.guid().toLowerCase();
/** Made up by the sender, so that a retry is known for one. */
export const clientId = z.string().regex(/^[!-~]{1,64}$/);
export const instant = z.iso.datetime({ offset: true });
export const dongCode = z.string().regex(/^\d{10}$/);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
