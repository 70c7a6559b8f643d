import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { Refusal } from '../runtime/Refusal.js';
import { securePages } from './securityHeaders.js';

const WEB_BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));
const HASHED_NAME = /[0-9a-f]{32}/;

export async function webApp(pages) {
  await securePages(pages, pages.services.settings);
  await pages.register(staticFiles, {
    root: WEB_BUILD,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
      ),
  });

  // The app routes its own addresses, such as a shared meetup's link.
  pages.setNotFoundHandler((request, reply) => {
    const isAppAddress =
      request.method === 'GET' && !/^\/api($|[/?])|^[^?]*\.\w+($|\?)/.test(request.url);
    if (isAppAddress) return reply.sendFile('index.html');
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
}
