import { Mutex } from 'async-mutex';
import { boxContains } from '../../rules/distance.js';
import { isListed } from '../../rules/meetupStatus.js';
import { MINUTE_MS } from '../../rules/time.js';
import { batchLoader } from '../db/batchLoader.js';
import { toMeetupItem } from '../meetupStore/shapes.js';
import { createChangeFeed } from './changeFeed.js';
import { cellOf, cellsOf, readCell, toListing } from './listings.js';
import { indexAfter, mergeSorted } from './sortedListings.js';

const BEFORE_ALL = { start: -Infinity, id: '' };

/**
 * The listings of the grid cells that this node has been asked for, in memory. Only the database's
 * change feed writes to it, so it does not depend on announcements, which can be late or lost.
 * `onItem(listing, item)` gets each changed meetup.
 */
export function createListingIndex(services, onItem) {
  const { db, clock } = services;
  const readChanges = createChangeFeed(services);
  const cells = new Map();
  const byId = new Map();
  // Meetups that ended before this may be missing.
  let horizon = -Infinity;

  function clear() {
    cells.clear();
    byId.clear();
  }

  function remove(listing) {
    const sorted = cells.get(cellOf(listing));
    sorted.splice(indexAfter(sorted, listing) - 1, 1);
    byId.delete(listing.id);
  }

  function add(listing) {
    const sorted = cells.get(cellOf(listing));
    sorted.splice(indexAfter(sorted, listing), 0, listing);
    byId.set(listing.id, listing);
  }

  function follow(row) {
    if (byId.has(row.id)) remove(byId.get(row.id));
    const [listing, item] = [toListing(row), toMeetupItem(row, clock.now())];
    if (!isListed(item, horizon) || !cells.has(cellOf(listing))) return;
    add(listing);
    onItem(listing, item);
  }

  function dropEnded(now) {
    // A clock that went back brings ended meetups back.
    if (now < horizon) clear();
    else if (now < horizon + 2 * MINUTE_MS) return;
    horizon = now - MINUTE_MS;
    for (const listing of byId.values()) if (listing.end <= horizon) remove(listing);
  }

  async function load(cell) {
    const listings = await readCell(db, cell, horizon);
    for (const listing of listings) {
      // It has just moved here from another cell.
      if (byId.has(listing.id)) remove(byId.get(listing.id));
      byId.set(listing.id, listing);
    }
    cells.set(cell, listings);
  }

  async function refreshAll(boxes) {
    const changed = await readChanges();
    dropEnded(clock.now());
    if (changed) changed.forEach(follow);
    else clear();
    for (const cell of new Set(boxes.flatMap(cellsOf))) if (!cells.has(cell)) await load(cell);
    // The arrays are handed out, so that a later `clear` cannot empty a list that is being served.
    return boxes.map((box) => cellsOf(box).map((cell) => cells.get(cell)));
  }

  const oneAtATime = new Mutex();
  const freshCells = batchLoader((boxes) => oneAtATime.runExclusive(() => refreshAll(boxes)));

  /**
   * The listings in `box`, in order, with every change that was committed before the call. `after`,
   * `upTo` and `limit` are as for `mergeSorted`. Concurrent calls share one query.
   */
  return async function findListings({ box, category, hiddenHostIds, ...range }) {
    const arrays = await freshCells(box);
    const now = clock.now();
    const hiddenHosts = hiddenHostIds?.length > 0 ? new Set(hiddenHostIds) : null;
    const accepts = (listing) =>
      boxContains(box, listing) &&
      listing.end > now &&
      (!category || listing.category === category) &&
      !hiddenHosts?.has(listing.hostId);
    return mergeSorted(arrays, { ...range, after: range.after ?? BEFORE_ALL, accepts });
  };
}
