import * as z from 'zod';
import { dongCode } from '../../rules/schemas/fields.js';
import { done } from '../http/schemas.js';
import { neighborhoodSchema } from './shapes.js';
import { removeNeighborhood, verifyNeighborhood } from './verify.js';

export default async function neighborhoodRoutes(api) {
  const { inTransaction } = api.services;

  api.post(
    '/api/me/neighborhoods',
    {
      schema: {
        summary: 'Verify the dong that the phone found itself in, or renew it',
        body: z.object({
          code: dongCode,
          accuracyM: z.number().min(0).describe('Of the fix, in metres. Checked, and not stored.'),
          part: z
            .string()
            .max(16)
            .nullish()
            .describe("The id of one of the dong's parts. Absent: its own centre"),
          replace: dongCode.nullish().describe('The neighborhood to drop for a new one'),
        }),
        response: { 200: neighborhoodSchema },
      },
    },
    ({ viewer, body }) => inTransaction((tx) => verifyNeighborhood(tx, viewer.id, body))
  );

  api.delete(
    '/api/me/neighborhoods/:code',
    {
      schema: {
        summary: 'Give up a neighborhood',
        params: z.object({ code: dongCode }),
        response: { 200: done },
      },
    },
    async ({ viewer, params }) => {
      await inTransaction((tx) => removeNeighborhood(tx, viewer.id, params.code));
      return {};
    }
  );
}
