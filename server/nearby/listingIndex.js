import { Mutex } from 'async-mutex';
import { isListed } from '../../rules/meetupStatus.js';
import { MINUTE_MS } from '../../rules/time.js';
import { batchLoader } from '../db/batchLoader.js';
import { toMeetupItem } from '../meetupStore/shapes.js';
import { createBoxList } from './boxList.js';
import { createChangeFeed } from './changeFeed.js';
import { cellOf, cellsOf, readListings, toListing } from './listings.js';
import { insertSorted, removeSorted } from './sortedListings.js';

/**
 * Every listed meetup's listing, in memory, by grid cell and by dong. Only the database's
 * change feed writes to it, so it does not depend on announcements, which can be late or lost.
 * `onItem(listing, item)` gets each changed meetup.
 */
export function createListingIndex(services, onItem) {
  const { db, clock, boundaryIndex } = services;
  const readChanges = createChangeFeed(services);
  const cells = new Map();
  const byId = new Map();
  const lists = new Map();
  // Meetups that ended before this may be missing. So are all, until a load has finished.
  let horizon = Infinity;
  let edition;

  const cellAt = (cell) => cells.get(cell) ?? cells.set(cell, []).get(cell);

  function listOf(box) {
    if (!lists.has(box)) lists.set(box, createBoxList(box, cellsOf(box).map(cellAt)));
    return lists.get(box);
  }

  function remove(listing) {
    byId.delete(listing.id);
    removeSorted(cellAt(cellOf(listing)), listing);
    lists.forEach((list) => list.remove(listing));
  }

  function add(listing) {
    byId.set(listing.id, listing);
    insertSorted(cellAt(cellOf(listing)), listing);
    lists.forEach((list) => list.add(listing));
  }

  function follow(row) {
    if (byId.has(row.id)) remove(byId.get(row.id));
    const [listing, item] = [toListing(row), toMeetupItem(row, clock.now())];
    if (!isListed(item, horizon)) return;
    add(listing);
    onItem(listing, item);
  }

  function dropEnded() {
    horizon = clock.now() - MINUTE_MS;
    for (const listing of byId.values()) if (listing.end <= horizon) remove(listing);
  }

  async function load() {
    horizon = Infinity;
    const from = clock.now() - MINUTE_MS;
    const listings = await readListings(db, from);
    for (const map of [cells, byId, lists]) map.clear();
    listings.forEach(add);
    horizon = from;
  }

  async function refresh() {
    let changed;
    // A clock that went back brings ended meetups back. After a load comes what changed during it.
    while (!(changed = await readChanges()) || clock.now() < horizon) await load();
    changed.forEach(follow);
    if (clock.now() > horizon + 2 * MINUTE_MS) dropEnded();
    // A new edition of the boundaries has new boxes.
    if (edition !== boundaryIndex.edition()) lists.clear();
    edition = boundaryIndex.edition();
  }

  const oneAtATime = new Mutex();
  const refreshInTurn = () => oneAtATime.runExclusive(refresh);
  const freshList = batchLoader((boxes) => refreshInTurn().then(() => boxes.map(listOf)));

  /**
   * The listings in a dong's `box`, in order, with every change that was committed before the call.
   * `after`, `upTo` and `limit` are as in boxList.js. Concurrent calls share one query.
   */
  async function findListings({ box, category, hiddenHostIds, after, upTo, limit }) {
    const list = await freshList(box);
    const hiddenHosts = new Set(hiddenHostIds);
    const isShown = (listing) =>
      (!category || listing.category === category) && !hiddenHosts.has(listing.hostId);
    const accepts = category || hiddenHosts.size > 0 ? isShown : null;
    return list.select({ after, upTo, limit, accepts }, clock.now());
  }

  return { refresh: refreshInTurn, findListings };
}
