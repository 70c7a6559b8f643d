import { setVisibility } from './support/account.js';
import {
  dividerOf,
  fillHistory,
  lineOf,
  messageOf,
  say,
  seatTwo,
  write,
} from './support/chatRoom.js';
import { button, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const OLDER_PAGE = /messages\?.*latest=true.*cursor=/;
const NEWER_PAGE = /messages\?cursor=/;

const topOf = async (locator) => (await locator.boundingBox()).y;
const unreadOf = async (person) => (await person.get('/api/chats')).items[0].unreadCount;

async function scrollTo(page, locator, step) {
  await page.getByTestId('timeline').hover();
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(locator).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
const scrollBackTo = (page, locator) => scrollTo(page, locator, -300);
const scrollOnTo = (page, locator) => scrollTo(page, locator, 300);

/** Holds back the requests that match. Resolves to the function that lets them all go. */
async function hold(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (request) => released.then(() => request.continue()));
  return release;
}

test('an older page arrives without moving what is on screen', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await fillHistory(server, meetup, host, { count: 120 });
  const page = await openApp({ as: guest, path });
  const release = await hold(page, OLDER_PAGE);
  await expect(lineOf(page, 120)).toBeInViewport();

  await scrollBackTo(page, lineOf(page, 71));
  const before = await topOf(lineOf(page, 75));
  await expect(lineOf(page, 70)).not.toBeAttached();
  release();
  await expect(lineOf(page, 60)).toBeAttached();
  expect(await topOf(lineOf(page, 75))).toBeCloseTo(before, 0);

  await scrollBackTo(page, page.getByTestId('timeline').getByText('하늘 joined'));
});

test('offline, the end of the cache says so, and goes on by itself', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await fillHistory(server, meetup, host, { count: 120 });
  const page = await openApp({ as: guest, path });
  await expect(lineOf(page, 120)).toBeInViewport();

  await page.context().setOffline(true);
  await scrollBackTo(page, page.getByText('Earlier messages could not be loaded.'));
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().setOffline(false);
  await expect(lineOf(page, 60)).toBeAttached();
  await expect(lineOf(page, 71)).toBeInViewport();
});

test('new messages wait behind a pill while scrolled up', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await fillHistory(server, meetup, host, { count: 45 });
  const page = await openApp({ as: guest, path });
  const watched = lineOf(page, 20);
  await scrollBackTo(page, watched);
  await expect(button(page, 'Go to the latest message')).toBeVisible();
  const before = await topOf(watched);

  await say(host, meetup, '하나', '둘');
  await expect(button(page, '2 new messages')).toBeVisible();
  expect(await topOf(watched)).toBeCloseTo(before, 0);
  expect(await unreadOf(guest)).toBe(2);
  await tap(page, '2 new messages');
  await expect(messageOf(page, '둘')).toBeInViewport();
  await expect.poll(() => unreadOf(guest)).toBe(0);

  await scrollBackTo(page, watched);
  await write(page, '내가 보내면 내려가요');
  await expect(messageOf(page, '내가 보내면 내려가요')).toBeInViewport();
});

for (const [unread, from] of [
  [3, 'list'],
  [30, 'list'],
  [70, 'link'],
  [700, 'list'],
]) {
  test(`a room with ${unread} unread opens at the divider, from a ${from}`, async ({
    server,
    openApp,
  }) => {
    const { host, guest, meetup, path } = await seatTwo(server);
    await fillHistory(server, meetup, host, { count: 800, unread });
    const page = await openApp({ as: guest, path: from === 'link' ? path : '/chats' });
    if (from === 'list') await page.getByRole('button', { name: meetup.title }).click();

    const firstUnread = lineOf(page, 801 - unread);
    await expect(firstUnread).toBeInViewport();
    // Only what has been on screen is read.
    await expect.poll(() => unreadOf(guest)).toBeLessThan(unread);
    expect(await unreadOf(guest)).toBeGreaterThanOrEqual(unread - 16);
    await expect(dividerOf(page)).toBeInViewport();
    expect(await topOf(dividerOf(page))).toBeLessThan(await topOf(firstUnread));

    await write(page, '다 읽었어요');
    await expect(messageOf(page, '다 읽었어요')).toBeInViewport();
    await expect.poll(() => unreadOf(guest)).toBe(0);
  });
}

test('a long backlog is read down to its end, and keeps the place', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await fillHistory(server, meetup, host, { count: 400, unread: 250 });
  const page = await openApp({ as: guest, path });
  await expect(dividerOf(page)).toBeInViewport();
  const release = await hold(page, NEWER_PAGE);

  const before = await topOf(lineOf(page, 151));
  await button(page, "밤산책's profile").first().click();
  await button(page, 'Block').waitFor();
  await say(host, meetup, '그사이에 온 말');
  await tap(page, 'Back');
  await expect(lineOf(page, 151)).toBeInViewport();
  expect(await topOf(lineOf(page, 151))).toBeCloseTo(before, 0);

  await scrollOnTo(page, page.getByTestId('timeline').getByRole('progressbar').first());
  const atEdge = await topOf(lineOf(page, 200));
  release();
  await expect(lineOf(page, 210)).toBeAttached();
  expect(await topOf(lineOf(page, 200))).toBeCloseTo(atEdge, 0);

  for (const number of [250, 300, 350, 400]) await scrollOnTo(page, lineOf(page, number));
  await scrollOnTo(page, messageOf(page, '그사이에 온 말'));
  await expect.poll(() => unreadOf(guest)).toBe(0);
  expect(await page.getByTestId('message').count()).toBeLessThan(180);
});

test('what came while the app was away waits below the divider', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const page = await openApp({ as: guest, path });
  const lines = (from) => Array.from({ length: 40 }, (_, index) => `line ${from + index}`);
  await write(page, '잠깐만요');
  await expect(page.getByLabel('1 yet to read')).toBeVisible();

  await setVisibility(page, 'hidden');
  await say(host, meetup, ...lines(1));
  await expect(lineOf(page, 40)).toBeAttached();
  await setVisibility(page, 'visible');
  await expect(dividerOf(page)).toBeInViewport();
  await expect(lineOf(page, 1)).toBeInViewport();
  expect(await unreadOf(guest)).toBeGreaterThan(20);

  // A phone's socket dies in the background, so these come only after the return.
  await page.getByRole('button', { name: /new messages$/ }).click();
  await expect.poll(() => unreadOf(guest)).toBe(0);
  await setVisibility(page, 'hidden');
  await page.context().setOffline(true);
  await server.restart();
  await say(host, meetup, ...lines(41));
  await setVisibility(page, 'visible');
  await page.context().setOffline(false);
  await expect(lineOf(page, 41)).toBeInViewport();
  await expect(dividerOf(page)).toBeInViewport();
  expect(await unreadOf(guest)).toBeGreaterThan(20);
});
