import * as z from 'zod';
import { id, latitude, longitude } from '../../rules/schemas/fields.js';
import { PLACE_KINDS } from './kinds.js';

export const placeSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  address: z.string(),
  lat: latitude,
  lng: longitude,
  exitAsTyped: z.boolean().optional().describe('No list says whether the station has this exit'),
});
