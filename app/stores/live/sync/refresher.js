import { partialMatchKey } from '@tanstack/query-core';

const LONGEST_WAIT_MS = 1000;

/** Fetches queries again, by the start of their keys. A query that no screen shows is only marked. */
export function createRefresher(queryClient) {
  const waiting = [];
  let underWay = 0;
  let timer = null;

  async function run(predicate) {
    underWay += 1;
    // A first fetch may have been answered too early, and invalidating would only wait for it.
    const isFirstFetch = (query) =>
      predicate(query) && query.state.data === undefined && query.isActive() && !query.isStatic();
    await queryClient.cancelQueries({ predicate: isFirstFetch });
    await queryClient.invalidateQueries({ predicate });
    underWay -= 1;
    runWaitingIfFree();
  }

  /** Fetches now, together with whatever was waiting. Never rejects. */
  async function refresh(...keys) {
    clearTimeout(timer);
    timer = null;
    const due = [...keys, ...waiting.splice(0).flatMap((keysOf) => keysOf())];
    if (due.length > 0)
      await run(({ queryKey }) => due.some((key) => partialMatchKey(queryKey, key)));
  }

  // The member's own action is announced before it is answered, and its answer may be enough.
  // The timer is only a cap, since Android stops timers in the background.
  function runWaitingIfFree() {
    if (waiting.length === 0) return;
    if (underWay === 0 && queryClient.isMutating() === 0) refresh();
    else timer ??= setTimeout(refresh, LONGEST_WAIT_MS);
  }
  queryClient.getMutationCache().subscribe(runWaitingIfFree);

  return {
    refresh,

    /** Fetches the keys that `keysOf()` gives, once no action and no other refresh is under way. */
    refreshSoon(keysOf) {
      waiting.push(keysOf);
      runWaitingIfFree();
    },

    /** Every other query, unless its `staleTime` says that it never changes. */
    refreshAllBut: (name) =>
      run(({ queryKey, options }) => queryKey[0] !== name && options.staleTime !== Infinity),
  };
}
