import { centerOf } from '../../rules/distance.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { setMeetupHidden } from '../../server/meetups/hiding.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { button, openTab, shown, tap } from './support/controls.js';
import { expect, setFix, test } from './support/fixtures.js';
import { cardsOf, containing, HOME } from './support/nearby.js';

const expectCards = (page, ...texts) => expect(cardsOf(page)).toHaveText(containing(...texts));
const offlineBanner = (page) => shown(page, /^Offline/);
const SERVER_ERROR = 'Something went wrong on the server';

const resume = (page) =>
  page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));

test.beforeEach(({ server }) => {
  setClockToNoon(server);
});

test('a route that answers a bare 502 fails its own screen only, which recovers', async ({
  server,
  openApp,
}) => {
  const me = await server.person();
  await me.host({ title: '내가 연 모임' });
  const broken = /\/api\/(me\/meetups|boundaries)/;
  const page = await openApp({
    as: me,
    fix: HOME,
    beforeLoad: (fresh) => fresh.route(broken, (route) => route.fulfill({ status: 502 })),
  });
  await expectCards(page, '내가 연 모임');
  await openTab(page, 'My page');
  await page.getByRole('button', { name: /^My meetups/ }).click();
  await expect(shown(page, SERVER_ERROR)).toBeVisible();
  await expect(page.getByText(/^Offline/)).toHaveCount(0);

  await page.unroute(broken);
  await expect(shown(page, '내가 연 모임')).toBeVisible({ timeout: 30_000 });
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await expect(page.getByText('Within 3 km of you')).toBeVisible({ timeout: 30_000 });
});

test('a card leaves when its host blocks the viewer, and returns with the unblock', async ({
  server,
  openApp,
}) => {
  const [host, me] = await Promise.all([server.person(), server.person()]);
  const meetup = await host.host({ title: '사라질 모임' });
  const page = await openApp({ as: me });
  await expectCards(page, '사라질 모임');
  await host.put(`/api/blocks/${me.id}`);
  await expectCards(page);
  await host.patch(`/api/meetups/${meetup.id}`, { title: '돌아온 모임' });
  await host.delete(`/api/blocks/${me.id}`);
  await expectCards(page, '돌아온 모임');
});

test('offline, a detail that was opened before shows what its card does', async ({
  server,
  openApp,
}) => {
  const host = await server.person();
  const meetup = await host.host({ placeName: '예전 장소' });
  const page = await openApp({ as: await server.person() });
  await cardsOf(page).click();
  await expect(shown(page, host.nickname).first()).toBeVisible();
  await tap(page, 'Back');
  const startAt = new Date(server.clock.now() + 5 * HOUR_MS);
  await host.patch(`/api/meetups/${meetup.id}`, { placeName: '새 장소', startAt });
  await expectCards(page, '새 장소');

  await page.context().setOffline(true);
  await cardsOf(page).click();
  await expect(button(page, 'Join')).toBeDisabled();
  await expect(shown(page, '새 장소')).toBeVisible();
  await expect(shown(page, /5:0\d\sPM/).first()).toBeVisible();
  await expect(shown(page, '예전 장소')).toHaveCount(0);
});

test('offline in the next dong or tile, Home shows the cached meetups within 3 km', async ({
  server,
  openApp,
}) => {
  const nextDong = centerOf(sampleDongs()['연남동']);
  const nextTile = pointAt(HOME, 1, 270);
  await plantMeetups(server, [
    { title: '가운데 모임', at: HOME },
    { title: '동쪽 모임', at: pointAt(HOME, 2.6, 90), inMinutes: 70 },
  ]);
  const me = await server.person({ neighborhoods: [sampleDongs()['신촌동']] });
  const page = await openApp({ as: me, fix: pointAt(HOME, 0.1, 90) });
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
  await expectCards(page, '가운데 모임', '동쪽 모임');

  await page.context().setOffline(true);
  await setFix(page, nextTile);
  await resume(page);
  await expectCards(page, '가운데 모임');
  await expect(offlineBanner(page)).toContainText('updated');

  await setFix(page, nextDong);
  await resume(page);
  await expectCards(page, '가운데 모임', '동쪽 모임');
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
});

test('after a suspension, the offline banner gives the true age of the list', async ({
  server,
  openApp,
}) => {
  await plantMeetups(server, [{ title: '그때 모임', at: HOME }]);
  let caughtUp;
  const page = await openApp({
    as: await server.person(),
    beforeLoad(fresh) {
      caughtUp = fresh.waitForResponse(/catch-up/);
      return fresh.clock.install();
    },
  });
  await expectCards(page, '그때 모임');
  await caughtUp;
  await page.waitForLoadState('networkidle');
  // Time passes and no timer runs, as while the system holds the app.
  server.clock.advance(3.2 * MINUTE_MS);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 3.2 * MINUTE_MS);
  await page.context().setOffline(true);
  await resume(page);
  await expect(offlineBanner(page)).toContainText('3 min ago');
});

test('open screens follow a profile, and a meetup that I asked to join', async ({
  server,
  openApp,
}) => {
  const [host, me] = await Promise.all([server.person(), server.person()]);
  // Outside my lists, so that only the request can bring its news.
  const meetup = await host.host({ title: '신청한 모임', approvalRequired: true });
  await me.join(meetup);
  await me.delete(`/api/me/neighborhoods/${meetup.neighborhoodCode}`);
  const page = await openApp({ as: me });
  await openTab(page, 'My page');
  await page.getByRole('button', { name: /^My meetups/ }).click();
  await expectCards(page, '신청한 모임');
  await host.patch(`/api/meetups/${meetup.id}`, { title: '바뀐 모임' });
  await expectCards(page, '바뀐 모임');
  const hide = (hidden) =>
    server.services.inTransaction((tx) => setMeetupHidden(tx, meetup.id, hidden));
  await hide(true);
  await expectCards(page);
  await hide(false);
  await cardsOf(page).click();

  await expect(shown(page, host.nickname).first()).toBeVisible();
  await host.patch('/api/me', { nickname: '새이름' });
  await shown(page, '새이름').first().click();
  await expect(page).toHaveURL(new RegExp(host.id));
  await host.patch('/api/me', { bio: '새 소개' });
  await expect(shown(page, '새 소개')).toBeVisible();
  await host.delete('/api/me');
  await expect(shown(page, '새이름')).toHaveCount(0);
});
