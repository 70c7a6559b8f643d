import * as z from 'zod';
import { id, instant } from '../../rules/schemas/fields.js';

/** A Date in code, ISO 8601 on the wire. */
export const timestamp = z.codec(instant, z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const idParams = z.object({ id });

export const listOf = (item) => z.object({ items: z.array(item), next: z.string().nullable() });

/** The reply of an action that has nothing to return. */
export const done = z.object({});

export const refusalSchema = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
