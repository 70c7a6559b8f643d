import { create } from 'zustand';
import { fetchAreaPage, watchAreas } from '../../api/nearby';
import { listenToSocket, socket } from '../../api/socket';
import { openDownloadCache } from '../../caching/downloadCache';
import { createAreaFeed } from './sync/areaFeed.js';
import { onBlocksChanged } from '../safety/blocks';
import { serverNow } from '../clock';
import { onBackOnline, useConnection } from '../live/connection';
import { useLocation } from './location';
import { useSession } from '../session/session';

const CACHE_CHARS = 1_500_000;
const SOCKET_WAIT_MS = 1000;
const RETRY_MS = 15_000;
const DRAW_CHANGES_MS = 150;
const SAVE_CHANGES_MS = 5000;

/** Maps the code of each verified dong, and of the current one, to its list. */
export const useAreaLists = create(() => ({}));

const feeds = new Map();
let socketWait;
let retry;
const eachFeed = (act) => Promise.all([...feeds.values()].map(act));

// Subscribing comes first, so that no change falls between the pages and the socket.
async function watchThenLoad(codes) {
  const isWatched = await watchAreas([...feeds.keys()].sort());
  await Promise.all(codes.map((code) => feeds.get(code)?.refresh()));
  const hasFailed = Object.values(useAreaLists.getState()).some((list) => list.error);
  if (feeds.size === 0 || (isWatched && !hasFailed)) return;
  // No event would ever bring such a list up to date. Offline, coming back online does.
  clearTimeout(retry);
  retry = setTimeout(
    () => useConnection.getState().online && refreshAreaLists(),
    RETRY_MS * (1 + Math.random())
  );
}

export function refreshAreaLists() {
  clearTimeout(retry);
  return watchThenLoad([...feeds.keys()]);
}

export const loadMore = (areas) => areas.forEach(({ code }) => feeds.get(code)?.loadMore());

function dropFeed(code) {
  feeds.get(code).stop();
  feeds.delete(code);
  useAreaLists.setState(({ [code]: dropped, ...others }) => others, true);
}

function followAreas(cache) {
  const areas = [...(useSession.getState().me?.neighborhoods ?? []), useLocation.getState().dong];
  const codes = new Set(areas.filter(Boolean).map((area) => area.code));
  const gone = [...feeds.keys()].filter((code) => !codes.has(code));
  const added = [...codes].filter((code) => !feeds.has(code));

  gone.forEach(dropFeed);
  for (const code of added) {
    const feed = createAreaFeed({
      fetchPage: (cursor) => fetchAreaPage(code, cursor),
      cache: { get: () => cache.get(code), set: (list) => cache.set(code, list) },
      now: serverNow,
      onChange: (list) => useAreaLists.setState({ [code]: list }),
    });
    feeds.set(code, feed);
  }
  if (gone.length + added.length === 0) return;
  if (socket.connected) return watchThenLoad(added);
  // Connecting loads every list. This is for when the socket is slow, or blocked on this network.
  clearTimeout(socketWait);
  socketWait = setTimeout(() => socket.connected || refreshAreaLists(), SOCKET_WAIT_MS);
}

/** Gathers what is added for `ms`, then hands it all to `flush`. */
function batch(ms, flush) {
  let items = [];
  let timer = null;
  return {
    add(item) {
      items.push(item);
      timer ??= setTimeout(() => {
        const gathered = items;
        [items, timer] = [[], null];
        flush(gathered);
      }, ms);
    },
    stop: () => clearTimeout(timer),
  };
}

export function startAreaLists(accountId) {
  const cache = openDownloadCache(accountId, 'meetups', CACHE_CHARS);
  const follow = () => followAreas(cache);
  const saving = batch(SAVE_CHANGES_MS, () => eachFeed((feed) => feed.save()));
  // A change does not name its dongs. Every list takes it, and the 3 km filter sorts that out.
  const changes = batch(DRAW_CHANGES_MS, (items) => {
    eachFeed((feed) => feed.applyChanges(items));
    saving.add();
  });

  const stops = [
    changes.stop,
    saving.stop,
    useSession.subscribe(follow),
    useLocation.subscribe(follow),
    onBlocksChanged(refreshAreaLists),
    onBackOnline(refreshAreaLists),
    listenToSocket({
      connect: refreshAreaLists,
      resync: refreshAreaLists,
      'account:changed': refreshAreaLists,
      'meetup:changed': changes.add,
      disconnect: () => eachFeed((feed) => feed.markCurrent()),
    }),
  ];
  follow();

  return () => {
    stops.forEach((stop) => stop());
    [socketWait, retry].forEach(clearTimeout);
    [...feeds.keys()].forEach(dropFeed);
  };
}
