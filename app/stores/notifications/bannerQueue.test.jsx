import fc from 'fast-check';
import { useBanner } from '../toast';
import { createBannerQueue } from './bannerQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const KINDS = ['meetup_cancelled', 'participant_joined', 'chat_message'];
const noticeOf = (kind, id) => ({ id, kind, urgent: kind === KINDS[0], title: id, text: id });

test('whatever arrives or is withdrawn, news stays up long enough to read, and nothing false shows', async () => {
  const step = fc.record({
    waitMs: fc.constantFrom(0, 100, 300, 2500, 9000),
    kind: fc.constantFrom(...KINDS),
    withdrawn: fc.option(fc.nat(8), { freq: 2 }),
  });
  const holds = async (steps) => {
    const queue = createBannerQueue(() => {});
    const entries = [];

    // A digest stands for all the news that it counts.
    async function pass(ms) {
      for (let left = ms; left > 0; left -= 100) {
        jest.advanceTimersByTime(100);
        const banner = useBanner.getState();
        const isDigest = banner?.title.includes('updates');
        for (const entry of entries) {
          if (entry.isFalse) expect(banner?.id).not.toBe(entry.id);
          if (!entry.isSeen && (isDigest || banner?.id === entry.id)) entry.shownMs += 100;
        }
        await Promise.resolve();
      }
    }

    for (const { waitMs, kind, withdrawn } of steps) {
      const entry = { id: `n${entries.length}`, kind, shownMs: 0 };
      entries.push(entry);
      queue
        .show(noticeOf(kind, entry.id), () => !entry.isFalse)
        .then((seen) => (entry.isSeen = seen));
      if (entries[withdrawn]) entries[withdrawn].isFalse = true;
      queue.review();
      await pass(waitMs);
    }
    await pass(40_000);
    expect(useBanner.getState()).toBeNull();
    for (const { kind, isSeen, isFalse, shownMs } of entries) {
      expect(isSeen).toBe(true);
      if (kind !== 'chat_message' && !isFalse) expect(shownMs).toBeGreaterThanOrEqual(1900);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 8 }), holds), {
    seed: 12,
    numRuns: 60,
  });
});

test('urgent news takes the screen at once, and a banner that nobody could read is handed back', async () => {
  const queue = createBannerQueue(() => {});
  const outcomes = [];
  const shown = ['participant_joined', 'meetup_cancelled', 'chat_message'].map((kind) => {
    outcomes.push(queue.show(noticeOf(kind, kind), () => true));
    jest.advanceTimersByTime(300);
    return useBanner.getState().id;
  });
  expect(shown).toEqual(['participant_joined', 'meetup_cancelled', 'meetup_cancelled']);
  queue.handBack();
  expect([useBanner.getState(), ...(await Promise.all(outcomes))]).toEqual([
    null,
    false,
    false,
    false,
  ]);
});
