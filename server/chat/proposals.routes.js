import * as z from 'zod';
import { VOTES } from '../../rules/chat.js';
import { proposalSchema } from '../../rules/schemas/chat.js';
import { id } from '../../rules/schemas/fields.js';
import { idParams } from '../http/schemas.js';
import { confirm, propose, vote } from './proposals.js';
import { messageSchema } from './shapes.js';

const PROPOSAL_LIMIT = { count: 10, perSeconds: 60 };
const VOTE_LIMIT = { count: 60, perSeconds: 60 };

const config = { access: 'active' };
const response = { 200: messageSchema };
const proposalParams = idParams.extend({ messageId: id });

export default async function proposalRoutes(api) {
  const { inTransaction, defineLimit } = api.services;
  const spendProposal = defineLimit('proposal', PROPOSAL_LIMIT);
  const spendVote = defineLimit('vote', VOTE_LIMIT);

  api.post('/api/meetups/:id/proposals', {
    config,
    schema: {
      summary: 'Propose another time, another place, or both',
      params: idParams,
      body: proposalSchema,
      response,
    },
    async handler({ viewer, params, body }) {
      await spendProposal(viewer.id);
      return inTransaction((work) => propose(work, params.id, viewer.id, body));
    },
  });

  api.put('/api/meetups/:id/proposals/:messageId/vote', {
    config,
    schema: {
      summary: 'Answer a proposal, or take the answer back',
      params: proposalParams,
      body: z.object({ vote: z.enum(VOTES).nullable() }),
      response,
    },
    async handler({ viewer, params, body }) {
      await spendVote(viewer.id);
      return inTransaction((work) => vote(work, params, viewer.id, body.vote));
    },
  });

  api.post('/api/meetups/:id/proposals/:messageId/confirm', {
    config,
    schema: { summary: 'Make a proposal the plan, as the host', params: proposalParams, response },
    handler: ({ viewer, params }) => inTransaction((work) => confirm(work, params, viewer.id)),
  });
}
