import { createAreaFeed } from './areaFeed.js';

const DRAW_CHANGES_MS = 150;
const SAVE_CHANGES_MS = 5000;

/** Runs `task` once, `ms` after the first of any number of calls to `ask`. */
function gathered(ms, task) {
  let timer = null;
  return {
    ask() {
      timer ??= setTimeout(() => {
        timer = null;
        task();
      }, ms);
    },
    stop: () => clearTimeout(timer),
  };
}

/** A feed for each followed dong. The store `lists` maps its code to how far it has loaded. */
export function createAreaFeeds({ lists, ...needs }) {
  const { copies } = needs;
  const feeds = new Map();
  const all = () => [...feeds.values()];
  const heard = [];
  const takeHeard = () => copies.hear(heard.splice(0));
  const drawing = gathered(DRAW_CHANGES_MS, takeHeard);
  const saving = gathered(SAVE_CHANGES_MS, () => all().forEach((feed) => feed.save()));
  const stopSaving = copies.store.subscribe(saving.ask);
  // An event must be in the copies before a later request takes its mark.
  const mark = () => {
    takeHeard();
    return copies.mark();
  };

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
        saving.ask();
      };
      const otherLists = () => Object.values(lists.getState());
      feeds.set(
        code,
        createAreaFeed(code, { ...needs, copies: { ...copies, mark }, onChange, otherLists })
      );
    }
  }

  return {
    all,
    follow,
    mark,
    hear(event) {
      heard.push(event);
      drawing.ask();
    },
    stop() {
      stopSaving();
      drawing.stop();
      saving.stop();
      follow([]);
    },
  };
}
