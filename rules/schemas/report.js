import * as z from 'zod';
import { REPORT_REASONS, REPORT_TARGETS, TEXT_LENGTH } from '../limits.js';
import { id, text } from './fields.js';

export const reportSchema = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  meetupId: id.optional().describe('For a user: the meetup, shared with them, where it happened'),
  reason: z.enum(REPORT_REASONS),
  note: text(TEXT_LENGTH.reportNote).optional(),
});
