import * as z from 'zod';
import { createHealthCheck } from '../runtime/health.js';
import { Refusal } from '../runtime/Refusal.js';
import { configSchema, readConfig } from './config.js';

const config = { access: 'public' };

export default async function serviceRoutes(api) {
  const canWrite = createHealthCheck(api.services);
  api.get(
    '/api/health',
    {
      config,
      schema: {
        summary: '200 while the database takes writes',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      if (!(await canWrite()))
        throw new Refusal(503, 'server_error', 'The database takes no writes.');
      return { status: 'ok' };
    }
  );

  api.get(
    '/api/config',
    { config, schema: { summary: 'What the app needs to know', response: { 200: configSchema } } },
    () => readConfig(api.services)
  );

  api.get('/api/openapi.json', { config, schema: { summary: 'This reference' } }, async () =>
    api.swagger()
  );
}
