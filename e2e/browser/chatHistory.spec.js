import { fillHistory, messageOf, say, seatTwo, write } from './support/chatRoom.js';
import { expect, test } from './support/fixtures.js';

const topOf = async (locator) => (await locator.boundingBox()).y;

async function scrollBackTo(page, locator) {
  await page.getByTestId('timeline').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -250);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('an older page arrives without moving what is on screen', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await fillHistory(server, meetup, host, { count: 120 });
  let releasePage;
  const held = new Promise((resolve) => (releasePage = resolve));
  const holdOlderPages = (page) =>
    page.route(/messages\?.*latest=true.*cursor=/, (request) =>
      held.then(() => request.continue())
    );
  const page = await openApp({ as: guest, path, beforeLoad: holdOlderPages });
  await expect(messageOf(page, 'line 120')).toBeInViewport();

  const watched = messageOf(page, 'line 75');
  await scrollBackTo(page, watched);
  const before = await topOf(watched);
  releasePage();
  await expect(messageOf(page, 'line 60')).toBeAttached();
  expect(await topOf(watched)).toBeCloseTo(before, 0);

  await scrollBackTo(page, page.getByTestId('timeline').getByText('하늘 joined'));
});

test('new messages wait behind a pill while scrolled up', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await fillHistory(server, meetup, host, { count: 45 });
  const page = await openApp({ as: guest, path });
  const watched = messageOf(page, 'line 20');
  await scrollBackTo(page, watched);
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();
  const before = await topOf(watched);

  await say(host, meetup, '하나', '둘');
  const pill = page.getByRole('button', { name: '2 new messages' });
  await expect(pill).toBeVisible();
  expect(await topOf(watched)).toBeCloseTo(before, 0);
  await pill.click();
  await expect(messageOf(page, '둘')).toBeInViewport();

  await scrollBackTo(page, watched);
  await write(page, '내가 보내면 내려가요');
  await expect(messageOf(page, '내가 보내면 내려가요')).toBeInViewport();
});

for (const [unread, from] of [
  [3, 'list'],
  [30, 'list'],
  [200, 'list'],
  [200, 'link'],
]) {
  test(`a room with ${unread} unread opens at the divider, from a ${from}`, async ({
    server,
    openApp,
  }) => {
    const { host, guest, meetup, path } = await seatTwo(server);
    await fillHistory(server, meetup, host, { count: 300, unread });
    const page = await openApp({ as: guest, path: from === 'link' ? path : '/chats' });
    if (from === 'list') await page.getByRole('button', { name: meetup.title }).click();

    const divider = page.getByText('Unread messages');
    const firstUnread = page.getByText(new RegExp(`^line ${301 - unread}\\b`)).last();
    await expect(divider).toBeInViewport();
    await expect(firstUnread).toBeInViewport();
    await expect.poll(async () => (await guest.get('/api/chats')).items[0].unreadCount).toBe(0);
    await expect(divider).toBeInViewport();
    expect(await topOf(divider)).toBeLessThan(await topOf(firstUnread));
  });
}
