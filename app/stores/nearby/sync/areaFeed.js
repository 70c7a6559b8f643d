import { digestOf, isInRange, listingOf } from '../../../../rules/listDigest.js';
import { toMs } from '../../../../rules/time.js';
import { singleFlight } from '../../../utils/singleFlight.js';
import { listedRecords } from '../../meetups/sync/meetupCopies.js';

export const MEETUPS_PER_LOAD = 1000;
// Meetups end, so a list that stopped early is topped up once it is this far short.
const TOP_UP_AT = 250;

/**
 * How much of a dong's list the phone has; the meetups themselves are in the copies. It has all
 * within the bounding `box` that start before `knownUntil`. If a load stopped early, `last` is the
 * place of the last one and `next` the cursor. `loadedAt` is when it was last known to be right.
 */
const NOTHING = { box: null, knownUntil: -Infinity, last: null, next: null, loadedAt: null };

const placeOf = (meetup) => [toMs(meetup.startAt), meetup.id];

/** Whether `list` vouches for a meetup's being listed or not. */
const speaksFor = (list, listing) =>
  list.knownUntil > -Infinity && Boolean(list.box) && isInRange(list, listing);

/** Those of `items` that none of `lists` vouches for. */
export const outsideOf = (lists, items) =>
  items.filter((item) => {
    const listing = listingOf(item);
    return !lists.some((list) => speaksFor(list, listing));
  });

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
  let sifted = null;
  let saved = null;

  function update(changes, statusChanges) {
    if (changes) list = { ...list, ...changes };
    status = { ...status, ...statusChanges };
    if (!stopped) onChange({ ...list, ...status });
  }

  /** The records that the list holds. Sifting them out of all is kept until it could differ. */
  function held() {
    const [{ records }, at] = [copies.store.getState(), now()];
    const { box, last } = list;
    const isSame = sifted?.records === records && sifted.box === box && sifted.last === last;
    if (!isSame || at >= sifted.firstEnd || at < sifted.at) {
      const isHeld = (record) => record.end > at && !record.isCancelled && speaksFor(list, record);
      const found = listedRecords(records, isHeld);
      const firstEnd = found.reduce((first, { end }) => Math.min(first, end), Infinity);
      sifted = { records, box, last, at, firstEnd, found };
    }
    return sifted.found;
  }

  function save() {
    if (stopped || !list.box || list.loadedAt === null) return;
    if (saved?.list === list && saved.found === held()) return;
    saved = { list, found: held() };
    cache.set(code, { ...list, items: saved.found.map(({ meetup }) => meetup) });
  }

  const restored = cache.get(code).then((stored) => {
    if (stopped || !stored) return update();
    const { items, knownUntil, ...rest } = stored;
    // What another list covers is that list's to keep right, and this one may be dropped unchecked.
    copies.restore(outsideOf(otherLists(), items));
    // A list without a box cannot be compared, so it shows until its pages are loaded anew.
    needsPages = !rest.box;
    // JSON writes Infinity as null.
    update({ ...rest, knownUntil: knownUntil ?? Infinity }, { loading: needsPages });
  });

  /** Reads the page after `from`, and returns how far the list then goes. */
  async function readPage(from) {
    const settle = copies.expectList();
    const { items, next, box } = await api.fetchAreaPage(code, from.next ?? undefined);
    const last = next === null ? null : items.length > 0 ? placeOf(items.at(-1)) : from.last;
    // A page can end inside a tie, so its last start time is itself not yet known in full.
    const to = {
      box,
      last,
      next,
      knownUntil: next === null ? Infinity : (last?.[0] ?? -Infinity),
    };
    const covers = (record) => speaksFor(to, record) && !speaksFor(from, record);
    if (!stopped) settle(items, covers);
    return { to, count: items.length };
  }

  async function readPages() {
    let [from, total] = needsPages ? [NOTHING, 0] : [list, held().length];
    update(null, { loading: true, error: null });
    do {
      const { to, count } = await readPage(from);
      [from, total] = [to, total + count];
      update({ ...to, ...(needsPages && { loadedAt: now() }) });
      needsPages = false;
    } while (!stopped && from.next !== null && total < wanted);
    update(null, { loading: false });
    save();
  }

  async function fill() {
    await restored;
    if (!needsPages && (list.next === null || held().length > wanted - TOP_UP_AT)) return;
    await readPages().catch((error) => {
      update(null, { loading: false, error });
      throw error;
    });
  }

  function acceptComparison({ box, buckets, items, reload }, last, settle) {
    if (stopped) return;
    needsPages = reload;
    if (reload) return;
    const differing = new Set(buckets);
    const covers = (record) => differing.has(record.bucket) && isInRange({ box, last }, record);
    const isMended = buckets.length + items.length > 0;
    if (isMended) settle(items, covers);
    update({ box, loadedAt: now() }, { error: null });
    // At once, or a kill would leave a cancelled meetup to show offline.
    if (isMended) save();
  }

  return {
    code,
    save,

    /** Whether the socket has been announcing every change since the list was last compared. */
    isFollowed: false,

    /** Loads the pages that are missing, if any. */
    fill: singleFlight(() => (filling = fill())),

    /** Resolves once the cache is read and no page is on its way. */
    idle: () => Promise.allSettled([restored, filling]),

    wantMore() {
      wanted = held().length + MEETUPS_PER_LOAD;
    },

    /** The `digest` to send to the server and what takes its answer, or null if pages are needed. */
    startComparing() {
      if (needsPages) return null;
      const [{ last }, settle] = [list, copies.expectList()];
      return {
        digest: { area: code, last, digest: digestOf(held()) },
        accept: (answer) => acceptComparison(answer, last, settle),
        fail: (error) => update(null, { error }),
      };
    },

    /** Notes that live changes kept the list right until `instant`. */
    wasRightAt(instant) {
      if (list.loadedAt !== null && instant > list.loadedAt) update({ loadedAt: instant });
    },

    stop: () => (stopped = true),
  };
}
