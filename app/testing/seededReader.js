import assert from 'node:assert/strict';
import fc from 'fast-check';

// A reader who does random things in a room of messages "line 1", "line 2" and so on. The same seed
// gives the same steps in a browser and on a phone. Each platform brings a `device` with:
// - the actions `arrive(text)`, `scroll(px)`, `tapLatest()`, `enter()`, `leave()`, `reload()`,
//   `setCovered(on)`, `setHidden(on)` and `setCut(on)`;
// - `look()`, which gives the `frame` of the list, the `lines` as `{ number, top, bottom }` and the
//   `divider`, all in pixels down the screen, and the `count` on the button, or null without one;
// - `serverRead()`, the number of the last line that the server holds as read;
// - `until(check)`, which lets the app run until it rests and `check` passes.

// A line counts as surely seen with this much of it in the frame, and as perhaps seen with any.
const SURELY_PX = 60;
// Between resting at the end and being this far from it, a list may either follow or stay.
const CLEARLY_AWAY_PX = 90;

const ROOMS = [
  { count: 40, unread: 1 },
  { count: 90, unread: 30 },
  { count: 30, unread: 0 },
  { count: 240, unread: 120 },
  { count: 2, unread: 0 },
];

const step = (weight, name, amount = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), amount }),
});
const lineCounts = (minLength, maxLength) =>
  fc.array(fc.constantFrom(1, 1, 1, 3, 12), { minLength, maxLength });
const STEP = fc.oneof(
  step(8, 'arrive', lineCounts(1, 3)),
  step(2, 'arrive', lineCounts(8, 16)),
  step(6, 'scroll', fc.constantFrom(-900, -300, -50, 60, 250, 700, 2500)),
  ...['cover', 'hide', 'cut', 'latest'].map((name) => step(2, name)),
  step(1, 'leave'),
  step(1, 'reload'),
  step(7, 'return')
);

export const roomOf = (seed) => ROOMS[seed % ROOMS.length];

const textOf = (number, lines) => [`line ${number}`, ...Array(lines - 1).fill('네')].join('\n');
const shownPx = ({ top, bottom }, frame) =>
  Math.min(bottom, frame.bottom) - Math.max(top, frame.top);
const isSurelyIn = (box, frame) =>
  Boolean(box) && shownPx(box, frame) >= Math.min(SURELY_PX, box.bottom - box.top - 1);
const highest = (lines) => Math.max(0, ...lines.map(({ number }) => number));
const lineIn = ({ lines }, number) => lines.find((line) => line.number === number);

/** Takes `steps` steps in the room of this `seed`, and checks the rule for reading after each. */
export async function runReader(seed, device, steps = 40) {
  const { count, unread } = roomOf(seed);
  const away = { left: true, covered: false, hidden: false, cut: false };
  // The last line that was sent, that reached the phone, and that the reader surely or perhaps saw.
  const last = { sent: count, delivered: count, surely: count - unread, perhaps: count - unread };
  // What the reader last had before their eyes.
  let before = null;

  function assertAtFirstMissed(sight) {
    assert.ok(isSurelyIn(sight.divider, sight.frame), 'the divider is on screen');
    const first = sight.lines.find(({ top }) => Math.abs(top - sight.divider.bottom) < 2);
    assert.ok(first.number > last.surely && first.number <= last.perhaps + 1, 'it marks the first');
  }

  function assertAtLatest(sight) {
    const latest = lineIn(sight, last.delivered);
    assert.ok(latest?.bottom <= sight.frame.bottom + 1, 'the latest message is on screen');
  }

  /** Where the list must be after a step in which the reader did not move it. */
  function assertPlace(sight, isLive) {
    const hasMissed = last.delivered > (before?.delivered ?? last.perhaps);
    if (!before) return hasMissed ? assertAtFirstMissed(sight) : null;
    const belowPx = (lineIn(before, before.delivered)?.bottom ?? Infinity) - before.frame.bottom;
    if (belowPx <= 0)
      return hasMissed && !isLive ? assertAtFirstMissed(sight) : assertAtLatest(sight);
    if (belowPx < CLEARLY_AWAY_PX) return null;
    const held = before.lines.find((line) => shownPx(line, before.frame) > 0);
    // The list is anchored at its foot, so a notice above it moves nothing.
    const moved = held ? lineIn(sight, held.number)?.bottom - held.bottom : 0;
    return assert.ok(Math.abs(moved) < 2, `the reader's place moved by ${moved} px`);
  }

  async function check(assertWhere) {
    if (!away.cut) last.delivered = last.sent;
    const isWatching = !away.left && !away.covered && !away.hidden;
    let seen;
    await device.until(async () => {
      const sight = isWatching ? await device.look() : null;
      if (isWatching) assertWhere(sight);
      const { lines = [], frame } = sight ?? {};
      const surely = Math.max(last.surely, highest(lines.filter((one) => isSurelyIn(one, frame))));
      const perhaps = Math.max(
        last.perhaps,
        highest(lines.filter((one) => shownPx(one, frame) > 0))
      );
      const read = await device.serverRead();
      assert.ok(read <= perhaps, `${read} is read, but only ${perhaps} was on screen`);
      assert.ok(away.cut || read >= surely, `${surely} was on screen, but only ${read} is read`);
      const [least, most] = away.cut ? [surely, perhaps] : [read, read];
      const counted = last.delivered - (sight?.count ?? 0);
      const isCounted = !sight || (counted >= least && counted <= most);
      assert.ok(
        isCounted,
        `the button says ${sight?.count}, with ${least} of ${last.delivered} read`
      );
      seen = { sight, surely: least, perhaps: most };
    });
    Object.assign(last, { surely: seen.surely, perhaps: seen.perhaps });
    if (seen.sight) before = { ...seen.sight, delivered: last.delivered };
  }

  const unmoved = (sight) => assertPlace(sight, false);
  const switches = { covered: device.setCovered, hidden: device.setHidden, cut: device.setCut };

  async function turn(name, on) {
    if (away[name] === on) return;
    away[name] = on;
    if (name === 'left') before = null;
    await (name === 'left' ? (on ? device.leave() : device.enter()) : switches[name](on));
    await check(unmoved);
  }

  const canTouch = () => !away.left && !away.covered && !away.hidden;
  const actions = {
    async arrive(lineCountsOfEach) {
      for (const lines of lineCountsOfEach) await device.arrive(textOf((last.sent += 1), lines));
      await check((sight) => assertPlace(sight, true));
    },
    async scroll(px) {
      if (!canTouch()) return;
      await device.scroll(px);
      await check(() => {});
    },
    async latest() {
      if (!canTouch() || before.count === null) return;
      await device.tapLatest();
      await check(assertAtLatest);
    },
    async reload() {
      if (!canTouch() || away.cut) return;
      before = null;
      await device.reload();
      await check(unmoved);
    },
    cover: () => canTouch() && turn('covered', true),
    leave: () => canTouch() && turn('left', true),
    hide: () => turn('hidden', true),
    cut: () => turn('cut', true),
    return() {
      const name = ['hidden', 'covered', 'cut', 'left'].find((one) => away[one]);
      return name && turn(name, false);
    },
  };

  const taken = [];
  for (const next of [
    { name: 'return' },
    ...fc.sample(STEP, { seed, numRuns: steps, unbiased: true }),
  ]) {
    taken.push([next.name, next.amount].join(' ').trim());
    try {
      await actions[next.name](next.amount);
    } catch (error) {
      const state = JSON.stringify({ away, last });
      throw new Error(`Seed ${seed}, after ${taken.join('; ')}\n${state}\n${error.message}`);
    }
  }
}

/** `SEEDS=50` runs that many, and `SEED=7` only that one. */
export const readerSeeds = ({ SEED, SEEDS = 4 }) =>
  SEED ? [Number(SEED)] : Array.from({ length: Number(SEEDS) }, (_, index) => index);
