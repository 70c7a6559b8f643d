import * as z from 'zod';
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
});
