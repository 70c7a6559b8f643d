import * as z from 'zod';
import { CATEGORIES } from '../../rules/limits.js';
import { seatAlertRefusal } from '../../rules/participation.js';
import { dongCode } from '../../rules/schemas/fields.js';
import { done, idParams } from '../http/schemas.js';
import { createDetailReader } from '../meetups/detail.js';
import { readEligibility } from '../meetups/eligibility.js';
import { lockActiveUser, lockMeetup } from '../meetups/locks.js';
import { enforce } from '../meetups/refusals.js';
import { meetupDetailSchema } from '../meetups/shapes.js';
import { findMeetup, requireVisible } from '../meetups/visibility.js';
import { setNearbyAlert } from './nearbyAlerts.js';
import { addSeatAlert, dropSeatAlert } from './seatAlerts.js';

const NEARBY_ALERT = '/api/me/neighborhoods/:code/alert';
const SEAT_ALERT = '/api/meetups/:id/seat-alert';

const neighborhoodParams = z.object({ code: dongCode });
const nearbyAlertSchema = z.object({
  categories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length).default([]).describe('Empty: all'),
});

/** Under the meetup's lock, so that a seat cannot open between the check and the alert. */
async function askForSeat(work, meetupId, viewer) {
  await requireVisible(work.db, await findMeetup(work.db, meetupId), viewer.id);
  const user = await lockActiveUser(work, viewer.id);
  const meetup = await lockMeetup(work, meetupId);
  enforce(seatAlertRefusal(meetup, await readEligibility(work.db, user, work.now), work.now));
  await addSeatAlert(work.db, meetupId, viewer.id);
}

export default async function alertRoutes(api) {
  const { db, inTransaction, realtime } = api.services;
  const readDetail = createDetailReader(api.services);

  async function setAlert({ viewer, params }, categories) {
    await inTransaction((work) => setNearbyAlert(work, viewer.id, params.code, categories));
    return {};
  }

  function showOnEveryDevice({ viewer, params }) {
    realtime.emitTo([viewer.id], 'meetup:touched', { meetupId: params.id });
    return readDetail(params.id, viewer);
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

  const seatSchema = { params: idParams, response: { 200: meetupDetailSchema } };

  api.put(
    SEAT_ALERT,
    {
      config: { access: 'active' },
      schema: { summary: 'Be told when a seat of a full meetup opens', ...seatSchema },
    },
    async (request) => {
      await inTransaction((work) => askForSeat(work, request.params.id, request.viewer));
      return showOnEveryDevice(request);
    }
  );

  api.delete(
    SEAT_ALERT,
    { schema: { summary: 'Stop waiting for a seat', ...seatSchema } },
    async (request) => {
      await dropSeatAlert(db, request.params.id, request.viewer.id);
      return showOnEveryDevice(request);
    }
  );
}
