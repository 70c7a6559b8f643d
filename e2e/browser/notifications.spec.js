import { MINUTE_MS } from '../../rules/time.js';
import { sendAs } from '../../server/testing/accounts.js';
import { setVisibility } from './support/account.js';
import { banner, button, field } from './support/controls.js';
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

test('a host hears of requests and new participants', async ({ server, openApp }) => {
  const [me, guest] = [await server.person(), await server.person({ nickname: '라떼' })];
  const [open, strict] = [await me.host(), await me.host({ approvalRequired: true })];
  const page = await openApp({ as: me, path: '/me' });

  await guest.join(open);
  await guest.join(strict);
  await expectBannerToOpen(page, '라떼 joined the meetup', detailPath(open));
  await expectBannerToOpen(page, '라떼 asks to join', `${detailPath(strict)}/requests`);
});

test('what happened while the app was closed shows once', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  const [approved, rejected] = [
    await host.host({ approvalRequired: true }),
    await host.host({ approvalRequired: true }),
  ];
  await me.join(approved);
  await me.join(rejected);
  await answer(host, approved, me, 'approve');
  await answer(host, rejected, me, 'reject');
  await sendAs(host, meetup, '어디쯤이세요?');

  const page = await openApp({ as: me, path: '/me' });
  await banner(page, '3 updates').click();
  for (const [name, path] of [
    ['Your request was approved', detailPath(approved)],
    ['Your request was not approved', detailPath(rejected)],
    ['밤산책: 어디쯤이세요?', `${detailPath(meetup)}/chat`],
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').click();
  }
  await expect.poll(() => unseenBy(me)).toEqual([]);

  // Banners come oldest first, so a repeat would show before this one.
  await page.close();
  await host.post(`/api/meetups/${meetup.id}/cancel`);
  const otherDevice = await openApp({ as: me, path: '/me' });
  await otherDevice.getByRole('alert').waitFor();
  expect(await otherDevice.getByRole('alert').textContent()).toContain('was cancelled');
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

test('a report being written waits under the screen that a banner opens', async ({
  server,
  openApp,
}) => {
  const { host, me, meetup } = await guestOf(server);
  const page = await openApp({ as: me, path: `/u/${host.id}` });
  await button(page, 'Report').click();
  await field(page, 'Note').fill('쓰는 중');
  await host.post(`/api/meetups/${meetup.id}/cancel`);
  await expectBannerToOpen(page, 'was cancelled', detailPath(meetup));
  await expect(field(page, 'Note')).toHaveValue('쓰는 중');
});

test('a kind that is turned off stays silent', async ({ server, openApp }) => {
  const { host, me, meetup } = await guestOf(server);
  const page = await openApp({ as: me, path: '/me/notifications' });
  for (const name of ['New participants', 'Chat messages', 'Reminders']) {
    await page.getByRole('switch', { name }).click();
  }
  await expect
    .poll(async () => (await me.get('/api/me')).notificationSettings)
    .toMatchObject({ participants: false, messages: false, reminders: false, requests: true });
  await page.reload();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(3);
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
  const shown = banner(page, 'was cancelled');
  await shown.hover();
  const { y, height } = await shown.boundingBox();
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
