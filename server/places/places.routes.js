import * as z from 'zod';
import { centerOf } from '../../rules/distance.js';
import { TEXT_LENGTH } from '../../rules/limits.js';
import { dongCode, id, latitude, longitude, text } from '../../rules/schemas/fields.js';
import { requireDong } from '../boundaries/requireDong.js';
import { listOf } from '../http/schemas.js';
import { PLACE_KINDS } from './kinds.js';
import { searchPlaces } from './search.js';

const placeSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  address: z.string(),
  lat: latitude,
  lng: longitude,
});

export default async function placeRoutes(api) {
  const { db, atlas } = api.services;

  api.get(
    '/api/places',
    {
      schema: {
        summary: 'Places by part of a name or its initial consonants, nearest to a dong first',
        querystring: z.object({ q: text({ ...TEXT_LENGTH.placeName, min: 0 }), area: dongCode }),
        response: { 200: listOf(placeSchema) },
      },
    },
    async ({ query }) => {
      const dong = requireDong(atlas, query.area);
      return { items: await searchPlaces(db, query.q, centerOf(dong)), next: null };
    }
  );
}
