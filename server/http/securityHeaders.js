import helmet from '@fastify/helmet';

const tileOrigin = (template) =>
  new URL(template.replace('{s}', 's')).origin.replace('//s.', '//*.');

/** Pages get the whole policy. JSON cannot run anything, and needs only not to be sniffed. */
export function securePages(pages, { demo, mapTileUrl }) {
  return pages.register(helmet, {
    // The demo is served over plain HTTP, on this machine or the local network.
    strictTransportSecurity: !demo,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...(mapTileUrl ? [tileOrigin(mapTileUrl)] : [])],
        connectSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: demo ? null : [],
      },
    },
  });
}

export function secureApi(api, { demo }) {
  api.addHook('onRequest', (request, reply, next) => {
    reply.header('x-content-type-options', 'nosniff');
    if (!demo) reply.header('strict-transport-security', 'max-age=31536000; includeSubDomains');
    next();
  });
}
