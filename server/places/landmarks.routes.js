import compress from '@fastify/compress';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { dongCode } from '../../rules/schemas/fields.js';
import { MINUTE_MS } from '../../rules/time.js';
import { requireDong } from '../boundaries/requireDong.js';
import { listOf } from '../http/schemas.js';
import { otherPlaces, stationsAndParks } from './landmarks.js';
import { placeSchema } from './shapes.js';

const LAYERS = { wide: stationsAndParks, close: otherPlaces };
const CACHE = { ttl: 10 * MINUTE_MS, maxSize: 10e6, sizeCalculation: ({ length }) => length };

export default async function landmarkRoutes(api) {
  const { db, boundaryIndex, shares } = api.services;
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });

  const replies = new LRUCache({
    ...CACHE,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale, { context: { dong, layer } }) =>
      JSON.stringify({ items: await LAYERS[layer](db, dong), next: null }),
  });

  api.get(
    '/api/landmarks',
    {
      schema: {
        summary: 'Named places to draw on a map of a dong and the 3 km around it',
        querystring: z.object({
          area: dongCode,
          layer: z
            .enum(Object.keys(LAYERS))
            .default('wide')
            .describe('wide: stations and parks. close: a spread of the other places'),
        }),
        response: {
          200: listOf(placeSchema.pick({ name: true, kind: true, lat: true, lng: true })),
        },
      },
    },
    async ({ query: { area, layer }, viewer }, reply) => {
      await shares.spend('landmarks', viewer.id);
      const context = { dong: requireDong(boundaryIndex, area), layer };
      const json = await replies.fetch(`${area} ${layer}`, { context });
      return reply.type('application/json; charset=utf-8').send(json);
    }
  );
}
