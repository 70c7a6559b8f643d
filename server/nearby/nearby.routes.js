import * as z from 'zod';
import { CATEGORIES, PAGE_SIZE } from '../../rules/limits.js';
import { dongCode } from '../../rules/schemas/fields.js';
import { nextSeoulMidnight } from '../../rules/seoulTime.js';
import { requireDong } from '../boundaries/requireDong.js';
import { digits, toPage } from '../http/paging.js';
import { listOf } from '../http/schemas.js';
import { meetupCursor } from '../meetupStore/paging.js';
import { meetupItemSchema } from '../meetupStore/shapes.js';
import { addCatchUpRoute } from './catchUpRoute.js';
import { createPageCompressor } from './compressedPages.js';
import { createItemJson } from './itemJson.js';
import { acceptsGzip, JSON_TYPE, jsonWithList } from './jsonBytes.js';
import { createListComparer } from './listDifference.js';
import { createListingIndex } from './listingIndex.js';
import { keepListsLive } from './liveList.js';
import { toPlace } from './sortedListings.js';

const LARGEST_PAGE = 500;

const schema = {
  summary: "Live meetups within 3 km of a dong's bounds, by start time",
  description: 'The `List-Reach` header is the bounding box that the list covers, as JSON.',
  querystring: z.object({
    area: dongCode,
    category: z.enum(CATEGORIES).optional(),
    when: z.enum(['today', 'upcoming']).optional(),
    limit: digits({ min: 1, max: LARGEST_PAGE }).default(PAGE_SIZE),
    cursor: meetupCursor,
  }),
  response: { 200: listOf(meetupItemSchema) },
};

/** The stretch of a list that a request's cursor and day leave. */
function rangeOf({ cursor, when }, now) {
  const after = cursor && toPlace(cursor);
  if (!when) return { after };
  // No id comes before the empty one, so a meetup at midnight is the next day's.
  const midnight = toPlace([nextSeoulMidnight(now), '']);
  if (when === 'today') return { after, upTo: midnight };
  return { after: after?.start >= midnight.start ? after : midnight };
}

export default async function nearbyRoutes(api) {
  const { services } = api;
  const { boundaryIndex, clock } = services;
  const itemJson = createItemJson(services);
  const { refresh, findListings } = createListingIndex(services, itemJson.remember);
  const compressPage = createPageCompressor(itemJson);
  addCatchUpRoute(api, createListComparer(services, findListings, itemJson));
  keepListsLive(services);
  // Before the node takes requests: under a crowd of returning phones it would take much longer.
  await refresh();

  api.get('/api/meetups', { schema }, async ({ viewer, query, headers }, reply) => {
    const { box } = requireDong(boundaryIndex, query.area);
    const found = await findListings({
      box,
      category: query.category,
      hiddenHostIds: viewer.blockedEitherWayIds,
      limit: query.limit + 1,
      ...rangeOf(query, clock.now()),
    });
    const { rows: listings, next } = toPage(found, query.limit, ({ start, id }) => [start, id]);

    const isGzipped = acceptsGzip(headers);
    const page = isGzipped
      ? await compressPage({ next }, listings, clock.now())
      : jsonWithList(JSON.stringify({ next }), 'items', await itemJson.read(listings, clock.now()));
    if (isGzipped) reply.header('content-encoding', 'gzip');
    reply.type(JSON_TYPE).header('list-reach', JSON.stringify(box));
    return page;
  });
}
