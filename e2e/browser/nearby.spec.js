import { centerOf } from '../../rules/distance.js';
import { MINUTE_MS } from '../../rules/time.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { MANGWON } from '../../server/testing/people.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { tap } from './support/controls.js';
import { expect, expectAccessible, SMALL_PHONE, test } from './support/fixtures.js';
import { browseFrom, cardsOf, containing, COORDINATES, HOME } from './support/nearby.js';

const { 신촌동: SINCHON } = sampleDongs();
const times = (count, plan) => Array.from({ length: count }, (_, index) => plan(index));
const expectCards = (page, ...texts) => expect(cardsOf(page)).toHaveText(containing(...texts));

test.beforeEach(({ server }) => {
  setClockToNoon(server);
});

test('acceptance 3: Empty list', async ({ server, openApp }) => {
  await plantMeetups(server, [{ at: pointAt(HOME, 3.1) }]);
  const page = await openApp({ as: await server.person() });
  await expect(page.getByText('No meetups nearby yet')).toBeVisible();
  await expect(page.getByText('Within 3 km of 망원1동 center')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Create');
  await expect(page).toHaveURL(/meetup-form/);
});

test('acceptance 10: Rounded distance', async ({ server, openApp }) => {
  const host = await server.person({ neighborhoods: [SINCHON] });
  const venue = { lat: 37.556, lng: 126.92 };
  await host.host({ placeLat: venue.lat, placeLng: venue.lng });
  const answers = [];
  const page = await openApp({
    as: await server.person(),
    fix: pointAt(venue, 0.3),
    beforeLoad: (fresh) =>
      fresh.on('response', (response) => {
        if (/\/api\/(meetups|users)/.test(response.url()))
          answers.push(response.text().catch(() => ''));
      }),
  });
  await expectCards(page, '~0\\.5 km');
  await cardsOf(page).click();
  await page.getByText(host.nickname).first().click();
  await expect(page).toHaveURL(new RegExp(host.id));
  await expect(page.getByText('신촌동').last()).toBeVisible();

  const coordinates = (await Promise.all(answers)).join().match(COORDINATES);
  expect(new Set(coordinates)).toEqual(new Set([`${venue.lat}`, `${venue.lng}`]));
  await expect(page.locator('body')).not.toContainText(/(37|126)\.\d/);
});

test('the switcher and each filter narrow the list', async ({ server, openApp }) => {
  await plantMeetups(server, [
    { title: '이미 시작', at: HOME, inMinutes: -10 },
    { title: '곧 산책', at: pointAt(HOME, 1.2, 270), inMinutes: 30, category: 'walk' },
    { title: '남성 전용', at: HOME, inMinutes: 90, genderLimit: 'm' },
    { title: '신촌 저녁', at: centerOf(SINCHON), inMinutes: 400 },
    { title: '내일 공부', at: HOME, inMinutes: 1440, category: 'study' },
  ]);
  const me = await server.person({ neighborhoods: [MANGWON, SINCHON], gender: 'f' });
  const page = await openApp({ as: me, fix: HOME, viewport: SMALL_PHONE });
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
  await expectCards(page, '곧 산책.*~1\\.5 km.*12:30 PM.*1/4', '남성 전용.*Men only');
  await expectAccessible(page);
  await tap(page, '1 meetup under way');
  await expectCards(page, '이미 시작', '곧 산책', '남성 전용');

  await browseFrom(page, '신촌동');
  await expectCards(page, '신촌 저녁.*~0\\.5 km');
  await browseFrom(page, 'Both neighborhoods');
  await tap(page, 'Can join');
  await expectCards(page, '곧 산책', '신촌 저녁');
  await tap(page, 'Next 2 h');
  await expectCards(page, '곧 산책');
  await tap(page, 'Next 2 h');
  await tap(page, 'Studying');
  await tap(page, 'Show 1 other meetup');
  await expectCards(page, '내일 공부.*Tomorrow');
});

test('a new meetup, a seat taken and a cancellation show by themselves', async ({
  server,
  openApp,
}) => {
  const [me, host, guest] = await Promise.all(times(3, () => server.person()));
  const page = await openApp({ as: me, fix: HOME });
  await expect(page.getByText('No meetups nearby yet')).toBeVisible();
  const meetup = await host.host({ maxParticipants: 2 });
  await expectCards(page, '1/2');
  await guest.join(meetup);
  await expectCards(page, '2/2 Full');
  await host.post(`/api/meetups/${meetup.id}/cancel`);
  await expectCards(page);

  await server.restart(() =>
    server.db.updateTable('meetups').set({ cancelledAt: null, version: 9 }).execute()
  );
  await expectCards(page, '2/2 Full');
});

test('cards keep their places under a finger, and when scrolled', async ({ server, openApp }) => {
  await plantMeetups(
    server,
    times(30, (index) => ({ title: `모임 ${index}번`, at: HOME, inMinutes: 100 + index }))
  );
  const [me, host, guest] = await Promise.all(times(3, () => server.person()));
  const startingIn = (minutes) => new Date(server.clock.now() + minutes * MINUTE_MS).toISOString();
  const touched = await host.host({ title: '누르고 있는 모임', startAt: startingIn(60) });
  const page = await openApp({ as: me, hasTouch: true });
  await expect(cardsOf(page).first()).toContainText(touched.title);

  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 8, y: 300 });
  await host.host({ title: '끼어든 모임', startAt: startingIn(30) });
  await guest.join(touched);
  await expect(cardsOf(page).first()).toContainText(/누르고 있는 모임.*2\/4/);
  await touch('touchEnd');
  await expect(cardsOf(page).first()).toContainText('끼어든 모임');

  const watched = cardsOf(page).filter({ hasText: '모임 5번' });
  await watched.evaluate((card) => card.scrollIntoView({ block: 'center' }));
  const before = await watched.boundingBox();
  await host.host({ title: '위에 생긴 모임', startAt: startingIn(20) });
  await expect(cardsOf(page).first()).toContainText('위에 생긴 모임');
  expect((await watched.boundingBox()).y).toBeCloseTo(before.y, -1);
});

test('pulling the list down loads it again', async ({ server, openApp }) => {
  const [{ id }] = await plantMeetups(server, [{ title: '예전 제목', at: HOME }]);
  const page = await openApp({ as: await server.person(), hasTouch: true });
  await expectCards(page, '예전 제목');
  await server.db
    .updateTable('meetups')
    .set({ title: '바뀐 제목', version: 2 })
    .where('id', '=', id)
    .execute();
  server.clock.advance(MINUTE_MS);

  const devtools = await page.context().newCDPSession(page);
  for (const [type, y] of [
    ['touchStart', 450],
    ['touchMove', 500],
    ['touchMove', 600],
    ['touchEnd'],
  ]) {
    await devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: y ? [{ x: 200, y }] : [],
    });
  }
  await expectCards(page, '바뀐 제목');
});

test('the list is right when early pages are out of range and a tie spans pages', async ({
  server,
  openApp,
}) => {
  await plantMeetups(server, [
    ...times(110, () => ({ title: '범위 밖', at: pointAt(HOME, 3.3), inMinutes: 30 })),
    ...times(90, (index) => ({ title: `${index}번째 `, at: pointAt(HOME, 0.1 + index * 0.03) })),
  ]);
  const page = await openApp({
    as: await server.person(),
    beforeLoad: (fresh) =>
      fresh.addInitScript(() => {
        globalThis.firsts = new Set();
        new MutationObserver(() => {
          const card = document.querySelector('[data-testid=meetup-card]');
          globalThis.firsts.add(
            card?.textContent.match(/\d+번째/)[0] ??
              document.body?.textContent.match(/No meetups/)?.[0]
          );
        }).observe(document, { childList: true, subtree: true });
      }),
  });
  await expect(cardsOf(page)).toContainText(times(5, (index) => `${index}번째`));
  expect(await page.evaluate(() => [...globalThis.firsts].filter(Boolean))).toEqual(['0번째']);
});

test('offline, the last list shows with its age, also after a restart', async ({
  server,
  openApp,
}) => {
  // A phone that starts offline has only its own clock. Next 2 h holds these at any hour.
  server.clock.set(Date.now());
  const host = await server.person();
  await host.host({ title: '저장된 모임' });
  const page = await openApp({ as: await server.person(), fix: HOME });
  await tap(page, 'Next 2 h');
  await expectCards(page, '저장된 모임');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline · updated just now')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create' })).toBeDisabled();
  await host.host({ title: '그사이 생긴 모임' });
  await page.context().setOffline(false);
  await expectCards(page, '저장된 모임', '그사이 생긴 모임');

  // A phone has its code installed, so only the API and the socket are cut.
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await tap(page, 'Next 2 h');
  await expect(page.getByText(/^Offline · updated/)).toBeVisible();
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
  await expectCards(page, '저장된 모임', '그사이 생긴 모임');
});

test('a GPS that never answers holds nothing up', async ({ server, openApp }) => {
  await plantMeetups(server, [{ title: '기다리지 않는 모임', at: HOME }]);
  const page = await openApp({
    as: await server.person(),
    fix: HOME,
    beforeLoad: (fresh) =>
      fresh.addInitScript(() => {
        navigator.geolocation.getCurrentPosition = () => {};
      }),
  });
  await expectCards(page, '기다리지 않는 모임');
  await expect(page.getByText('Within 3 km of 망원1동 center')).toBeVisible();
});
