import compress from '@fastify/compress';
import * as z from 'zod';
import { dongCode, latitude, longitude } from '../../rules/schemas/fields.js';
import { TILE_PATTERN } from '../../rules/tiles.js';

const tileSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      properties: z.object({
        code: dongCode,
        name: z.string(),
        district: z.string(),
        centerLat: latitude,
        centerLng: longitude,
        parts: z
          .array(z.object({ id: z.string(), centerLat: latitude, centerLng: longitude }))
          .optional()
          .describe('Further centres, of a dong that reaches over 2 km from its own'),
      }),
      geometry: z.object({
        type: z.literal('MultiPolygon'),
        coordinates: z.array(z.array(z.array(z.array(z.number())))),
      }),
    })
  ),
});

export default async function boundaryRoutes(api) {
  const { boundaryIndex } = api.services;
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });

  api.get(
    '/api/boundaries/:tile',
    {
      // Without a token, the tile that someone stands in is tied to no account.
      config: { access: 'public' },
      schema: {
        summary:
          'Every dong that touches a 0.1° tile, as GeoJSON. Where two overlap, the first counts',
        params: z.object({
          tile: z.string().regex(TILE_PATTERN).describe('floor(lat×10)_floor(lng×10)'),
        }),
        querystring: z.object({
          edition: z
            .string()
            .max(64)
            .optional()
            .describe('`boundariesEdition` of /api/config. With it, the reply is cached for good.'),
        }),
        response: { 200: tileSchema },
      },
    },
    async ({ params, query, headers }, reply) => {
      // The phone may have heard of an import before this node has.
      if (query.edition && query.edition !== boundaryIndex.edition()) await boundaryIndex.refresh();
      const isCurrent = query.edition && query.edition === boundaryIndex.edition();
      const etag = `W/"${boundaryIndex.edition()}"`;
      reply.headers({
        etag,
        'cache-control': isCurrent ? 'public, max-age=31536000, immutable' : 'no-cache',
      });
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      return reply
        .type('application/json; charset=utf-8')
        .send(boundaryIndex.tileJson(params.tile));
    }
  );
}
