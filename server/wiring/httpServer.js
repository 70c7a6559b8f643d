import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { readDocuments } from '../pages/documents.js';
import { webPages } from '../pages/webPages.js';
import { serveMetrics } from '../runtime/metrics.js';
import { parseBodies } from '../http/bodies.js';
import { sendError } from '../http/errors.js';
import { guardRoutes } from '../http/guard.js';
import { secureApi } from '../http/securityHeaders.js';
import { shedLoad } from '../http/shedding.js';
import { filterPublicText } from '../wordFilter/publicText.js';

const { version } = createRequire(import.meta.url)('../../package.json');

const REFERENCE = {
  openapi: '3.1.0',
  info: { title: 'Beongae', version },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

/** Every `*.routes.js`, `*.events.js` and `*.jobs.js` under `server/` is a Fastify plugin. */
async function features(api) {
  secureApi(api, api.services.settings);
  guardRoutes(api);
  await filterPublicText(api);
  await api.register(autoload, {
    dir: fileURLToPath(new URL('..', import.meta.url)),
    matchFilter: /\.(routes|events|jobs)\.js$/,
    dirNameRoutePrefix: false,
  });
}

export async function createHttpServer(services) {
  const { settings, log } = services;
  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: 1_000_000,
    requestTimeout: 60_000,
    // On a busy machine, loading the features or the demo's samples outlasts the default 10 s.
    pluginTimeout: 0,
    frameworkErrors: sendError,
  });
  const routes = [];
  http.decorate('services', services);
  http.decorate('documents', await readDocuments(settings));
  http.decorate('apiRoutes', routes);
  http.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/api/') && method !== 'HEAD') routes.push(`${method} ${url}`);
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendError);
  parseBodies(http);
  if (settings.metricsPort) await serveMetrics(http, services);

  // Expo's development server is another origin.
  if (settings.demo)
    await http.register(cors, {
      methods: '*',
      exposedHeaders: ['date', 'list-reach', 'retry-after'],
    });
  shedLoad(http);
  await http.register(swagger, { openapi: REFERENCE, transform: jsonSchemaTransform });
  await http.register(features);
  await http.register(webPages);
  return http;
}
