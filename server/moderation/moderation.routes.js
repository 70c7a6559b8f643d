import * as z from 'zod';
import { REPORT_REASONS } from '../../rules/limits.js';
import { MODERATION_ACTIONS } from '../../rules/moderation.js';
import { reportSchema } from '../../rules/schemas/report.js';
import { idParams, listOf } from '../http/schemas.js';
import { readCase } from './cases.js';
import { caseSchema } from './caseShape.js';
import { countOpenCases, queueQuery, readQueue } from './queue.js';
import { openCase, takeAction, undoActions } from './rulings.js';

const config = { access: 'moderator' };

const rulingSchema = z.object({
  type: z.enum(MODERATION_ACTIONS),
  reason: z
    .enum(REPORT_REASONS)
    .optional()
    .describe("What the person is told. Absent: the gravest of the reports' reasons"),
  clear: z
    .boolean()
    .optional()
    .describe('With suspend: also free their seats and cancel their meetups'),
  hideAll: z.boolean().optional().describe('With ban: also hide all their messages and meetups'),
});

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

  api.get(
    '/api/moderation/summary',
    {
      config,
      schema: {
        summary: 'How many cases are open',
        response: { 200: z.object({ openCount: z.int() }) },
      },
    },
    ({ viewer }) => countOpenCases(db, viewer.id)
  );

  api.post(
    '/api/moderation/reports',
    {
      config,
      schema: {
        summary: 'Open a case without waiting for a report, or join the open one about that thing',
        body: reportSchema,
        response: { 200: caseSchema },
      },
    },
    async ({ viewer, body }) =>
      readCase(db, await inTransaction((tx) => openCase(tx, viewer.id, body)))
  );

  api.post(
    '/api/moderation/reports/:id/actions',
    {
      config,
      schema: {
        summary: "Rule on a report's case: hide, warn, suspend for 7 days, ban, or dismiss",
        params: idParams,
        body: rulingSchema,
        response: { 200: caseSchema },
      },
    },
    async ({ viewer, params, body }) => {
      await inTransaction((tx) => takeAction(tx, viewer.id, params.id, body));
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
