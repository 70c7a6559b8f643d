import { chatClosesAt, endOf } from '../../rules/meetupStatus.js';
import { MINUTE_MS, toMs } from '../../rules/time.js';
import { composerOf, messageOf, say, seatTwo } from './support/chatRoom.js';
import { tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('a proposal goes from start to confirmed, and resets the statuses', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const hostPage = await openApp({ as: host, path });
  const guestPage = await openApp({ as: guest, path });
  await tap(guestPage, 'On my way');
  await expect(hostPage.getByTestId('plan')).toContainText('하늘 on the way');

  await tap(guestPage, 'Settle the plan');
  await tap(guestPage, 'Propose another time');
  await tap(guestPage, '15 min later');
  await tap(guestPage, 'Propose');
  const [hostCard, guestCard] = [hostPage, guestPage].map((page) => page.getByTestId('proposal'));
  await expect(hostCard).toContainText('1 of 2 agrees');
  await expect(guestCard.getByRole('button', { name: 'Confirm this plan' })).toBeHidden();

  await tap(hostCard, "Can't");
  await expect(guestCard).toContainText("Can't: 밤산책");
  await tap(hostCard, 'Works');
  await expect(guestCard).toContainText('2 of 2 agree');
  await expectAccessible(hostPage);
  await tap(hostCard, 'Confirm this plan');

  await expect(guestCard).toContainText('Confirmed by the host');
  await expect(guestCard).toContainText(/(Today|Tomorrow), \d/);
  await expect(guestPage.getByTestId('plan-news')).toContainText(/The plan changed.*Time.* → /);
  await expect(guestPage.getByTestId('plan')).toContainText(/1 h 1\d/);
  await expect(guestPage.getByTestId('plan')).not.toContainText('on the way');
  const { startAt } = await guest.get(`/api/meetups/${meetup.id}`);
  expect(toMs(startAt) - toMs(meetup.startAt)).toBe(15 * MINUTE_MS);
});

test("the host's note is pinned for everyone, and can be reported", async ({ server, openApp }) => {
  const { host, guest, path } = await seatTwo(server);
  const hostPage = await openApp({ as: host, path });
  const guestPage = await openApp({ as: guest, path });

  await tap(hostPage, 'Settle the plan');
  await tap(hostPage, 'Note for finding the group');
  await hostPage.getByRole('textbox', { name: 'Note' }).fill('2층, 빨간 모자');
  await tap(hostPage, 'Save');
  await expect(guestPage.getByTestId('plan')).toContainText('2층, 빨간 모자');

  await guestPage.getByTestId('plan').click();
  await tap(guestPage, 'Report the note');
  await guestPage.getByRole('radio', { name: 'Spam' }).click();
  await tap(guestPage, 'Send report');
  await expect(guestPage.getByText(/^Report sent/)).toBeVisible();
});

test('a long press reports a message, which a moderator then hides', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const moderator = await server.person({ role: 'moderator' });
  await say(host, meetup, '광고입니다');
  const page = await openApp({ as: guest, path });

  await messageOf(page, '광고입니다').getByText('광고입니다').click({ delay: 900 });
  await tap(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await tap(page, 'Send report');
  await expect(page.getByText(/^Report sent/)).toBeVisible();
  const { items } = await moderator.get('/api/moderation/reports');
  await moderator.post(`/api/moderation/reports/${items[0].id}/actions`, { type: 'hide' });

  await expect(messageOf(page, 'Message hidden')).toBeVisible();
  await expect(page.getByText('광고입니다')).toHaveCount(0);
});

test('leaving from the members sheet drops the room', async ({ server, openApp }) => {
  const { host, guest, path } = await seatTwo(server);
  const hostPage = await openApp({ as: host, path });
  const page = await openApp({ as: guest, path });

  await tap(page, 'Members and settings');
  await tap(page, 'Leave meetup');
  await tap(page.getByRole('alertdialog'), 'Leave meetup');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(hostPage.getByText('하늘 left').last()).toBeVisible();

  await page.goto(path);
  await expect(page.getByText('You are not in this chat')).toBeVisible();
});

test('a cancelled meetup closes its sheet, and turns its chat read-only', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await say(host, meetup, '미안해요');
  const page = await openApp({ as: guest, path });
  await tap(page, 'Settle the plan');
  await tap(page, 'Propose another time');
  await tap(page, '15 min later');

  await host.post(`/api/meetups/${meetup.id}/cancel`, { reason: '비가 와서요' });
  await expect(page.getByTestId('plan-news')).toContainText("Host's reason: 비가 와서요");
  await expect(
    page.getByText('This meetup was cancelled, so the chat is read-only.')
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(composerOf(page)).toBeHidden();
  await expect(messageOf(page, '미안해요')).toBeVisible();
});

test('an ended chat says when it closes, and closes 24 h after the end', async ({
  server,
  openApp,
}) => {
  const { guest, meetup, path } = await seatTwo(server);
  server.clock.set(endOf(meetup) + MINUTE_MS);
  const page = await openApp({ as: guest, path });
  await expect(page.getByText(/^This meetup has ended\. The chat closes/)).toBeVisible();
  await expect(composerOf(page)).toBeVisible();

  server.clock.set(chatClosesAt(meetup));
  await page.reload();
  await expect(page.getByText(/ended over 24 hours ago, so the chat is read-only/)).toBeVisible();
  await expect(composerOf(page)).toBeHidden();
});
