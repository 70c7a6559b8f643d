import * as z from 'zod';
import { ARRIVALS } from '../../rules/chat.js';
import { PAGE_SIZE } from '../../rules/limits.js';
import { id } from '../../rules/schemas/fields.js';
import { cursorOf, cursorTime, digits } from '../http/paging.js';
import { idParams, listOf } from '../http/schemas.js';
import { setArrival } from './arrivals.js';
import { createChatList } from './chatList.js';
import { readHistory } from './history.js';
import { requireSeat, updateSeat } from '../messageStore/membership.js';
import { chatSchema, messageSchema } from '../messageStore/shapes.js';

const seq = digits({ max: 2_000_000_000 });

const historyQuery = z
  .object({
    after: id.optional().describe('A message id: those created after it'),
    before: id.optional().describe('A message id: older ones'),
    since: seq.optional().describe('A sequence number: all created or changed since'),
    latest: z.stringbool().optional().describe('The newest ones'),
    limit: digits({ min: 1, max: 200 }).default(PAGE_SIZE),
    cursor: seq.optional(),
  })
  .refine(
    ({ after, before, since, latest }) =>
      [after, before, since, latest].filter((value) => value !== undefined).length <= 1,
    { path: ['query'], error: 'at_most_one_of_after_before_since_latest' }
  );

export default async function chatRoutes(api) {
  const { services } = api;
  const { db, inTransaction, realtime, shares } = services;
  const chats = createChatList(services);
  const oneChat = { params: idParams, response: { 200: chatSchema } };

  api.get('/api/chats', {
    schema: {
      summary: 'List my chats, current meetups first',
      querystring: z.object({
        current: z.stringbool().optional().describe('Only rooms that can still be written in'),
        cursor: cursorOf(cursorTime, id),
      }),
      response: { 200: listOf(chatSchema) },
    },
    // Checking 20 rooms against the schema would take longer than reading them. A test does it.
    async handler({ viewer, query }, reply) {
      const json = JSON.stringify(await chats.list(viewer.id, query));
      return reply.type('application/json; charset=utf-8').send(json);
    },
  });

  api.get('/api/chats/:id', {
    schema: { summary: "Read a chat's plan, members and open proposals", ...oneChat },
    handler: ({ viewer, params }) => chats.read(params.id, viewer.id),
  });

  api.patch('/api/chats/:id', {
    schema: {
      summary: 'Mute or unmute a chat',
      body: z.object({ muted: z.boolean() }),
      ...oneChat,
    },
    async handler({ viewer, params, body }) {
      await requireSeat(db, params.id, viewer.id);
      await updateSeat(db, params.id, viewer.id, body);
      realtime.emitTo([viewer.id], 'meetup:touched', { meetupId: params.id });
      return chats.read(params.id, viewer.id);
    },
  });

  api.put('/api/chats/:id/arrival', {
    config: { access: 'active' },
    schema: {
      summary: 'Set or clear my one-tap status',
      body: z.object({ arrival: z.enum(ARRIVALS).nullable() }),
      ...oneChat,
    },
    async handler({ viewer, params, body }) {
      await shares.spend('arrivals', viewer.id);
      await inTransaction((tx) => setArrival(tx, params.id, viewer.id, body.arrival));
      return chats.read(params.id, viewer.id);
    },
  });

  api.get('/api/meetups/:id/messages', {
    schema: {
      summary: "Read a chat's messages, oldest first",
      params: idParams,
      querystring: historyQuery,
      response: { 200: listOf(messageSchema).extend({ headSeq: z.int() }) },
    },
    handler: ({ viewer, params, query }) => readHistory(db, params.id, viewer.id, query),
  });
}
