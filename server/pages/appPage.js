import { readFile } from 'node:fs/promises';
import escapeHtml from 'escape-html';
import { invitationLine } from '../../rules/invitation.js';

export const WEB_BUILD = new URL('../../app/dist/', import.meta.url);

const meta = (kind, name, content) => `<meta ${kind}="${name}" content="${escapeHtml(content)}">`;

/** The picture is the same for every meetup, so it gives nothing away. */
export const invitationTags = (invitation, { language, origin, path }) => [
  meta('property', 'og:type', 'website'),
  meta('property', 'og:site_name', language === 'ko' ? '번개' : 'Beongae'),
  meta('property', 'og:title', invitation.title),
  meta('property', 'og:description', invitationLine(invitation, language)),
  meta('property', 'og:url', origin + path),
  meta('property', 'og:image', `${origin}/invitation.png`),
  meta('property', 'og:image:width', '1200'),
  meta('property', 'og:image:height', '630'),
];

/** The web app's page, with `tags` in its head. */
export async function appPage({ demo, appId }, tags = []) {
  // What the app must know before it has asked anything: see app/device/pageFlags.js.
  const flags = [demo && 'demo', appId && 'phone-app'].filter(Boolean).join(' ');
  const page = await readFile(new URL('index.html', WEB_BUILD), 'utf8');
  return page.replace('</head>', (end) => [meta('name', 'flags', flags), ...tags, end].join('\n'));
}
