import sharp from 'sharp';
import { MANGWON } from '../../server/testing/people.js';
import { setClockToNoon } from '../../server/testing/plantMeetups.js';
import { banner, button, confirm, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import {
  chooseFromMenu,
  detailPath,
  FORM,
  pickPlace,
  PLACES,
  submitNewMeetup,
  TITLE,
  withPlaces,
} from './support/meetups.js';

test.use({ serverOptions: withPlaces });

const withShareSheet = (page) =>
  page.addInitScript(() => (navigator.share = async (content) => (window.shared = content)));
const shared = (page) => page.evaluate(() => window.shared);

test('he sees a plain figure; when he joins she is told, and has the host remove him', async ({
  server,
  openApp,
}) => {
  const host = await server.person();
  const her = await server.person({ nickname: '라떼' });
  const him = await server.person({ nickname: '불청객' });
  const portrait = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  await her.put('/api/me/photo', await portrait.jpeg().toBuffer());
  const meetup = await host.host();
  const path = detailPath(meetup);
  await her.join(meetup);

  const hisPage = await openApp({ as: him, path });
  const photo = hisPage.locator('img[src*="guest-photos"]');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await expect(button(hisPage, '라떼')).toHaveCount(0);
  await her.put(`/api/blocks/${him.id}`);
  await hisPage.reload();
  await expect(shown(hisPage, "Only members see the guests' names.")).toBeVisible();
  await expect(photo).toHaveCount(0);

  const page = await openApp({ as: her });
  await shown(page, meetup.title).first().waitFor();
  await tap(hisPage, 'Join');
  await banner(page, 'Someone you blocked').click();
  await expect(button(page, 'Leave')).toBeInViewport();
  await tap(page, 'Ask the host to remove them');
  await expect(shown(page, 'The host has been asked')).toBeVisible();
  await expectAccessible(page);

  const hostPage = await openApp({ as: host, path });
  await tap(hostPage, 'Remove 불청객');
  await confirm(hostPage, 'Remove');
  await expect(hisPage.getByRole('status')).toContainText('no longer in this meetup');
  await expect(shown(page, 'Someone you blocked')).toHaveCount(0);
});

test('advice comes once, after a join of two taps, and a friend can be told', async ({
  server,
  openApp,
}) => {
  setClockToNoon(server);
  const meetup = await (await server.person()).host();
  const page = await openApp({ as: await server.person(), beforeLoad: withShareSheet });
  await page.getByRole('button', { name: meetup.title }).click();
  await button(page, 'Join').waitFor();
  await expect(shown(page, 'Before you meet')).toHaveCount(0);
  await tap(page, 'Join');
  await expect(button(page, 'Open chat')).toBeVisible();
  await expect(shown(page, /call 112/)).toBeInViewport();
  await tap(page, 'Tell a friend');
  const text = expect.stringMatching(
    `${meetup.title}\nPlace: ${meetup.placeName}.*\nStarts: .*\nEnds: `
  );
  await expect.poll(() => shared(page)).toEqual({ text });

  await page.reload();
  await chooseFromMenu(page, 'Tell a friend');
  await expect.poll(() => shared(page)).toEqual({ text });
  await expect(shown(page, 'Before you meet')).toHaveCount(0);
});

test('someone who left too often is told why, and how long to wait', async ({
  server,
  openApp,
}) => {
  const meetup = await (await server.person()).host();
  const guest = await server.person();
  server.services.settings.rateLimitScale = 1;
  for (let round = 0; round < 3; round++) {
    await guest.join(meetup);
    await guest.post(`/api/meetups/${meetup.id}/leave`);
  }
  const page = await openApp({ as: guest, path: detailPath(meetup) });
  await tap(page, 'Join');
  await expect(shown(page, /left meetups often.*in 24 h/)).toBeInViewport();
});

test('a host sees who is waiting, before and after posting, and is offered Share', async ({
  server,
  openApp,
}) => {
  for (let count = 0; count < 6; count++) {
    const neighbor = await server.person();
    await neighbor.put(`/api/me/neighborhoods/${MANGWON.code}/alert`, { categories: ['walk'] });
  }
  const page = await openApp({ as: await server.person(), path: FORM, beforeLoad: withShareSheet });
  const waiting = shown(page, '5 or more neighbors are waiting for a walk');
  await page.getByRole('radio', { name: 'Walk' }).click();
  await expect(waiting).toBeInViewport();
  await field(page, 'Title').fill(TITLE);
  await pickPlace(page, '망원', PLACES.station.name);
  await submitNewMeetup(page);
  await expect(waiting).toBeInViewport();
  await tap(page, 'Share the link');
  await expect.poll(() => shared(page)).toMatchObject({ url: page.url() });
});
