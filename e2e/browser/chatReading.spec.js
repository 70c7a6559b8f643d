import { readerSeeds, roomOf, runReader } from '../../app/testing/seededReader.js';
import { openReader } from './support/chatReader.js';
import { button } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { dividerOf, lineOf } from './support/chatRoom.js';

test('opened with one unread and left alone, a room shows each message that comes', async ({
  server,
  openApp,
}) => {
  const reader = await openReader({ server, openApp }, { count: 40, unread: 1 });
  await reader.enter();
  await expect(dividerOf(reader.page)).toBeInViewport();

  for (let number = 41; number <= 46; number += 1) {
    await reader.arrive(`line ${number}${'\n네'.repeat(number % 2 ? 10 : 0)}`);
    await expect(lineOf(reader.page, number)).toBeInViewport({ ratio: 1 });
    await expect.poll(reader.serverRead).toBe(number);
  }
});

test('a backlog that was read in part opens where the reader stopped', async ({
  server,
  openApp,
}) => {
  const reader = await openReader({ server, openApp }, { count: 600, unread: 300 });
  await reader.enter();
  await expect(lineOf(reader.page, 301)).toBeInViewport();
  await reader.until(async () => {
    const { lines, frame } = await reader.look();
    const belowPx = (lines.find(({ number }) => number === 423)?.bottom ?? Infinity) - frame.bottom;
    await reader.scroll(Math.min(belowPx, 500));
    expect(Math.abs(belowPx)).toBeLessThan(1);
  });

  await reader.leave();
  await expect(reader.page.getByRole('button', { name: '177 unread' })).toBeVisible();
  await reader.enter();
  await expect(dividerOf(reader.page)).toBeInViewport();
  const { lines, divider } = await reader.look();
  expect(lines.find(({ number }) => number === 424).top).toBeCloseTo(divider.bottom, 0);
});

test('what was missed without a network waits under a divider, with a count', async ({
  server,
  openApp,
}) => {
  const reader = await openReader({ server, openApp }, { count: 40, unread: 0 });
  await reader.enter();
  await expect(lineOf(reader.page, 40)).toBeInViewport();
  await reader.setCut(true);
  for (let number = 41; number <= 80; number += 1) await reader.arrive(`line ${number}`);
  await reader.setCut(false);

  await expect(dividerOf(reader.page)).toBeInViewport();
  await expect(lineOf(reader.page, 41)).toBeInViewport();
  await expect.poll(reader.serverRead).toBeGreaterThan(40);
  const read = await reader.serverRead();
  await expect(lineOf(reader.page, read)).toBeInViewport();
  await expect(button(reader.page, `${80 - read} new messages`)).toBeVisible();
});

test('a tab in the background counts the unread messages in its title', async ({
  server,
  openApp,
}) => {
  const reader = await openReader({ server, openApp }, { count: 2, unread: 0 });
  await reader.enter();
  await expect(lineOf(reader.page, 2)).toBeInViewport();
  await reader.setHidden(true);
  await reader.arrive('line 3');
  await expect(reader.page).toHaveTitle('(1) Beongae');
  await reader.setHidden(false);
  await expect(reader.page).toHaveTitle('Beongae');
});

for (const seed of readerSeeds(process.env)) {
  test(`read means seen, whatever the reader does (seed ${seed})`, async ({ server, openApp }) => {
    await runReader(seed, await openReader({ server, openApp }, roomOf(seed)));
  });
}
