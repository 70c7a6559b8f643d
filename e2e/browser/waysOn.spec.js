import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { MANGWON } from '../../server/testing/people.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { centerOf, distanceKm } from '../../rules/distance.js';
import { banner, button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { detailPath, FORM, submitNewMeetup, TITLE } from './support/meetups.js';
import { cardsOf, containing, HOME } from './support/nearby.js';

const fromNow = (server, ms) => new Date(server.clock.now() + ms).toISOString();

test.beforeEach(({ server }) => setClockToNoon(server));

test('an empty Home offers an alert, which tells of the next meetup', async ({
  server,
  openApp,
}) => {
  const me = await server.person();
  const page = await openApp({ as: me });
  await tap(page, 'Tell me when one opens');
  const sheet = page.getByRole('dialog');
  await tap(sheet, 'Walks');
  await expectAccessible(page);
  await tap(sheet, 'Turn on');
  await expect(button(page, 'Alert on: Walks')).toBeVisible();

  await (await server.person()).host({ category: 'walk', title: '한강 저녁 산책' });
  await server.runJobs();
  await expect(banner(page, '한강 저녁 산책')).toBeVisible();

  await page.goto(`${server.url}/me/neighborhoods`);
  await tap(page, 'Alert on: Walks');
  await tap(page, 'Turn off');
  await expect(button(page, 'Tell me when one opens')).toBeVisible();
});

test('away from home, an empty Home offers Verify and my neighborhood', async ({
  server,
  openApp,
}) => {
  const kmFromHome = (dong) => distanceKm(centerOf(dong), HOME);
  const [away] = Object.values(sampleDongs()).sort((a, b) => kmFromHome(b) - kmFromHome(a));
  await (await server.person()).host({ placeLat: HOME.lat, placeLng: HOME.lng });
  const page = await openApp({ as: await server.person(), fix: centerOf(away) });
  await expect(button(page, 'Verify neighborhood')).toBeVisible();
  await expect(button(page, 'Create')).toHaveCount(0);

  await plantMeetups(server, [{ at: pointAt(centerOf(away), 0.1), title: '낯선 동네 모임' }]);
  await tap(page, `See 1 meetup near ${MANGWON.name}`);
  await expect(cardsOf(page)).toHaveText(containing(TITLE));
  await expect(cardsOf(page)).not.toContainText('Verify to join');

  const visitor = await openApp({ as: await server.person(), fix: centerOf(away) });
  await expect(cardsOf(visitor)).toHaveText(containing('낯선 동네 모임.*Verify to join'));
});

test('a freed seat is announced, and joining names the meetups that it overlaps', async ({
  server,
  openApp,
}) => {
  const [host, guest, me] = [await server.person(), await server.person(), await server.person()];
  const meetup = await host.host({ maxParticipants: 2 });
  await guest.join(meetup);
  await me.host({ title: '앞선 내 모임', startAt: fromNow(server, 30 * MINUTE_MS) });
  await me.host({ title: '뒤이은 내 모임', startAt: fromNow(server, 90 * MINUTE_MS) });
  const page = await openApp({ as: me, path: detailPath(meetup) });
  await tap(page, 'Tell me if a seat opens');
  await expect(button(page, 'Stop waiting for a seat')).toBeVisible();

  await guest.post(`/api/meetups/${meetup.id}/leave`);
  await expect(shown(page, /overlaps/)).toHaveText(/앞선 내 모임.*뒤이은 내 모임/);
  expect((await me.get('/api/notifications')).items).toMatchObject([{ kind: 'seat_opened' }]);
  await tap(page, 'Join');
  await expect(button(page, 'Open chat')).toBeVisible();
});

test('my running meetup tops Home, and once cancelled a guest hosts it again', async ({
  server,
  openApp,
}) => {
  const [host, me] = [await server.person(), await server.person()];
  const meetup = await host.host({ description: '가볍게 이야기해요', maxParticipants: 6 });
  await host.host({ title: '다른 사람의 모임', startAt: fromNow(server, 2 * HOUR_MS) });
  await me.join(meetup);
  await host.patch(`/api/meetups/${meetup.id}`, { note: '2층 창가' });
  server.clock.advance(HOUR_MS + MINUTE_MS);
  const page = await openApp({ as: me });
  await expect(cardsOf(page)).toHaveText(containing(`${TITLE}.*2/6.*Joined`, '다른 사람의 모임'));
  await expect(shown(page, 'under way')).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: /Open chat.*2층 창가/ }).click();

  await host.post(`/api/meetups/${meetup.id}/cancel`);
  await tap(page, 'Host it again');
  await expect(field(page, 'Description')).toHaveValue('가볍게 이야기해요');
  const rival = await openApp({ as: host, path: `${FORM}?repeatOf=${meetup.id}` });
  await expect(field(rival, 'Title')).toHaveValue(TITLE);
  await submitNewMeetup(page);
  await expect(shown(page, '1/6 · 5 seats left')).toBeVisible();
  const [again] = (await me.get('/api/me/meetups')).items;
  expect(Date.parse(again.startAt) - server.clock.now()).toBeLessThan(20 * MINUTE_MS);
  await tap(rival, 'See it');
  await expect(button(rival, 'Join')).toBeVisible();
  const { items } = await host.get('/api/notifications');
  expect(items[0]).toMatchObject({ kind: 'invited', actor: { id: me.id } });
});

test('a request carries a line, and turning approval off seats it', async ({ server, openApp }) => {
  const host = await server.person();
  const meetup = await host.host({ approvalRequired: true });
  const page = await openApp({ as: await server.person(), path: detailPath(meetup) });
  await tap(page, 'Add a line for the host');
  await field(page, 'Your line to the host').fill('근처에 살아요');
  await tap(page.getByRole('dialog'), 'Request to join');
  await expect(button(page, 'Edit your line')).toBeVisible();

  const hostPage = await openApp({ as: host, path: `${detailPath(meetup)}/requests` });
  await expect(shown(hostPage, '근처에 살아요')).toBeVisible();
  await host.patch(`/api/meetups/${meetup.id}`, { approvalRequired: false });
  await expect(button(page, 'Open chat')).toBeVisible();
  await expect(shown(hostPage, 'No requests waiting')).toBeVisible();
});
