import * as z from 'zod';
import { PARTICIPATION_STATES } from '../../rules/participation.js';
import { text } from '../../rules/schemas/fields.js';
import { idParams, listOf, timestamp } from '../http/schemas.js';
import { meetupItemSchema } from '../meetupStore/shapes.js';
import { filedReportSchema } from '../reports/shapes.js';
import { personSchema } from '../users/publicProfile.js';
import { sanctionSchema } from '../users/sanctions.js';
import { trackRecordShape } from '../users/trackRecord.js';
import { caseSchema } from './caseShape.js';
import { findPeople, readRecord } from './lookups.js';

const config = { access: 'moderator' };

const foundSchema = personSchema.extend({
  status: z.enum(['active', 'suspended', 'banned', 'deleted']),
  createdAt: timestamp,
});

const recordSchema = foundSchema.extend({
  ...trackRecordShape,
  bio: z.string(),
  meetups: z.array(
    meetupItemSchema
      .pick({ id: true, hostId: true, title: true, startAt: true, status: true })
      .extend({ state: z.enum(PARTICIPATION_STATES) })
  ),
  cases: z.array(caseSchema).describe('About them'),
  filedReports: z.array(filedReportSchema).describe('By them'),
  sanctions: z.array(sanctionSchema),
  lookups: z.array(
    z.object({
      moderator: personSchema,
      kind: z.enum(['nickname', 'phone', 'record']),
      createdAt: timestamp,
    })
  ),
});

export default async function lookupRoutes(api) {
  const { db, clock } = api.services;
  const reader = () => ({ db, now: clock.now() });

  api.get(
    '/api/moderation/users',
    {
      config,
      schema: {
        summary: 'Find up to 20 people by nickname or phone number. The look-up is recorded',
        querystring: z.object({ q: text({ min: 1, max: 40 }) }),
        response: { 200: listOf(foundSchema) },
      },
    },
    async ({ viewer, query }) => ({
      items: await findPeople(reader(), viewer.id, query.q),
      next: null,
    })
  );

  api.get(
    '/api/moderation/users/:id',
    {
      config,
      schema: {
        summary:
          "A person's last 20 meetups, cases, reports and sanctions. The look-up is recorded",
        params: idParams,
        response: { 200: recordSchema },
      },
    },
    ({ viewer, params }) => readRecord(reader(), viewer.id, params.id)
  );
}
