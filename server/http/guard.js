import { refusalSchema } from './schemas.js';

const PER_USER = { count: 1200, perSeconds: 60 };
// Wide, because a carrier puts thousands of phones behind one address.
const PER_ADDRESS = { count: 30_000, perSeconds: 60 };

/**
 * A route names who may call it in `config.access`: `public`, or a level of `requireAccess`.
 * The default is `member`. The handler finds `request.viewer` and `request.claims`.
 */
export function guardRoutes(api) {
  const { tokens, authorize, defineLimit } = api.services;
  const spendAsUser = defineLimit('user', PER_USER);
  const spendAsAddress = defineLimit('address', PER_ADDRESS);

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
    const { access = 'member' } = request.routeOptions.config;
    reply.header('cache-control', 'no-store');
    if (access === 'public') {
      await spendAsAddress(request.ip);
      return;
    }
    request.claims = tokens.read(request.headers.authorization?.replace(/^Bearer +/i, ''));
    await spendAsUser(request.claims.sub);
    request.viewer = await authorize(request.claims, access);
  });
}
