import { reportSchema } from '../../rules/schemas/report.js';
import { fileReport } from './reports.js';
import { filedReportSchema } from './shapes.js';

const REPORTS_PER_USER = { count: 30, perSeconds: 3600 };

export default async function reportRoutes(api) {
  const { inTransaction, defineLimit } = api.services;
  const spendReport = defineLimit('report', REPORTS_PER_USER);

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
      await spendReport(viewer.id);
      return inTransaction((tx) => fileReport(tx, viewer.id, body));
    }
  );
}
