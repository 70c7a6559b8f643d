import { plantWords, VIEWERS, WITHDRAWALS, wordsIn } from '../../server/testing/plantedWords.js';
import { expect, test } from './support/fixtures.js';

const screensOf = ({ meetup, author }) => ({
  home: ['reader', '/'],
  chats: ['reader', '/chats'],
  updates: ['reader', '/updates'],
  profile: ['reader', `/u/${author.id}`],
  detail: ['reader', `/m/${meetup.id}`],
  room: ['reader', `/m/${meetup.id}/chat`],
  outside: ['outsider', '/'],
});

/** Keeps all that the page has ever drawn, since a banner is soon gone. */
function recordDrawing() {
  window.drawn = new Set();
  new MutationObserver(() => window.drawn.add(document.body?.textContent)).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}

/**
 * Withdraws words in the ways that `names` say, while the screens in `open` show them.
 * `waits` hold the story until the pages show that it is `prepared`, and that its acts have `arrived`.
 */
async function expectWithdrawn({ server, openApp }, open, names, waits = {}) {
  const scene = await plantWords(server);
  const steps = names.map((name) => WITHDRAWALS[name]);
  const pages = {};
  for (const screen of open) {
    const [role, path] = screensOf(scene)[screen];
    const beforeLoad = (page) => page.addInitScript(recordDrawing);
    // Tall enough for every list to draw all its rows.
    const viewport = { width: 390, height: 2400 };
    const page = await openApp({ as: scene[role], path, beforeLoad, viewport });
    await page.getByText('별빛').filter({ visible: true }).first().waitFor();
    pages[screen] = page;
  }

  for (const { prepare } of steps) await prepare?.(scene);
  await waits.prepared?.(pages);
  const plantedBefore = Object.keys(scene.words);
  for (const { act } of steps) await act(scene);
  await waits.arrived?.(pages, scene);

  for (const [screen, page] of Object.entries(pages)) {
    const [role, path] = screensOf(scene)[screen];
    const message = `${role} at ${path}`;
    const gone = steps.filter(({ from = VIEWERS }) => from.includes(role));
    const leaksIn = (text) => gone.flatMap((step) => wordsIn(text, scene, step.gone));
    const leaksNow = async () => leaksIn(await page.content());
    await expect.poll(leaksNow, { message }).toEqual([]);
    const everDrawn = leaksIn(await page.evaluate(() => [...window.drawn].join()));
    const neverMeant = everDrawn.filter((name) => !plantedBefore.includes(name));
    expect(neverMeant, message).toEqual([]);
  }
}

test('hidden words leave the screens that are open', ({ server, openApp }) =>
  expectWithdrawn(
    { server, openApp },
    ['room', 'detail', 'updates', 'outside'],
    [
      'a message is hidden',
      'a message that was made the note is hidden',
      'a confirmed proposal is hidden',
      'a profile is hidden',
    ]
  ));

test('so do words that were taken back, and an old value', ({ server, openApp }) =>
  expectWithdrawn(
    { server, openApp },
    ['room', 'home', 'updates'],
    [
      'a message is taken back',
      'a message that was made the note is taken back',
      'an open proposal is taken back',
      'a place is changed, then the old one is hidden',
    ]
  ));

test('so do a hidden reason for cancelling, and a banned name', ({ server, openApp }) =>
  expectWithdrawn(
    { server, openApp },
    ['room', 'detail', 'profile'],
    ['a guest is banned', 'the reason for cancelling is hidden']
  ));

test('so do a deleted profile and a hidden meetup', ({ server, openApp }) =>
  expectWithdrawn(
    { server, openApp },
    ['chats', 'profile', 'home'],
    ['a guest deletes the account', 'the meetup is hidden']
  ));

test('a guest who blocks the host learns of a move, without his words', ({ server, openApp }) =>
  expectWithdrawn(
    { server, openApp },
    ['home', 'detail', 'room'],
    ['a guest blocks the host of a running meetup, who writes on'],
    {
      // The block comes from another of her devices, so this one must first hear of it.
      prepared: ({ room }) => room.getByText('Blocked message').first().waitFor(),
      async arrived({ room }) {
        await expect(room.getByTestId('plan-news')).toHaveCount(2);
        await expect(room.getByTestId('plan')).toContainText(/망원\d동/);
      },
    }
  ));

test('a guest whom the host blocked reads no later edit', ({ server, openApp }) =>
  expectWithdrawn(
    { server, openApp },
    ['updates', 'detail'],
    ['the host blocks a guest and a requester, then edits'],
    {
      async arrived({ updates }, { words }) {
        await updates.reload({ waitUntil: 'networkidle' });
        await expect(updates.locator('body')).toContainText(words['title first']);
      },
    }
  ));
