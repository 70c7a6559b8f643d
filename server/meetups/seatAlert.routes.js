import { seatAlertRefusal } from '../../rules/participation.js';
import { addSeatAlert, dropSeatAlert } from '../alerts/seatAlerts.js';
import { idParams } from '../http/schemas.js';
import { readEligibility } from '../meetupStore/eligibility.js';
import { lockActiveUser, lockMeetup } from '../meetupStore/locks.js';
import { enforce } from '../meetupStore/refusals.js';
import { meetupDetailSchema } from '../meetupStore/shapes.js';
import { findMeetup, requireVisible } from '../meetupStore/visibility.js';
import { createDetailReader } from './detail.js';

const SEAT_ALERT = '/api/meetups/:id/seat-alert';

/** Under the meetup's lock, so that a seat cannot open between the check and the alert. */
async function askForSeat(tx, meetupId, viewer) {
  await requireVisible(tx.db, await findMeetup(tx.db, meetupId), viewer.id);
  const user = await lockActiveUser(tx, viewer.id);
  const meetup = await lockMeetup(tx, meetupId);
  enforce(seatAlertRefusal(meetup, await readEligibility(tx.db, user, tx.now), tx.now));
  await addSeatAlert(tx.db, meetupId, viewer.id);
}

export default async function seatAlertRoutes(api) {
  const { db, inTransaction, realtime } = api.services;
  const readDetail = createDetailReader(api.services);

  function showOnEveryDevice({ viewer, params }) {
    realtime.emitTo([viewer.id], 'meetup:touched', { meetupId: params.id });
    return readDetail(params.id, viewer);
  }

  const seatSchema = { params: idParams, response: { 200: meetupDetailSchema } };

  api.put(
    SEAT_ALERT,
    {
      config: { access: 'active' },
      schema: { summary: 'Be told when a seat of a full meetup opens', ...seatSchema },
    },
    async (request) => {
      await inTransaction((tx) => askForSeat(tx, request.params.id, request.viewer));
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
