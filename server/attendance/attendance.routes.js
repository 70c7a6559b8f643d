import * as z from 'zod';
import { PARTICIPANTS } from '../../rules/limits.js';
import { id } from '../../rules/schemas/fields.js';
import { done, idParams, listOf } from '../http/schemas.js';
import { personSchema } from '../users/publicProfile.js';
import { readQuestions, saveAnswer } from './answers.js';

const questionSchema = z.object({
  meetupId: id,
  title: z.string(),
  people: z.array(personSchema).describe('The other members, less those whom the caller blocks'),
  absentIds: z.array(id).nullable().describe("The caller's own answer, or null before it"),
});

export default async function attendanceRoutes(api) {
  const { db, clock, inTransaction } = api.services;

  api.get(
    '/api/me/attendance',
    {
      schema: {
        summary: 'The ended meetups about which the caller can say who came, in one page',
        response: { 200: listOf(questionSchema) },
      },
    },
    async ({ viewer }) => ({ items: await readQuestions(db, viewer.id, clock.now()), next: null })
  );

  api.put(
    '/api/meetups/:id/attendance',
    {
      schema: {
        summary: 'Say who did not come. It can be corrected until the chat closes',
        params: idParams,
        body: z.object({ absentIds: z.array(id).max(PARTICIPANTS.max) }),
        response: { 200: done },
      },
    },
    async ({ viewer, params, body }) => {
      const absentIds = [...new Set(body.absentIds)];
      await inTransaction((tx) => saveAnswer(tx, params.id, viewer.id, absentIds));
      return {};
    }
  );
}
