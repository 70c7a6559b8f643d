import * as z from 'zod';
import { CATEGORIES, PAGE_SIZE } from '../../rules/limits.js';
import { dongCode } from '../../rules/schemas/fields.js';
import { requireDong } from '../boundaries/requireDong.js';
import { digits } from '../http/paging.js';
import { listOf } from '../http/schemas.js';
import { meetupCursor } from '../meetupStore/paging.js';
import { meetupItemSchema } from '../meetupStore/shapes.js';
import { addCatchUpRoute } from './catchUpRoute.js';
import { createEntries } from './entries.js';
import { keepListsLive } from './liveList.js';
import { createPageCache } from './pageCache.js';

const LARGEST_PAGE = 500;

const schema = {
  summary: "Live meetups within 3 km of a dong's bounds, by start time",
  description: 'The `List-Reach` header is the box that the list covers, as JSON.',
  querystring: z.object({
    area: dongCode,
    category: z.enum(CATEGORIES).optional(),
    when: z.enum(['today', 'upcoming']).optional(),
    limit: digits({ min: 1, max: LARGEST_PAGE }).default(PAGE_SIZE),
    cursor: meetupCursor,
  }),
  response: { 200: listOf(meetupItemSchema) },
};

export default async function nearbyRoutes(api) {
  const { boundaryIndex, db } = api.services;
  const entries = createEntries(db);
  const pages = createPageCache(api.services, entries);
  addCatchUpRoute(api, entries.entriesFor);
  keepListsLive(api.services, pages);

  api.get('/api/meetups', { schema }, async ({ viewer, query, headers }, reply) => {
    const dong = requireDong(boundaryIndex, query.area);
    const page = await pages.pageFor(viewer, dong, query);
    reply.type('application/json; charset=utf-8').header('list-reach', page.reachJson);
    if (!headers['accept-encoding']?.includes('gzip')) return page.plain;
    reply.header('content-encoding', 'gzip');
    return page.gzipped;
  });
}
