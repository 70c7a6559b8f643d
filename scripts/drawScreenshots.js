import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../app/palette.js';
import { launchBrowser, openPhone, PHONE } from '../e2e/browser/support/browser.js';
import { MINUTE_MS, toMs } from '../rules/time.js';
import { readSamplePeople } from '../server/demo/samplePeople.js';
import { sendAs } from '../server/testing/accounts.js';
import { inChat } from '../server/testing/chatRoom.js';
import { startTestServer } from '../server/testing/startTestServer.js';
import { ROOT } from './lib/run.js';
import { ensureWebBuild } from './lib/webBuild.js';

// Redraws docs/screenshots.png from the demo's samples on the sample map.
const SCALE = 1.5;
const GAP = 16;
const FIX = { lat: 37.5562, lng: 126.9028, accuracy: 25 };

/** The samples on a weekday evening, with the language swap about to start and busy. */
async function stageEvening(server) {
  server.clock.set('2030-05-14T17:25:00+09:00');
  await server.runJobs();
  const callers = new Map(
    (await readSamplePeople(server.db)).map(({ id, role, nickname }) => [
      id,
      { nickname, ...server.caller(server.services.tokens.sign({ sub: id, role })) },
    ])
  );
  const [emma, alex] = ['Emma', 'Alex'].map((name) =>
    [...callers.values()].find(({ nickname }) => nickname.includes(name))
  );
  const { items } = await emma.get('/api/me/meetups');
  const meetup = items.find(({ status }) => status === 'open');
  const { id } = meetup;
  server.clock.set(toMs(meetup.startAt) - 40 * MINUTE_MS);
  await sendAs(alex, meetup, 'My train is slow. A bit later?');
  const startAt = new Date(toMs(meetup.startAt) + 15 * MINUTE_MS).toISOString();
  const proposal = await alex.post(`/api/meetups/${id}/proposals`, {
    clientId: randomUUID(),
    startAt,
  });
  await emma.put(`/api/meetups/${id}/proposals/${proposal.id}/vote`, { vote: 'yes' });
  const room = await inChat(emma, meetup);
  const { seq } = await room.say('Works for me!');
  await room.ask('room:read', { seq });
  room.socket.close();
  await alex.put(`/api/chats/${id}/arrival`, { arrival: 'late' });
  await emma.put(`/api/chats/${id}/arrival`, { arrival: 'on_my_way' });
  await server.runJobs();
  return { emma, meetup };
}

async function photograph(browser, url, { shows, tap, ...options }) {
  const page = await openPhone(browser, url, { fix: FIX, deviceScaleFactor: SCALE, ...options });
  await page.getByText(shows).first().waitFor();
  if (tap) await page.getByRole('button', { name: tap }).click();
  await page.mouse.move(0, 0);
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(1500);
  const picture = await page.screenshot();
  await page.context().close();
  return `<img src="data:image/png;base64,${picture.toString('base64')}">`;
}

await ensureWebBuild();
const server = await startTestServer({ samples: true });
const browser = await launchBrowser();
try {
  const { emma, meetup } = await stageEvening(server);
  const newcomer = await server.person({ nickname: 'Sample', neighborhoods: [] });
  const neighbor = await server.person({ nickname: 'Sample', gender: 'f' });
  const pictures = [];
  for (const screen of [
    { as: newcomer, path: '/verify', shows: 'Valid for 30 days' },
    { as: neighbor, path: '/', shows: meetup.title },
    { as: neighbor, path: '/map', shows: 'Sample map', tap: 'Zoom in' },
    { as: neighbor, path: `/m/${meetup.id}`, shows: 'Host ·' },
    { as: emma, path: `/m/${meetup.id}/chat`, shows: 'Works for me!' },
  ]) {
    pictures.push(await photograph(browser, server.url, screen));
  }
  const page = await browser.newPage({ deviceScaleFactor: SCALE });
  await page.setContent(`<!doctype html><style>
    body { display: flex; gap: ${GAP}px; width: max-content; margin: 0; padding: ${GAP}px; background: ${colors.desk} }
    img { width: ${PHONE.width}px; padding: 12px 0; border-radius: 28px; background: ${colors.page} }
  </style>${pictures.join('')}`);
  await sharp(await page.locator('body').screenshot())
    .png({ palette: true, dither: 0 })
    .toFile(path.join(ROOT, 'docs/screenshots.png'));
} finally {
  await browser.close();
  await server.close();
}
