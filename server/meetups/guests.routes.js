import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { personSchema } from '../users/publicProfile.js';
import { trackRecordShape } from '../users/trackRecord.js';
import { done, idParams, listOf, timestamp } from '../http/schemas.js';
import { refusePhoto } from '../photos/refusals.js';
import { readGuestPhoto } from './guestPhotos.js';
import { approveRequest, listRequests, rejectRequest, removeParticipant } from './guests.js';
import { askForRemoval } from './removalRequests.js';

const requestSchema = personSchema.extend({
  ...trackRecordShape,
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
  const { db, clock, inTransaction } = api.services;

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
      items: await listRequests(db, params.id, viewer.id, clock.now()),
      next: null,
    })
  );

  // A browser sends no token for an image, so knowing the address is the permission.
  api.get(
    '/api/meetups/:id/guest-photos/:key',
    {
      config: { access: 'public' },
      schema: {
        summary: "An unnamed guest's photo, as JPEG",
        params: idParams.extend({ key: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const jpeg = await readGuestPhoto(api.services, params.id, params.key);
      if (!jpeg) throw refusePhoto('not_found');
      return reply.type('image/jpeg').send(jpeg);
    }
  );

  api.post(
    '/api/meetups/:id/removal-requests',
    {
      schema: {
        summary: 'Ask the host to remove the guests whom you block. The host is not told who asked',
        params: idParams,
        response: { 200: done },
      },
    },
    async ({ viewer, params }) => {
      await inTransaction((tx) => askForRemoval(tx, params.id, viewer.id));
      return {};
    }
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
