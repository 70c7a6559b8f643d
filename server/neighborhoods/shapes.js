import * as z from 'zod';
import { CATEGORIES } from '../../rules/limits.js';
import { dongCode, id, latitude, longitude } from '../../rules/schemas/fields.js';
import { timestamp } from '../http/schemas.js';

export const neighborhoodSchema = z.object({
  id,
  userId: id,
  code: dongCode,
  name: z.string(),
  district: z.string(),
  centerLat: latitude,
  centerLng: longitude,
  verifiedAt: timestamp,
  expiresAt: timestamp,
  alertCategories: z
    .array(z.enum(CATEGORIES))
    .nullable()
    .describe('Of its alert. Null: off. Empty: all'),
});
