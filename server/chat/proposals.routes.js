import * as z from 'zod';
import { VOTES } from '../../rules/chat.js';
import { proposalSchema } from '../../rules/schemas/chat.js';
import { idParams } from '../http/schemas.js';
import { confirm, decline, propose, vote, withdraw } from './proposals.js';
import { messageParams, messageSchema } from '../messageStore/shapes.js';

const config = { access: 'active' };
const response = { 200: messageSchema };

const ENDINGS = {
  confirm: [confirm, 'Make a proposal the plan, as the host'],
  decline: [decline, 'Close a proposal, as the host'],
  withdraw: [withdraw, 'Close my own proposal'],
};

export default async function proposalRoutes(api) {
  const { inTransaction, shares } = api.services;

  api.post('/api/meetups/:id/proposals', {
    config,
    schema: {
      summary: 'Propose another time, another place, or both',
      params: idParams,
      body: proposalSchema,
      response,
    },
    async handler({ viewer, params, body }) {
      await shares.spend('proposals', viewer.id);
      return inTransaction((tx) => propose(tx, params.id, viewer.id, body));
    },
  });

  api.put('/api/meetups/:id/proposals/:messageId/vote', {
    config,
    schema: {
      summary: 'Answer a proposal, or take the answer back',
      params: messageParams,
      body: z.object({ vote: z.enum(VOTES).nullable() }),
      response,
    },
    async handler({ viewer, params, body }) {
      await shares.spend('votes', viewer.id);
      return inTransaction((tx) => vote(tx, params, viewer.id, body.vote));
    },
  });

  for (const [action, [end, summary]] of Object.entries(ENDINGS)) {
    api.post(`/api/meetups/:id/proposals/:messageId/${action}`, {
      config,
      schema: { summary, params: messageParams, response },
      handler: ({ viewer, params }) => inTransaction((tx) => end(tx, params, viewer.id)),
    });
  }
}
