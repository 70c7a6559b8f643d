import { HOUR_MS, MINUTE_MS, toMs } from '../../rules/time.js';
import { button, field, shown } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { chooseFromMenu, detailPath, pickPlace, PLACES, withPlaces } from './support/meetups.js';

test.use({ serverOptions: withPlaces });

test('an edit reaches a guest live, and keeps a change made meanwhile', async ({
  server,
  openApp,
}) => {
  const host = await server.person({ birthDate: '1980-01-01' });
  const guest = await server.person({ birthDate: '2000-01-01' });
  const meetup = await host.host();
  await guest.join(meetup);
  const guestPage = await openApp({ as: guest, path: detailPath(meetup) });
  const page = await openApp({ as: host, path: detailPath(meetup) });

  await chooseFromMenu(page, 'Edit');
  await field(page, 'Title').fill('저녁 먹고 커피 한잔');
  await field(page, 'From age').fill('40');
  await button(page, 'Save').click();
  await expect(shown(page, /would exclude someone/)).toBeVisible();

  const startAt = new Date(toMs(meetup.startAt) + HOUR_MS).toISOString();
  await host.patch(`/api/meetups/${meetup.id}`, { startAt });
  await field(page, 'From age').fill('');
  await button(page, 'More people').click();
  await button(page, 'Save').click();

  await expect(shown(page, '2/5 · 3 seats left')).toBeVisible();
  await expect(shown(guestPage, '저녁 먹고 커피 한잔')).toBeVisible();
  expect(await host.get(`/api/meetups/${meetup.id}`)).toMatchObject({ startAt });
});

test('after the start, only the place and the note can change', async ({ server, openApp }) => {
  const host = await server.person();
  const meetup = await host.host();
  server.clock.advance(HOUR_MS + MINUTE_MS);
  const page = await openApp({ as: host, path: detailPath(meetup) });
  await expect(shown(page, 'In progress')).toBeVisible();

  await chooseFromMenu(page, 'Edit');
  await pickPlace(page, '합정', PLACES.cafe.name);
  await expect(field(page, 'Title')).toHaveCount(0);
  await field(page, 'Note for members').fill('2층 창가');
  await button(page, 'Save').click();

  await expect(shown(page, "Host's note: 2층 창가")).toBeVisible();
  await expect(shown(page, PLACES.cafe.address)).toBeVisible();
});
