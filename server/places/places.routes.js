import * as z from 'zod';
import { centerOf, venueOf } from '../../rules/distance.js';
import { neighborhoodCovering } from '../../rules/neighborhood.js';
import { dongCode } from '../../rules/schemas/fields.js';
import { placeQuery as q } from '../../rules/schemas/place.js';
import { requireDong } from '../boundaries/requireDong.js';
import { requireSeat } from '../messageStore/membership.js';
import { idParams, listOf } from '../http/schemas.js';
import { readNeighborhoods } from '../meetupStore/eligibility.js';
import { readHostRange } from '../neighborhoods/hostRange.js';
import { recentVenues } from './recentVenues.js';
import { searchPlaces } from './search.js';
import { placeSchema } from './shapes.js';

export default async function placeRoutes(api) {
  const { db, boundaryIndex, clock } = api.services;

  api.get(
    '/api/places',
    {
      schema: {
        summary: 'Places by name, initial consonants, station exit or address',
        querystring: z.object({
          q,
          area: dongCode.describe("Nearest is from the caller's centre there, or else the dong's"),
        }),
        response: { 200: listOf(placeSchema) },
      },
    },
    async ({ query, viewer }) => {
      const dong = requireDong(boundaryIndex, query.area);
      const held = (await readNeighborhoods(db, viewer.id)).find(({ code }) => code === dong.code);
      const items = await searchPlaces(api.services, query.q, centerOf(held ?? dong));
      return { items, next: null };
    }
  );

  api.get(
    '/api/meetups/:id/places',
    {
      schema: {
        summary: "The same search from a meetup's venue, marked with the host's range",
        params: idParams,
        querystring: z.object({ q }),
        response: { 200: listOf(placeSchema.extend({ inHostRange: z.boolean() })) },
      },
    },
    async ({ params, query, viewer }) => {
      const meetup = await requireSeat(db, params.id, viewer.id);
      const [places, range] = await Promise.all([
        searchPlaces(api.services, query.q, venueOf(meetup)),
        readHostRange(api.services, meetup, viewer.id),
      ]);
      const isInRange = (place) => Boolean(neighborhoodCovering(range, place, clock.now()));
      return { items: places.map((one) => ({ ...one, inHostRange: isInRange(one) })), next: null };
    }
  );

  api.get(
    '/api/me/venues',
    {
      schema: {
        summary: "The venues of the caller's latest meetups",
        response: { 200: listOf(placeSchema.omit({ id: true, kind: true })) },
      },
    },
    async ({ viewer }) => ({ items: await recentVenues(db, viewer.id), next: null })
  );
}
