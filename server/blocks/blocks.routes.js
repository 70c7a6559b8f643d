import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { personSchema } from '../users/publicProfile.js';
import { done, listOf, timestamp } from '../http/schemas.js';
import { block, listBlocked, unblock } from './blocks.js';

export default async function blockRoutes(api) {
  const { db, inTransaction } = api.services;

  api.get(
    '/api/blocks',
    {
      schema: {
        summary: 'Everyone whom the caller blocks, newest first, in one page',
        response: { 200: listOf(personSchema.extend({ blockedAt: timestamp })) },
      },
    },
    async ({ viewer }) => ({ items: await listBlocked(db, viewer.id), next: null })
  );

  for (const [method, summary, change] of [
    ['PUT', 'Block someone. They are not told', block],
    ['DELETE', 'Unblock someone', unblock],
  ]) {
    api.route({
      method,
      url: '/api/blocks/:userId',
      schema: { summary, params: z.object({ userId: id }), response: { 200: done } },
      async handler({ viewer, params }) {
        await inTransaction((tx) => change(tx, viewer.id, params.userId));
        return {};
      },
    });
  }
}
