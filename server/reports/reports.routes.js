import { reportSchema } from '../../rules/schemas/report.js';
import { fileReport } from './reports.js';
import { filedReportSchema } from './shapes.js';

export default async function reportRoutes(api) {
  const { inTransaction, shares } = api.services;

  api.post(
    '/api/reports',
    {
      schema: {
        summary: 'Report a user, a meetup or a message',
        body: reportSchema,
        response: { 200: filedReportSchema },
      },
    },
    async ({ viewer, body }) => {
      await shares.spend('reports', viewer.id);
      return inTransaction((tx) => fileReport(tx, viewer.id, body));
    }
  );
}
