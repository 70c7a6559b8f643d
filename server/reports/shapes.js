import * as z from 'zod';
import { REPORT_REASONS, REPORT_TARGETS } from '../../rules/limits.js';
import { id } from '../../rules/schemas/fields.js';
import { timestamp } from '../http/schemas.js';
import { personSchema } from '../users/publicProfile.js';

export const filedReportSchema = z.object({
  id,
  reporterId: id,
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timestamp,
});

/** A line of a chat as evidence: without its reactions, votes or read marks. */
export const lineSchema = z.object({
  id,
  kind: z.string(),
  sender: personSchema.nullable(),
  text: z.string(),
  plan: z
    .object({ startAt: z.string(), placeName: z.string() })
    .partial()
    .nullable()
    .describe('What was proposed'),
  photoUrl: z.string().nullable().describe('For moderators only. Needs the bearer token'),
  hidden: z.boolean(),
  takenBack: z.boolean(),
  sentAt: timestamp,
});
