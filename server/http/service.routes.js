import * as z from 'zod';
import { isSampleEdition, readEdition } from '../boundaries/editions.js';
import { createHealthCheck } from '../runtime/health.js';
import { Refusal } from '../runtime/Refusal.js';
import { timestamp } from './schemas.js';

const config = { access: 'public' };

const configSchema = z.object({
  demo: z.boolean(),
  sampleMap: z.boolean(),
  boundariesEdition: z.string().nullable(),
  operatorContact: z.string().nullable(),
  mapTileUrl: z.string().nullable(),
  mapAttribution: z.string().nullable(),
  publicUrl: z.string().nullable(),
  now: timestamp,
});

export default async function serviceRoutes(api) {
  const { db, settings, clock } = api.services;
  const canWrite = createHealthCheck(api.services);

  api.get(
    '/api/health',
    {
      config,
      schema: {
        summary: '200 while the database takes writes',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      if (!(await canWrite()))
        throw new Refusal(503, 'server_error', 'The database takes no writes.');
      return { status: 'ok' };
    }
  );

  api.get(
    '/api/config',
    { config, schema: { summary: 'What the app needs to know', response: { 200: configSchema } } },
    async () => {
      const edition = await readEdition(db);
      return {
        demo: settings.demo,
        sampleMap: isSampleEdition(edition),
        boundariesEdition: edition ?? null,
        operatorContact: settings.operatorContact ?? null,
        mapTileUrl: settings.mapTileUrl ?? null,
        mapAttribution: settings.mapAttribution ?? null,
        publicUrl: settings.publicUrl ?? null,
        now: new Date(clock.now()),
      };
    }
  );

  api.get('/api/openapi.json', { config, schema: { summary: 'This reference' } }, async () =>
    api.swagger()
  );
}
