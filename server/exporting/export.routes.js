import { Readable } from 'node:stream';
import { exportPersonalData } from './personalData.js';

export default async function exportRoutes(api) {
  const { db, clock, shares } = api.services;

  api.get(
    '/api/me/export',
    { schema: { summary: 'All that the service holds of the caller, as a JSON file' } },
    async ({ viewer }, reply) => {
      await shares.spend('exports', viewer.id);
      const pieces = exportPersonalData(db, viewer.id, clock.now());
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="beongae-data.json"')
        .send(Readable.from(pieces, { objectMode: false }));
    }
  );
}
