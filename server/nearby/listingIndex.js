import { Mutex } from 'async-mutex';
import { isListed } from '../../rules/meetupStatus.js';
import { MINUTE_MS } from '../../rules/time.js';
import { batchLoader } from '../db/batchLoader.js';
import { toMeetupItem } from '../meetupStore/shapes.js';
import { createBoxList } from './boxList.js';
import { createChangeFeed } from './changeFeed.js';
import { cellOf, cellsOf, readCell, toListing } from './listings.js';
import { insertSorted, removeSorted } from './sortedListings.js';

/**
 * The listings of the grid cells that this node has been asked for, in memory. Only the database's
 * change feed writes to it, so it does not depend on announcements, which can be late or lost.
 * `onItem(listing, item)` gets each changed meetup.
 */
export function createListingIndex(services, onItem) {
  const { db, clock, boundaryIndex } = services;
  const readChanges = createChangeFeed(services);
  const cells = new Map();
  const byId = new Map();
  const lists = new Map();
  // Meetups that ended before this may be missing.
  let horizon = -Infinity;
  // A new edition of the boundaries has new boxes.
  let edition;

  function clear() {
    for (const map of [cells, byId, lists]) map.clear();
  }

  function remove(listing) {
    byId.delete(listing.id);
    removeSorted(cells.get(cellOf(listing)), listing);
    lists.forEach((list) => list.remove(listing));
  }

  function add(listing) {
    byId.set(listing.id, listing);
    insertSorted(cells.get(cellOf(listing)), listing);
    lists.forEach((list) => list.add(listing));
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

  async function openList(box) {
    for (const cell of cellsOf(box)) if (!cells.has(cell)) await load(cell);
    const list = createBoxList(
      box,
      cellsOf(box).map((cell) => cells.get(cell))
    );
    lists.set(box, list);
  }

  async function refreshAll(boxes) {
    const changed = await readChanges();
    dropEnded(clock.now());
    if (changed && edition === boundaryIndex.edition()) changed.forEach(follow);
    else clear();
    edition = boundaryIndex.edition();
    for (const box of boxes) if (!lists.has(box)) await openList(box);
    return boxes.map((box) => lists.get(box));
  }

  const oneAtATime = new Mutex();
  const freshList = batchLoader((boxes) => oneAtATime.runExclusive(() => refreshAll(boxes)));

  /**
   * The listings in a dong's `box`, in order, with every change that was committed before the call. `after`,
   * `upTo` and `limit` are as in boxList.js. Concurrent calls share one query.
   */
  return async function findListings({ box, category, hiddenHostIds, after, upTo, limit }) {
    const list = await freshList(box);
    const hiddenHosts = new Set(hiddenHostIds);
    const isShown = (listing) =>
      (!category || listing.category === category) && !hiddenHosts.has(listing.hostId);
    const accepts = category || hiddenHosts.size > 0 ? isShown : null;
    return list.select({ after, upTo, limit, accepts }, clock.now());
  };
}
