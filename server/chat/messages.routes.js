import * as z from 'zod';
import { MAX_QUOTES_AT_ONCE, REACTIONS } from '../../rules/chat.js';
import { id } from '../../rules/schemas/fields.js';
import { meetupEditSchema } from '../../rules/schemas/meetup.js';
import { idParams, listOf } from '../http/schemas.js';
import { readQuoted } from '../messageStore/messages.js';
import { pinAsNote } from './pinning.js';
import { react } from './reactions.js';
import { messageParams, messageSchema } from '../messageStore/shapes.js';
import { takeBack } from '../messageStore/withholding.js';

const config = { access: 'active' };
const oneMessage = { params: messageParams, response: { 200: messageSchema } };

const idList = z
  .string()
  .max(MAX_QUOTES_AT_ONCE * 37)
  .transform((ids) => ids.split(','))
  .pipe(z.array(id));

export default async function messageRoutes(api) {
  const { db, inTransaction, shares } = api.services;

  api.get('/api/meetups/:id/quotes', {
    schema: {
      summary: 'Read the messages that replies quote. Those that I may not read are left out',
      params: idParams,
      querystring: z.object({
        ids: idList.describe(`At most ${MAX_QUOTES_AT_ONCE} message ids, between commas`),
      }),
      response: { 200: listOf(messageSchema).extend({ headSeq: z.int() }) },
    },
    handler: ({ viewer, params, query }) => readQuoted(db, params.id, viewer.id, query.ids),
  });

  api.put('/api/meetups/:id/messages/:messageId/reaction', {
    config,
    schema: {
      summary: 'Set or remove my reaction to a message',
      body: z.object({ emoji: z.enum(REACTIONS).nullable() }),
      ...oneMessage,
    },
    async handler({ viewer, params, body }) {
      await shares.spend('messageChanges', viewer.id);
      return inTransaction((tx) => react(tx, params, viewer.id, body.emoji));
    },
  });

  api.put('/api/meetups/:id/messages/:messageId/note', {
    config,
    schema: {
      summary: 'Make my message the note, as the host. The note goes if the message is withheld',
      params: messageParams,
      body: z.object({ note: meetupEditSchema.shape.note.unwrap() }),
      response: { 200: z.object({}) },
    },
    async handler({ viewer, params, body }) {
      await shares.spend('meetupActions', viewer.id);
      await inTransaction((tx) => pinAsNote(tx, params, viewer.id, body.note));
      return {};
    },
  });

  api.delete('/api/meetups/:id/messages/:messageId', {
    config,
    schema: { summary: 'Take back my message, while the room is open', ...oneMessage },
    async handler({ viewer, params }) {
      await shares.spend('messageChanges', viewer.id);
      return inTransaction((tx) => takeBack(tx, params, viewer.id));
    },
  });
}
