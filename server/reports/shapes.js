import * as z from 'zod';
import { REPORT_REASONS, REPORT_TARGETS } from '../../rules/limits.js';
import { id } from '../../rules/schemas/fields.js';
import { timestamp } from '../http/schemas.js';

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
