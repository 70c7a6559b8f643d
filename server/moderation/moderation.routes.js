import * as z from 'zod';
import { MODERATION_ACTIONS } from '../../rules/moderation.js';
import { idParams, listOf } from '../http/schemas.js';
import { readCase } from './cases.js';
import { caseSchema } from './caseShape.js';
import { queueQuery, readQueue } from './queue.js';
import { takeAction, undoActions } from './rulings.js';

const config = { access: 'moderator' };

export default async function moderationRoutes(api) {
  const { db, inTransaction } = api.services;

  api.get(
    '/api/moderation/reports',
    {
      config,
      schema: {
        summary: 'Open cases (underage first, then oldest), or decided ones (latest first)',
        querystring: queueQuery,
        response: { 200: listOf(caseSchema) },
      },
    },
    ({ viewer, query }) => readQueue(db, viewer.id, query)
  );

  api.post(
    '/api/moderation/reports/:id/actions',
    {
      config,
      schema: {
        summary: "Rule on a report's case: hide, warn, suspend for 7 days, ban, or dismiss",
        params: idParams,
        body: z.object({ type: z.enum(MODERATION_ACTIONS) }),
        response: { 200: caseSchema },
      },
    },
    async ({ viewer, params, body }) => {
      await inTransaction((tx) => takeAction(tx, viewer.id, params.id, body.type));
      return readCase(db, params.id);
    }
  );

  api.post(
    '/api/moderation/reports/:id/undo',
    {
      config,
      schema: {
        summary: "Undo every action on a report's case, and reopen it",
        params: idParams,
        response: { 200: caseSchema },
      },
    },
    async ({ viewer, params }) => {
      await inTransaction((tx) => undoActions(tx, viewer.id, params.id));
      return readCase(db, params.id);
    }
  );
}
