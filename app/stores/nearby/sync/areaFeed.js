import { emptyList, fromStored, overlay, toStored, withItems, withPage } from './areaList.js';

export const MEETUPS_PER_LOAD = 1000;

/**
 * Keeps one dong's list: from the cache at once, then page after page, then by live changes. What
 * it fetches follows from the dong alone, never from what the screen keeps of it.
 */
export function createAreaFeed({ fetchPage, cache, now, onChange }) {
  let list = emptyList;
  let wanted = MEETUPS_PER_LOAD;
  let status = { loading: true, error: null };
  // The load under way gathers a new list, which holds only what the server still lists.
  let load = null;
  let stopped = false;

  const publish = () => stopped || onChange({ ...list, ...status });
  const save = () => list.loadedAt !== null && cache.set(toStored(list));

  const restored = cache.get().then((stored) => {
    if (stored) list = withItems(fromStored(stored), Object.values(list.items));
    publish();
  });

  async function readPages(mine) {
    await restored;
    let count = 0;
    while (load === mine) {
      const page = await fetchPage(mine.list.next ?? undefined);
      if (load !== mine) return;
      count += page.items.length;
      mine.list = withPage(mine.list, page);
      if (page.next === null || count >= wanted) return;
      list = overlay(list, mine.list);
      publish();
    }
  }

  /** Loads the list anew. Never rejects: on a failure the last list stays, with `error`. */
  async function refresh() {
    if (stopped) return;
    const mine = { list: emptyList };
    load = mine;
    status = { loading: true, error: null };
    publish();

    const error = await readPages(mine).then(
      () => null,
      (failure) => failure
    );
    if (load !== mine) return;
    load = null;
    status = { loading: false, error };
    if (!error) {
      list = { ...mine.list, loadedAt: now() };
      save();
    }
    publish();
  }

  return {
    refresh,
    save,
    async loadMore() {
      if (list.next === null) return;
      wanted += MEETUPS_PER_LOAD;
      await refresh();
    },
    applyChanges(items) {
      if (load) load.list = withItems(load.list, items);
      list = withItems(list, items);
      publish();
    },
    /** Notes that live changes have kept the list current until now. */
    markCurrent() {
      if (status.loading || status.error) return;
      list = { ...list, loadedAt: now() };
      publish();
    },
    stop() {
      stopped = true;
      load = null;
    },
  };
}
