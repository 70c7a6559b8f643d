import { constants, gzipSync } from 'node:zlib';
import * as z from 'zod';
import { DIGEST_BUCKETS } from '../../rules/listDigest.js';
import { dongCode, id } from '../../rules/schemas/fields.js';
import { createMeReader, meSchema } from '../accounts/me.js';
import { batchLoader } from '../db/batchLoader.js';
import { configSchema, readConfig } from '../service/config.js';
import { jsonWithList } from '../http/jsonWithList.js';
import { meetupItemSchema } from '../meetupStore/shapes.js';
import { createComparer } from './comparing.js';
import { MAX_WATCHED_AREAS } from './liveList.js';
import { reachSchema } from './nearbyQuery.js';

const GZIP_FROM_BYTES = 4000;

const accountSchema = z.object({ config: configSchema, me: meSchema });

const heldListSchema = z.object({
  area: dongCode,
  last: z
    .tuple([z.int().min(0).max(1e13), id])
    .nullable()
    .describe('The start, in milliseconds, and the id of the last meetup held. Null: all are held'),
  digest: z.array(z.uint32()).length(DIGEST_BUCKETS).describe('As rules/listDigest.js makes it'),
});

const differenceSchema = z.object({
  reach: reachSchema.nullable(),
  reload: z.boolean().describe('Too much differs, or the dong is unknown: load its pages anew'),
  buckets: z.array(z.int()).describe('Those to replace'),
  items: z
    .array(meetupItemSchema)
    .describe('All that belongs in those buckets, and single changes in others'),
});

const schema = {
  summary: "The settings, the caller's account, and what differs in the lists that a phone holds",
  body: z.object({ areas: z.array(heldListSchema).max(MAX_WATCHED_AREAS) }),
  response: { 200: accountSchema.extend({ areas: z.array(differenceSchema) }) },
};

const differenceJson = ({ entries, ...rest }) =>
  jsonWithList(
    JSON.stringify(rest),
    'items',
    entries.map(({ json }) => json)
  );

/** One request in place of many, because after a restart every phone sends it at once. */
export function addCatchUpRoute(api, entriesFor) {
  const { services } = api;
  const readMe = createMeReader(services);
  const readSharedConfig = batchLoader(async (ids) =>
    Array(ids.length).fill(await readConfig(services))
  );
  const compare = createComparer(services, entriesFor);
  const spend = services.defineLimit('catch-up', { count: 120, perSeconds: 60 });

  async function compareArea(viewer, held) {
    const dong = services.boundaryIndex.dongByCode(held.area);
    if (!dong) return { reach: null, reload: true, buckets: [], entries: [] };
    return { reach: dong.reach, ...(await compare(viewer, dong, held)) };
  }

  api.post('/api/catch-up', { schema }, async (request, reply) => {
    const { viewer, body, headers } = request;
    await spend(viewer.id);
    const [areas, [config, me]] = await Promise.all([
      Promise.all(body.areas.map((held) => compareArea(viewer, held))),
      // Or no more phones could share a read of the lists than may run at once.
      Promise.all([readSharedConfig(viewer.id), readMe(viewer.id)]).finally(request.endTurn),
    ]);
    const account = reply.serializeInput({ config, me }, accountSchema);
    const json = jsonWithList(account, 'areas', areas.map(differenceJson));

    reply.type('application/json; charset=utf-8');
    if (json.length < GZIP_FROM_BYTES || !headers['accept-encoding']?.includes('gzip')) return json;
    reply.header('content-encoding', 'gzip');
    return gzipSync(json, { level: constants.Z_BEST_SPEED });
  });
}
