import { DAY_MS } from '../../rules/time.js';
import { reportOn, ruleOn } from '../../server/testing/accounts.js';
import {
  composerOf,
  messageOf,
  say,
  seatTwo,
  storedTexts,
  weakLine,
  write,
} from './support/chatRoom.js';
import { button, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { signInByCode } from './support/signUp.js';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function rule(server, reporter, [targetType, target], action) {
  const moderator = await server.person({ role: 'moderator' });
  await ruleOn(moderator, await reportOn(reporter, targetType, target), action);
}

test('a meetup hidden while its room is open takes its plan, and leaves the draft to copy', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup } = await seatTwo(server);
  await host.patch(`/api/meetups/${meetup.id}`, { note: '빨간 모자' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp({ as: guest, path: '/chats', permissions });
  await page.getByRole('button', { name: meetup.title }).click();
  await expect(page.getByTestId('plan')).toContainText('빨간 모자');
  await composerOf(page).fill('쓰다 만 글');

  await rule(server, guest, ['meetup', meetup], 'hide');
  await expect(page.getByText(/A moderator hid this meetup, so the chat/)).toBeVisible();
  await expect(composerOf(page)).toBeHidden();
  await expect(page.getByText(/빨간 모자|망원시장 입구/)).toHaveCount(0);
  await tap(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('쓰다 만 글');

  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /^Unavailable meetup/ })).not.toContainText(
    'Draft'
  );
});

test('a ban while the room is open signs out, and the others are not told that the host cancelled', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await say(guest, meetup, '2번 출구예요');
  const [page, other] = [await openApp({ as: host, path }), await openApp({ as: guest, path })];
  await composerOf(page).fill('쓰다 만 글');
  await expect.poll(() => stored(page)).toMatch(/^(?=.*쓰다 만 글)(?=.*2번 출구예요)/);
  await composerOf(other).waitFor();

  await rule(server, guest, ['user', host], 'ban');
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect(page.getByText('2번 출구예요')).toHaveCount(0);
  await expect.poll(() => stored(page)).not.toMatch(/쓰다 만 글|2번 출구예요/);
  await expect(other.getByTestId('plan-news')).toHaveText(
    /^\W*The meetup was cancelled[\d: APM]+$/u
  );
});

test('a token that expires while the room is open loses nothing', async ({ server, openApp }) => {
  const guest = await server.person({ nickname: '하늘' });
  const line = weakLine();
  const page = await openApp({ as: guest, path: '/api/config', beforeLoad: line.beforeLoad });
  // The phone's token is nearly spent by the time of the meetup, and every renewal is lost.
  server.clock.advance(29.9 * DAY_MS);
  const host = await server.person({ nickname: '밤산책' });
  const meetup = await host.host({ startAt: new Date(server.clock.now() + DAY_MS).toISOString() });
  await guest.join(meetup);
  await page.route('**/api/auth/renew', (request) => request.abort());
  await page.goto(`/m/${meetup.id}/chat`);
  await write(page, '지금 출발해요');
  await page.clock.fastForward(30_000);
  await page.getByText('Not sent').waitFor();
  await composerOf(page).fill('쓰다 만 글');

  server.clock.advance(0.2 * DAY_MS);
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect(page.getByText('지금 출발해요')).toHaveCount(0);
  line.swallows = false;
  await signInByCode(page, guest.phone);
  await page.getByRole('tab', { name: /Chats/ }).or(composerOf(page)).first().waitFor();
  await page.goto(`/m/${meetup.id}/chat`);
  await expect(composerOf(page)).toHaveValue('쓰다 만 글');
  await tap(page, 'Retry');
  await expect.poll(() => storedTexts(host, meetup)).toEqual(['지금 출발해요']);
});

test('a full outbox refuses the next message, which stays in the box', async ({
  server,
  openApp,
}) => {
  const { guest, path } = await seatTwo(server);
  const line = weakLine();
  const page = await openApp({ as: guest, path, beforeLoad: line.beforeLoad });
  // The longest message that there can be, so that few of them fill it.
  const longest = '👨‍👩‍👧‍👦'.repeat(1000);
  const refusal = page.getByRole('alert').filter({ hasText: 'Too many messages are waiting' });

  await expect(async () => {
    await composerOf(page).fill(longest);
    await composerOf(page).press('Enter');
    await expect(refusal).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await expect(composerOf(page)).toHaveValue(longest);

  await page.clock.fastForward(30_000);
  await button(page, 'Delete').first().click();
  line.swallows = false;
  await write(page, '이제 가요');
  await expect(page.getByLabel('1 yet to read')).toBeVisible();
  await expect(messageOf(page, '이제 가요')).toBeVisible();
});
