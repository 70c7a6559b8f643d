import {
  endOf,
  startOf,
  windowOf,
  withExcerpt,
  withoutExcerpt,
  withPage,
} from './historyUpdates.js';

const CONTEXT_BEFORE = 30;

/** Moves the window of an open room's history: a page older or newer, or straight to any message. */
export function createPaging({ histories, update, enqueue, follow }) {
  // By room: the number that its window is being moved to.
  const wanted = new Map();

  const mark = (meetupId, request, state) =>
    update(meetupId, (history) => ({
      ...history,
      paging: { ...history.paging, [request]: state },
    }));

  async function run(meetupId, request, task) {
    mark(meetupId, request, 'loading');
    const succeeded = await enqueue(meetupId, request, task);
    mark(meetupId, request, succeeded ? undefined : 'failed');
    await follow(meetupId);
    return succeeded;
  }

  async function fetchOlder(history, fetchPage) {
    const { fromSeq, hasOlder } = windowOf(history);
    if (!hasOlder) return;
    await fetchPage({ latest: true, cursor: fromSeq }, (current, page) => {
      // Trimmed or moved meanwhile, the window no longer touches this page.
      if (windowOf(current).fromSeq !== fromSeq) return current;
      if (!current.excerpt) return withPage(current, page);
      return withExcerpt(current, { ...current.excerpt, fromSeq: startOf(page, current) }, page);
    });
  }

  async function fetchNewer({ excerpt }, fetchPage) {
    if (!excerpt) return;
    await fetchPage({ cursor: excerpt.toSeq }, (current, page) =>
      current.excerpt
        ? withExcerpt(current, { ...current.excerpt, toSeq: endOf(page) }, page)
        : current
    );
  }

  const fetchAround = (meetupId) => async (history, fetchPage, change) => {
    const seq = wanted.get(meetupId);
    if (seq === undefined) return;
    const [older, newer] = await Promise.all([
      fetchPage({ latest: true, cursor: seq, limit: CONTEXT_BEFORE }),
      fetchPage({ cursor: seq - 1 }),
    ]);
    if (wanted.get(meetupId) !== seq) return;
    const items = [...older.items, ...newer.items];
    const page = { items, headSeq: Math.min(older.headSeq, newer.headSeq) };
    const excerpt = { messages: [], fromSeq: startOf(older, history), toSeq: endOf(newer) };
    change((current) => withExcerpt(current, excerpt, page));
  };

  const loadOlder = (meetupId) => run(meetupId, 'older', fetchOlder);
  const loadNewer = (meetupId) => run(meetupId, 'newer', fetchNewer);
  const loadWanted = (meetupId) => run(meetupId, 'around', fetchAround(meetupId));

  function showLatest(meetupId) {
    wanted.delete(meetupId);
    update(meetupId, withoutExcerpt);
  }

  return {
    loadOlder,
    loadNewer,
    showLatest,
    cancelJump: (meetupId) => wanted.delete(meetupId),

    /** Two requests at most, however far back `seq` is. Resolves to whether the window is there. */
    async showAround(meetupId, seq) {
      const history = histories.get(meetupId);
      if (history?.status !== 'ready') return false;
      if (seq < history.fromSeq) {
        wanted.set(meetupId, seq);
        return loadWanted(meetupId);
      }
      showLatest(meetupId);
      return true;
    },

    /** Tries again what failed, now that the server may be in reach. */
    resumePaging(meetupId) {
      const requests = Object.entries({ older: loadOlder, newer: loadNewer, around: loadWanted });
      const failed = requests.filter(
        ([name]) => histories.get(meetupId)?.paging?.[name] === 'failed'
      );
      return Promise.all(failed.map(([, request]) => request(meetupId)));
    },
  };
}
