import * as z from 'zod';
import { CATEGORIES } from '../../rules/limits.js';
import { dongCode } from '../../rules/schemas/fields.js';
import { done } from '../http/schemas.js';
import { setNearbyAlert } from './nearbyAlerts.js';
import { countWaitingNeighbors, WAITING_STEPS } from './waitingNeighbors.js';

const NEARBY_ALERT = '/api/me/neighborhoods/:code/alert';

const neighborhoodParams = z.object({ code: dongCode });
const nearbyAlertSchema = z.object({
  categories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length).default([]).describe('Empty: all'),
});

export default async function nearbyAlertRoutes(api) {
  const { db, clock, shares, inTransaction } = api.services;

  async function setAlert({ viewer, params }, categories) {
    await inTransaction((tx) => setNearbyAlert(tx, viewer.id, params.code, categories));
    return {};
  }

  api.put(
    NEARBY_ALERT,
    {
      schema: {
        summary: "Be told of new meetups within 3 km of a neighborhood's center",
        params: neighborhoodParams,
        body: nearbyAlertSchema.nullish(),
        response: { 200: done },
      },
    },
    (request) => setAlert(request, request.body?.categories ?? [])
  );

  api.delete(
    NEARBY_ALERT,
    {
      schema: {
        summary: "Turn a neighborhood's alert off",
        params: neighborhoodParams,
        response: { 200: done },
      },
    },
    (request) => setAlert(request, null)
  );

  api.get(
    '/api/me/neighborhoods/:code/waiting',
    {
      schema: {
        summary: "How many others a meetup at a neighborhood's center would alert",
        params: neighborhoodParams,
        querystring: z.object({
          category: z.enum(CATEGORIES).optional().describe('Absent: an alert for any category'),
        }),
        response: {
          200: z.object({ atLeast: z.literal(WAITING_STEPS).describe('Rounded down') }),
        },
      },
    },
    async ({ viewer, params, query }) => ({
      atLeast: await countWaitingNeighbors(
        { db, shares, now: clock.now() },
        viewer.id,
        params.code,
        query.category
      ),
    })
  );
}
