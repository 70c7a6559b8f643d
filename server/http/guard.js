import { networkOf } from './addresses.js';
import { EXITS } from './exits.js';
import { refusalSchema } from './schemas.js';

/**
 * A route names who may call it in `config.access`: `public`, or a level of `requireAccess`.
 * The default is `member`. The handler finds `request.viewer` and `request.claims`.
 */
export function guardRoutes(api) {
  const { tokens, authorize, shares } = api.services;

  api.decorateRequest('viewer', null);
  api.decorateRequest('claims', null);

  api.addHook('onRoute', (route) => {
    route.schema = {
      security: route.config?.access === 'public' ? [] : [{ bearer: [] }],
      ...route.schema,
      response: { ...route.schema?.response, '4xx': refusalSchema },
    };
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access = 'member', method, url } = request.routeOptions.config;
    reply.header('cache-control', 'no-store');
    if (access === 'public') {
      await shares.spend('requestsPerAddress', networkOf(request.ip));
      return;
    }
    request.claims = tokens.read(request.headers.authorization?.replace(/^Bearer +/i, ''));
    const route = `${method} ${url}`;
    const { sub } = request.claims;
    await (EXITS.has(route)
      ? shares.spend('exits', `${route} ${sub}`)
      : shares.spend('requests', sub));
    request.viewer = await authorize(request.claims, access);
  });
}
