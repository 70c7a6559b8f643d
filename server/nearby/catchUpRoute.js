import { constants, gzipSync } from 'node:zlib';
import * as z from 'zod';
import { createMeReader, meSchema } from '../accounts/me.js';
import { batchLoader } from '../db/batchLoader.js';
import { configSchema, readConfig } from '../service/config.js';
import { acceptsGzip, JSON_TYPE, jsonWithList } from './jsonBytes.js';
import { differenceSchema, heldListSchema } from './listDifference.js';
import { MAX_WATCHED_AREAS } from './liveList.js';

const GZIP_FROM_BYTES = 4000;

const accountSchema = z.object({ config: configSchema, me: meSchema });

const schema = {
  summary: "The settings, the caller's account, and what differs in the lists that a phone holds",
  body: z.object({ areas: z.array(heldListSchema).max(MAX_WATCHED_AREAS) }),
  response: { 200: accountSchema.extend({ areas: z.array(differenceSchema) }) },
};

/** One request in place of many, because after a restart every phone sends it at once. */
export function addCatchUpRoute(api, compareList) {
  const { services } = api;
  const readMe = createMeReader(services);
  const readSharedConfig = batchLoader(async (ids) =>
    Array(ids.length).fill(await readConfig(services))
  );

  api.post('/api/catch-up', { schema }, async ({ viewer, body, headers }, reply) => {
    await services.shares.spend('catchUps', viewer.id);
    const [config, me, ...areas] = await Promise.all([
      readSharedConfig(viewer.id),
      readMe(viewer.id),
      ...body.areas.map((held) => compareList(viewer, held)),
    ]);
    const json = jsonWithList(reply.serializeInput({ config, me }, accountSchema), 'areas', areas);

    reply.type(JSON_TYPE);
    if (json.length < GZIP_FROM_BYTES || !acceptsGzip(headers)) return json;
    reply.header('content-encoding', 'gzip');
    return gzipSync(json, { level: constants.Z_BEST_SPEED });
  });
}
