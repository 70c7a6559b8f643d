import { HOUR_MS, MINUTE_MS, toMs } from '../../rules/time.js';
import { banner, button, field, shown, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  advanceClocks,
  chooseFromMenu,
  detailPath,
  pickPlace,
  PLACES,
  submitNewMeetup,
  withPlaces,
} from './support/meetups.js';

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

test('after the start, the place and the note can still change', async ({ server, openApp }) => {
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

test('a form left open past the start saves what can still change', async ({ server, openApp }) => {
  const host = await server.person();
  const meetup = await host.host();
  const page = await openApp({ as: host, path: detailPath(meetup) });
  await chooseFromMenu(page, 'Edit');
  await field(page, 'Title').fill('너무 늦은 제목');
  await field(page, 'Note for members').fill('2층 창가');
  await advanceClocks(server, page, HOUR_MS + MINUTE_MS);
  await expect(shown(page, /Only changes to the place/)).toBeInViewport();
  await tap(page, 'Save');
  await expect(shown(page, "Host's note: 2층 창가")).toBeVisible();
  await expect(shown(page, meetup.title)).toBeVisible();
});

test('the next shop is a new place, and a move under one name says how far', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await server.person(), await server.person()];
  const meetup = await host.host({ placeName: '망원역 1번 출구' });
  await guest.join(meetup);
  const page = await openApp({ as: guest });
  await shown(page, meetup.title).first().waitFor();
  await host.patch(`/api/meetups/${meetup.id}`, { placeName: '망원역 6번 출구' });
  await expect(banner(page, /Place: .*1번 출구 → 망원역 6번 출구/)).toBeVisible();
  await host.patch(`/api/meetups/${meetup.id}`, { placeLat: meetup.placeLat + 0.0027 });
  await expect(banner(page, '300 m away')).toBeVisible();
});

test('a guest hosts a cancelled meetup again, as early as it may start', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await server.person(), await server.person()];
  const meetup = await host.host();
  await guest.join(meetup);
  server.clock.advance(50 * MINUTE_MS);
  await host.post(`/api/meetups/${meetup.id}/cancel`, { reason: '야근이 생겼어요' });
  const page = await openApp({ as: guest, path: detailPath(meetup) });
  await expect(shown(page, 'Why it was cancelled: 야근이 생겼어요')).toBeInViewport();
  await tap(page, 'Host it again');
  await field(page, 'Title').waitFor();
  const start = page.getByRole('button', { name: /(AM|PM)$/ });
  const first = await start.textContent();
  await advanceClocks(server, page, 2 * MINUTE_MS);
  await expect(start).not.toHaveText(first);
  await submitNewMeetup(page);
  const [again] = (await guest.get('/api/me/meetups?role=hosted')).items;
  expect(toMs(again.startAt) - server.clock.now()).toBeLessThan(17 * MINUTE_MS);
});
