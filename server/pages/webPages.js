import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { id } from '../../rules/schemas/fields.js';
import { securePages } from '../http/securityHeaders.js';
import { Refusal } from '../runtime/Refusal.js';
import { appLinkFiles } from './appLinks.js';
import { appPage, invitationTags, WEB_BUILD } from './appPage.js';
import { documentPage } from './documentPage.js';
import { readInvitation } from './invitation.js';

const HASHED_NAME = /[0-9a-f]{32}/;
const DOCUMENT_PATHS = {
  policy: '/policy',
  deletion: '/delete-account',
  childSafety: '/child-safety',
};
const NOT_AN_APP_ADDRESS = /^\/(api|\.well-known)($|[/?])|^[^?]*\.\w+($|\?)/;

const sendPage = (reply, html) =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);

/** All that is not under /api: the web app, and the pages that need neither sign-in nor scripts. */
export async function webPages(pages) {
  const { services } = pages;
  const { settings } = services;
  const unlisted = { schema: { hide: true } };
  const addPage = (path, handler) =>
    [path, `${path}/`].map((url) => pages.get(url, unlisted, handler));
  await securePages(pages, settings);
  await pages.register(staticFiles, {
    root: fileURLToPath(WEB_BUILD),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
      ),
  });

  const { ko, en } = pages.documents;
  for (const [name, path] of Object.entries(DOCUMENT_PATHS)) {
    const html = documentPage({ ko: ko[name], en: en[name] });
    addPage(path, (request, reply) => sendPage(reply, html));
  }
  for (const [name, content] of Object.entries(appLinkFiles(settings))) {
    pages.get(`/.well-known/${name}`, unlisted, async () => content);
  }

  addPage('/m/:id', async ({ params, headers, protocol, host }, reply) => {
    const { success, data: meetupId } = id.safeParse(params.id);
    const invitation = success && (await readInvitation(services, meetupId));
    // The programs that draw a link's preview often name no language.
    const language = /^en/i.test(headers['accept-language']) ? 'en' : 'ko';
    const origin = settings.publicUrl?.replace(/\/$/, '') ?? `${protocol}://${host}`;
    const path = `/m/${meetupId}`;
    const tags = invitation ? invitationTags(invitation, { language, origin, path }) : [];
    return sendPage(reply, await appPage(settings, tags));
  });

  const sendApp = async (request, reply) => sendPage(reply, await appPage(settings));
  pages.get('/', unlisted, sendApp);
  // The app routes its own addresses.
  pages.setNotFoundHandler((request, reply) => {
    const isAppAddress = request.method === 'GET' && !NOT_AN_APP_ADDRESS.test(request.url);
    if (isAppAddress) return sendApp(request, reply);
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
}
