import * as z from 'zod';
import { isSampleEdition, readEdition } from '../boundaries/editions.js';
import { timestamp } from '../http/schemas.js';

export const configSchema = z.object({
  demo: z.boolean(),
  sampleMap: z.boolean(),
  boundariesEdition: z.string().nullable(),
  operatorContact: z.string().nullable(),
  mapTileUrl: z.string().nullable(),
  mapAttribution: z.string().nullable(),
  publicUrl: z.string().nullable(),
  epoch: z.string().describe('Changes after a restore: drop whatever was cached before it'),
  now: timestamp,
});

export async function readConfig({ db, settings, clock, epoch }) {
  const edition = await readEdition(db);
  return {
    demo: settings.demo,
    sampleMap: isSampleEdition(edition),
    boundariesEdition: edition ?? null,
    operatorContact: settings.operatorContact ?? null,
    mapTileUrl: settings.mapTileUrl ?? null,
    mapAttribution: settings.mapAttribution ?? null,
    publicUrl: settings.publicUrl ?? null,
    epoch: epoch.id,
    now: new Date(clock.now()),
  };
}
