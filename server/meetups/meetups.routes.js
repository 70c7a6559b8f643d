import {
  cancellationSchema,
  joinRequestSchema,
  meetupEditSchema,
  newMeetupSchema,
} from '../../rules/schemas/meetup.js';
import { done, idParams } from '../http/schemas.js';
import { cancelMeetup } from './closing.js';
import { createOrCatchUp } from './create.js';
import { createDetailReader } from './detail.js';
import { editMeetup } from './edit.js';
import { joinMeetup, leaveMeetup } from './join.js';
import { enforce } from '../meetupStore/refusals.js';
import { meetupDetailSchema } from '../meetupStore/shapes.js';

const response = { 200: meetupDetailSchema };

const joinBody = joinRequestSchema.nullish();
const cancelBody = cancellationSchema.nullish();

const ACTIONS = [
  ['POST', '/join', 'active', 'Take a seat, or ask the host for one', joinMeetup, joinBody],
  ['POST', '/cancel', 'member', 'Cancel a meetup that you host', cancelMeetup, cancelBody],
  ['PATCH', '', 'active', 'Edit a meetup that you host', editMeetup, meetupEditSchema],
];

export default async function meetupRoutes(api) {
  const { inTransaction, shares } = api.services;
  const readDetail = createDetailReader(api.services);

  api.post(
    '/api/meetups',
    {
      config: { access: 'active' },
      schema: { summary: 'Host a meetup', body: newMeetupSchema, response },
    },
    async ({ viewer, body }) => {
      await shares.spend('meetupsCreated', viewer.id);
      const { id } = await createOrCatchUp(api.services, viewer.id, body);
      return readDetail(id, viewer);
    }
  );

  api.get(
    '/api/meetups/:id',
    { schema: { summary: 'A meetup, and what the caller can do', params: idParams, response } },
    ({ viewer, params }) => readDetail(params.id, viewer)
  );

  // Returns no meetup: after leaving a hidden or blocked one, there is none to show.
  api.post(
    '/api/meetups/:id/leave',
    {
      schema: {
        summary: 'Give up a seat, or withdraw a request',
        params: idParams,
        response: { 200: done },
      },
    },
    async ({ viewer, params }) => {
      await inTransaction((tx) => leaveMeetup(tx, params.id, viewer.id));
      return {};
    }
  );

  for (const [method, suffix, access, summary, act, bodySchema] of ACTIONS) {
    api.route({
      method,
      url: `/api/meetups/:id${suffix}`,
      config: { access },
      schema: { summary, params: idParams, ...(bodySchema && { body: bodySchema }), response },
      async handler({ viewer, params, body }) {
        // Cancelling, like leaving, has an allowance that nothing else spends.
        if (act !== cancelMeetup) await shares.spend('meetupActions', viewer.id);
        const outcome = await inTransaction((tx) => act(tx, params.id, viewer.id, body));
        enforce(outcome?.refusal);
        return readDetail(params.id, viewer);
      },
    });
  }
}
