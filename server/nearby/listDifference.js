import * as z from 'zod';
import { differenceOf, DIGEST_BUCKETS } from '../../rules/listDigest.js';
import { dongCode, id } from '../../rules/schemas/fields.js';
import { meetupItemSchema } from '../meetupStore/shapes.js';
import { jsonWithList } from './jsonBytes.js';
import { toPlace } from './sortedListings.js';

// Past this, pages are the cheaper way, since they are mostly compressed already.
const MAX_SENT = 1000;

export const heldListSchema = z.object({
  area: dongCode,
  last: z
    .tuple([z.int().min(0).max(1e13), id])
    .nullable()
    .describe('The start, in milliseconds, and the id of the last meetup held. Null: all are held'),
  digest: z.array(z.uint32()).length(DIGEST_BUCKETS).describe('As rules/listDigest.js makes it'),
});

export const differenceSchema = z.object({
  reach: z
    .object({ minLat: z.number(), minLng: z.number(), maxLat: z.number(), maxLng: z.number() })
    .nullable()
    .describe("The bounding box that the dong's list covers"),
  reload: z.boolean().describe('Too much differs, or the dong is unknown: load its pages anew'),
  buckets: z.array(z.int()).describe('Those to replace'),
  items: z
    .array(meetupItemSchema)
    .describe('All that belongs in those buckets, and single changes in others'),
});

const toJson = (box, { reload = false, buckets = [], items = [] }) =>
  jsonWithList(JSON.stringify({ reach: box, reload, buckets }), 'items', items);

/** `compareList(viewer, held)` resolves to the JSON bytes of what repairs a list that a phone holds. */
export const createListComparer =
  ({ boundaryIndex, clock }, findListings, itemJson) =>
  async (viewer, { area, last, digest }) => {
    const box = boundaryIndex.dongByCode(area)?.box;
    if (!box) return toJson(null, { reload: true });
    const hiddenHostIds = viewer.blockedEitherWayIds;
    const listings = await findListings({ box, hiddenHostIds, upTo: last && toPlace(last) });
    const { buckets, wanted } = differenceOf(listings, digest);
    if (wanted.length > MAX_SENT) return toJson(box, { reload: true });
    return toJson(box, { buckets, items: await itemJson.read(wanted, clock.now()) });
  };
