import { MINUTE_MS } from '../../rules/time.js';
import { sendAs } from '../../server/testing/accounts.js';
import { sendReport, setVisibility } from './support/account.js';
import { banner, button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { detailPath } from './support/meetups.js';

const unseenBy = async (person) => (await person.get('/api/notifications?unseen=true')).items;

const answer = (host, meetup, guest, verdict) =>
  host.post(`/api/meetups/${meetup.id}/requests/${guest.id}/${verdict}`);

async function expectBannerToOpen(page, text, path) {
  await banner(page, text).click();
  await expect(page).toHaveURL(path);
  await button(page, 'Back').click();
}

async function guestOf(server) {
  const [host, me] = [await server.person({ nickname: '밤산책' }), await server.person()];
  const meetup = await host.host();
  await me.join(meetup);
  return { host, me, meetup };
}

const bell = (page, count) => button(page, count ? `Updates, ${count} new` : 'Updates');

test('a host hears of each join, and sees the waiting requests everywhere', async ({
  server,
  openApp,
}) => {
  const me = await server.person();
  const guests = await Promise.all(
    ['라떼', '모카', '녹차'].map((nickname) => server.person({ nickname }))
  );
  const [open, strict] = [await me.host(), await me.host({ approvalRequired: true })];
  for (const guest of guests) await guest.join(open);
  const page = await openApp({ as: me, path: '/chats' });
  const joins = banner(page, '3 updates');
  await expect(joins).toContainText(/라떼 joined.*모카 joined.*녹차 joined/);
  await button(joins, 'Put this banner away').click();

  await guests[0].join(strict);
  await expectBannerToOpen(page, '라떼 asked to join', `${detailPath(strict)}/requests`);
  await guests[1].join(strict);
  await button(banner(page, '모카 asked'), 'Put this banner away').click();
  await expect(shown(page, '2 requests waiting')).toHaveCount(1);
  await bell(page, 5).click();
  await expect(page.getByRole('button', { name: '2 requests waiting' })).toBeVisible();
  await answer(me, strict, guests[0], 'approve');
  await expect(shown(page, '1 request waiting')).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(bell(page, 1)).toBeVisible();
  await page.goto('/me/meetups');
  await expect(shown(page, '1 request waiting')).toHaveCount(1);
});

test('a changed plan and a cancellation outlast a message, and a restart', async ({
  server,
  openApp,
}) => {
  const { host, me, meetup } = await guestOf(server);
  const other = await host.host({ title: '다른 모임이에요' });
  await me.join(other);
  const page = await openApp({ as: me });
  const hostPage = await openApp({ as: host, path: detailPath(meetup) });
  await bell(page).waitFor();

  await host.patch(`/api/meetups/${meetup.id}`, { placeName: '옆 가게', placeLat: 37.556 });
  await expect(banner(page, 'Place: 망원시장 입구 → 옆 가게')).toBeVisible();
  await button(hostPage, 'More').click();
  await button(hostPage, 'Cancel meetup').click();
  await field(hostPage, 'Reason').fill('비가 와요');
  await button(
    hostPage.getByRole('dialog', { name: 'Cancel this meetup?' }),
    'Cancel meetup'
  ).click();
  const cancellation = banner(page, /was cancelled.*Reason: 비가 와요/s);
  await cancellation.waitFor();
  await sendAs(host, other, '여긴 그대로 해요');
  await expect
    .poll(async () => (await unseenBy(me)).map(({ kind }) => kind))
    .not.toContain('meetup_cancelled');
  await button(cancellation, 'Put this banner away').click();
  await expect(banner(page, '여긴 그대로 해요')).toBeVisible();
  await expect.poll(() => unseenBy(me)).toEqual([]);

  await page.reload();
  await bell(page, 1).click();
  await expect(page.getByRole('button', { name: /망원시장 입구 → 옆 가게/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /비가 와요.*New/s }).click();
  await expect(page).toHaveURL(detailPath(meetup));
  await expect
    .poll(async () =>
      (await me.get('/api/notifications')).items.filter(({ read }) => !read).map(({ kind }) => kind)
    )
    .toEqual(['chat_message']);
});

test('of a plan that changed twice, no banner names what no longer holds', async ({
  server,
  openApp,
}) => {
  const { host, me, meetup } = await guestOf(server);
  const edit = (changes) => host.patch(`/api/meetups/${meetup.id}`, changes);
  await edit({ durationMin: 90 });
  await edit({ durationMin: 120, placeName: '옆 가게', placeLat: 37.556 });
  await edit({ durationMin: 180 });
  const page = await openApp({ as: me });

  await expect(banner(page, '→')).toHaveText(/한잔Place: 망원시장 입구 → 옆 가게\W*$/);
  await button(page, 'Put this banner away').click();
  await expect(banner(page, 'Duration: 2 h → 3 h')).toBeVisible();
  await button(page, 'Put this banner away').click();
  await expect(page.getByRole('tab', { name: 'Chats, 3 unread' })).toBeVisible();
  await expect.poll(() => unseenBy(me)).toEqual([]);
});

test('an approval gives way to the lost seat, whose host can be reported', async ({
  server,
  openApp,
}) => {
  const [host, me] = [await server.person(), await server.person()];
  const meetup = await host.host({ approvalRequired: true });
  await me.join(meetup);
  const page = await openApp({ as: me, path: '/me' });
  await bell(page).waitFor();
  await setVisibility(page, 'hidden');
  await answer(host, meetup, me, 'approve');
  await host.put(`/api/blocks/${me.id}`);
  await setVisibility(page, 'visible');
  await page.getByRole('alert').waitFor();
  expect(await page.getByRole('alert').textContent()).toContain('no longer have a seat');

  await page.getByRole('alert').click();
  await button(page, 'See who was there, or report').waitFor();
  await expect(shown(page, 'was approved')).toHaveCount(0);
  await tap(page, 'See who was there, or report');
  await tap(page, /Host · Block or report/);
  await sendReport(page, 'Harassment');
  const reports = await server.db.selectFrom('reports').select('subjectId').execute();
  expect(reports).toEqual([{ subjectId: host.id }]);
});

test('a message in the background, and a reminder, open the chat', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  const chat = `${detailPath(meetup)}/chat`;
  const page = await openApp({ as: me, path: '/me' });
  const chatsTab = page.getByRole('tab', { name: 'Chats' });
  await sendAs(host, meetup, '하나');
  await expect(banner(page, '하나')).toBeVisible();

  await setVisibility(page, 'hidden');
  await sendAs(host, meetup, '둘');
  await sendAs(host, meetup, '셋');
  await expect(chatsTab).toContainText('3');
  await expect(banner(page, /둘|셋/)).toHaveCount(0);
  await setVisibility(page, 'visible');
  await expectBannerToOpen(page, '밤산책: 셋', chat);

  server.clock.advance(31 * MINUTE_MS);
  await server.runJobs();
  await expectBannerToOpen(page, 'Time to get ready', chat);
});

test('a banner asks before it drops a report being written', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  const page = await openApp({ as: me, path: `/u/${host.id}` });
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await field(page, 'Note').fill('쓰는 중');
  await host.post(`/api/meetups/${meetup.id}/cancel`);
  await banner(page, 'was cancelled').click();
  await expect(field(page, 'Note')).toHaveValue('쓰는 중');
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(detailPath(meetup));
  await expect(field(page, 'Note')).toHaveCount(0);
});

test('a kind that is turned off stays silent', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  await me.patch('/api/me', { notificationSettings: { participants: false, reminders: false } });
  const page = await openApp({ as: me, path: '/me/notifications' });
  await expect(page.getByRole('switch')).toHaveCount(4);
  await expect(
    page.getByRole('switch', { name: 'On, except: Reminders, Participants' })
  ).toBeChecked();
  await page.getByRole('switch', { name: /^Chat/ }).click();
  await expect
    .poll(async () => (await me.get('/api/me')).notificationSettings)
    .toMatchObject({ participants: false, messages: false, reminders: false, requests: true });
  await page.reload();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(1);
  await expectAccessible(page);

  await setVisibility(page, 'hidden');
  await (await server.person()).join(meetup);
  await sendAs(host, meetup, '조용히');
  server.clock.advance(31 * MINUTE_MS);
  await server.runJobs();
  await host.post(`/api/meetups/${meetup.id}/cancel`);
  await setVisibility(page, 'visible');
  await page.getByRole('alert').waitFor();
  expect(await page.getByRole('alert').textContent()).toContain('was cancelled');
});

test("a banner leaves Home's switcher within reach", async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  await host.post(`/api/meetups/${meetup.id}/cancel`);
  const page = await openApp({ as: me });
  const notice = banner(page, 'was cancelled');
  await notice.hover();
  const { y, height } = await notice.boundingBox();
  const switcher = await page.getByRole('button', { name: /^Browse from/ }).boundingBox();
  expect(y + height).toBeLessThanOrEqual(switcher.y + 4);
});

test('a banner goes when its chat is opened by another way', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  const page = await openApp({ as: me, path: detailPath(meetup) });
  await button(page, 'Open chat').hover();
  await sendAs(host, meetup, '어디쯤이세요?');
  await expect(banner(page, '어디쯤이세요?')).toBeVisible();
  await button(page, 'Open chat').click();
  await expect(page).toHaveURL(`${detailPath(meetup)}/chat`);
  expect(await banner(page, '어디쯤이세요?').count()).toBe(0);
});

test('a reminder is dropped once the meetup has started', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  server.clock.advance(31 * MINUTE_MS);
  await server.runJobs();
  server.clock.advance(40 * MINUTE_MS);
  await sendAs(host, meetup, '어디쯤이세요?');

  // Banners come oldest first, so the reminder would show before the message.
  const page = await openApp({ as: me, path: '/me' });
  await page.getByRole('alert').waitFor();
  expect(await page.getByRole('alert').textContent()).toContain('어디쯤이세요?');
});

test('an open chat tells of its cancellation without a banner', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  const page = await openApp({ as: me, path: `${detailPath(meetup)}/chat` });
  await field(page, 'Message').waitFor();

  await host.post(`/api/meetups/${meetup.id}/cancel`);
  await expect(page.getByText('so the chat is read-only')).toBeVisible();
  await expect.poll(() => unseenBy(me)).toEqual([]);
  expect(await banner(page, meetup.title).count()).toBe(0);
});
