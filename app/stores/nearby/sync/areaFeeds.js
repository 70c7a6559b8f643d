import { throttle } from 'es-toolkit/function';
import { createAreaFeed } from './areaFeed.js';

const DRAW_CHANGES_MS = 150;
const SAVE_CHANGES_MS = 5000;
const TRAILING = { edges: ['trailing'] };
// The server pings every 10 s and waits 8 s. After a longer silence the app was suspended.
const LONGEST_SILENCE_MS = 18_000;

/** A feed for each followed dong. The store `lists` maps its code to how far it has loaded. */
export function createAreaFeeds({ lists, ...needs }) {
  const { copies, cache, now } = needs;
  const feeds = new Map();
  const all = () => [...feeds.values()];
  const heard = [];
  const drawSoon = throttle(() => copies.hear(heard.splice(0)), DRAW_CHANGES_MS, TRAILING);
  const saveSoon = throttle(() => all().forEach((feed) => feed.save()), SAVE_CHANGES_MS, TRAILING);
  const stopSaving = copies.store.subscribe(saveSoon);
  let heardAt = now();

  // An event from before a request must not be replayed over its answer.
  function expectList() {
    drawSoon.flush();
    return copies.expectList();
  }

  function hearPing() {
    if (now() - heardAt < LONGEST_SILENCE_MS) heardAt = now();
  }

  const unfollow = () => all().forEach((feed) => (feed.isFollowed = false));

  function follow(codes) {
    for (const feed of all().filter(({ code }) => !codes.includes(code))) {
      feed.save();
      feed.stop();
      feeds.delete(feed.code);
      lists.setState(({ [feed.code]: dropped, ...others }) => others, true);
    }
    for (const code of codes.filter((one) => !feeds.has(one))) {
      const onChange = (list) => {
        lists.setState({ [code]: list });
        saveSoon();
      };
      const otherLists = () => Object.values(lists.getState());
      feeds.set(
        code,
        createAreaFeed(code, { ...needs, copies: { ...copies, expectList }, onChange, otherLists })
      );
    }
  }

  return {
    all,
    follow,
    unfollow,
    hearPing,
    hearConnect: () => (heardAt = now()),
    hearDisconnect() {
      all().forEach((feed) => feed.isFollowed && feed.wasRightAt(heardAt));
      unfollow();
    },
    hear(event) {
      hearPing();
      heard.push(event);
      drawSoon();
    },

    /** Starts every list from nothing. Resolves once the stored ones are gone too. */
    reset() {
      const codes = [...feeds.keys()];
      follow([]);
      copies.clear();
      const clearing = cache.clear();
      follow(codes);
      return clearing;
    },

    stop() {
      stopSaving();
      drawSoon.cancel();
      saveSoon.cancel();
      follow([]);
    },
  };
}
