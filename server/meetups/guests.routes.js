import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { personSchema } from '../users/publicProfile.js';
import { done, idParams, listOf, timestamp } from '../http/schemas.js';
import { approveRequest, listRequests, rejectRequest, removeParticipant } from './guests.js';

const requestSchema = personSchema.extend({
  bio: z.string(),
  note: z.string(),
  requestedAt: timestamp,
});
const guestParams = idParams.extend({ userId: id });

const ACTIONS = [
  ['POST', 'requests/:userId/approve', 'active', 'Approve a join request', approveRequest],
  ['POST', 'requests/:userId/reject', 'member', 'Reject a join request', rejectRequest],
  ['DELETE', 'participants/:userId', 'member', 'Remove a participant', removeParticipant],
];

export default async function guestRoutes(api) {
  const { db, inTransaction } = api.services;

  api.get(
    '/api/meetups/:id/requests',
    {
      schema: {
        summary: 'The oldest 200 pending join requests, for the host',
        params: idParams,
        response: { 200: listOf(requestSchema) },
      },
    },
    async ({ viewer, params }) => ({
      items: await listRequests(db, params.id, viewer.id),
      next: null,
    })
  );

  for (const [method, path, access, summary, act] of ACTIONS) {
    api.route({
      method,
      url: `/api/meetups/:id/${path}`,
      config: { access },
      schema: { summary, params: guestParams, response: { 200: done } },
      async handler({ viewer, params }) {
        await inTransaction((tx) => act(tx, params.id, viewer.id, params.userId));
        return {};
      },
    });
  }
}
