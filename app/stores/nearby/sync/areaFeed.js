import { boxContains, venueOf } from '../../../../rules/distance.js';
import { bucketOf, digestOf, sortsAfter } from '../../../../rules/listDigest.js';
import { toMs } from '../../../../rules/time.js';

export const MEETUPS_PER_LOAD = 1000;
// Meetups end, so a list that stopped early is topped up once it is this far short.
const TOP_UP_AT = 250;

/**
 * How much of a dong's list the phone has; the meetups themselves are in the copies. It has all
 * within the box `reach` that start before `knownUntil`. If a load stopped early, `last` is the
 * place of the last one and `next` the cursor. `loadedAt` is when it was last known to be right.
 */
const NOTHING = { reach: null, knownUntil: -Infinity, last: null, next: null, loadedAt: null };

const placeOf = (meetup) => [toMs(meetup.startAt), meetup.id];

const isWithin = ({ reach, last }, meetup, start) =>
  Boolean(reach) &&
  boxContains(reach, venueOf(meetup)) &&
  (!last || start < last[0] || !sortsAfter([start, meetup.id], last));

/** Whether `list` vouches for this meetup's being listed or not. */
export const speaksFor = (list, meetup, start = toMs(meetup.startAt)) =>
  list.knownUntil > -Infinity && isWithin(list, meetup, start);

/**
 * Keeps one dong's list: from the cache at once, by pages the first time, and after that by
 * digests. What it asks follows from the dong alone, never from what the screen keeps of it.
 */
export function createAreaFeed(code, { api, copies, cache, now, onChange, otherLists = () => [] }) {
  let list = NOTHING;
  let status = { loading: true, error: null };
  let wanted = MEETUPS_PER_LOAD;
  let filling = null;
  let needsPages = true;
  let stopped = false;

  function update(changes, statusChanges) {
    list = { ...list, ...changes };
    status = { ...status, ...statusChanges };
    if (!stopped) onChange({ ...list, ...status });
  }

  const held = () => {
    const at = now();
    return copies.listed(
      ({ meetup, start, end }) =>
        end > at && meetup.status !== 'cancelled' && speaksFor(list, meetup, start)
    );
  };

  function save() {
    if (stopped || !list.reach || list.loadedAt === null) return;
    cache.set(code, { ...list, items: held().sort((a, b) => (a.id < b.id ? -1 : 1)) });
  }

  const restored = cache.get(code).then((stored) => {
    if (stopped || !stored) return update();
    const { items, knownUntil, ...rest } = stored;
    // What another list covers is that list's to keep right, and this one may be dropped unchecked.
    const others = otherLists();
    copies.restore(items.filter((item) => !others.some((other) => speaksFor(other, item))));
    // A list that 0.1 stored has no `reach`, so it shows until its pages are loaded anew.
    needsPages = !rest.reach;
    // JSON writes Infinity as null.
    update({ ...rest, knownUntil: knownUntil ?? Infinity }, { loading: needsPages });
  });

  /** Reads the page after `from`, and returns how far the list then goes. */
  async function readPage(from) {
    const askedAt = copies.mark();
    const { items, next, reach } = await api.fetchAreaPage(code, from.next ?? undefined);
    const last = next === null ? null : items.length > 0 ? placeOf(items.at(-1)) : from.last;
    // A page can end inside a tie, so its last start time is itself not yet known in full.
    const to = {
      reach,
      last,
      next,
      knownUntil: next === null ? Infinity : (last?.[0] ?? -Infinity),
    };
    const covers = (...record) => speaksFor(to, ...record) && !speaksFor(from, ...record);
    if (!stopped) copies.settle({ items, covers, askedAt });
    return { to, count: items.length };
  }

  async function readPages() {
    let [from, total] = needsPages ? [NOTHING, 0] : [list, held().length];
    update({}, { loading: true, error: null });
    do {
      const { to, count } = await readPage(from);
      [from, total] = [to, total + count];
      update({ ...to, ...(needsPages && { loadedAt: now() }) });
      needsPages = false;
    } while (!stopped && from.next !== null && total < wanted);
    update({}, { loading: false });
    save();
  }

  async function fill() {
    await restored;
    if (!needsPages && (list.next === null || held().length > wanted - TOP_UP_AT)) return;
    await readPages().catch((error) => {
      update({}, { loading: false, error });
      throw error;
    });
  }

  return {
    code,
    save,

    /** Whether the socket has been announcing every change since the list was last compared. */
    isFollowed: false,

    /** Loads the pages that are missing, if any. */
    fill: () => (filling ??= fill().finally(() => (filling = null))),

    /** Resolves once the cache is read and no page is on its way. */
    idle: () => Promise.allSettled([restored, filling]),

    wantMore() {
      wanted = held().length + MEETUPS_PER_LOAD;
    },

    /** What to send to the server for a comparison, or null if pages are needed instead. */
    digest() {
      if (!list.reach) needsPages = true;
      return needsPages ? null : { area: code, last: list.last, digest: digestOf(held()) };
    },

    /** Takes the server's answer to `asked`, a digest that was sent at the mark `askedAt`. */
    compared(asked, { reach, buckets, items, reload }, askedAt) {
      if (stopped) return;
      needsPages = reload;
      if (reload) return;
      const differing = new Set(buckets);
      const range = { reach, last: asked.last };
      const covers = (meetup, start) =>
        isWithin(range, meetup, start) && differing.has(bucketOf(meetup.id));
      if (differing.size > 0) copies.settle({ items, covers, askedAt, isExact: true });
      update({ reach, loadedAt: now() }, { error: null });
      save();
    },

    fail: (error) => update({}, { error }),

    /** Notes that live changes kept the list right until `instant`. */
    wasRightAt(instant) {
      if (list.loadedAt !== null && instant > list.loadedAt) update({ loadedAt: instant });
    },

    stop: () => (stopped = true),
  };
}
