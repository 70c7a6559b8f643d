import { partialMatchKey } from '@tanstack/query-core';

const LONGEST_WAIT_MS = 1000;

/**
 * Fetches queries again, by the start of their keys. A query that no screen shows is only marked.
 * What is not a query can follow a key's first word through `onRefresh`.
 */
export function createRefresher(queryClient) {
  const followers = new Set();
  let waiting = [];
  let underWay = 0;
  let timer = null;

  async function run(matches, isSpared = () => false) {
    const predicate = (query) => matches(query.queryKey) && !isSpared(query);
    underWay += 1;
    // A first fetch may have been answered too early, and invalidating would only wait for it.
    const isFirstFetch = (query) =>
      predicate(query) && query.state.data === undefined && query.isActive() && !query.isStatic();
    await queryClient.cancelQueries({ predicate: isFirstFetch });
    await Promise.allSettled([
      queryClient.invalidateQueries({ predicate }),
      ...[...followers].filter(({ name }) => matches([name])).map(async ({ handler }) => handler()),
    ]);
    underWay -= 1;
    runWaitingIfFree();
  }

  /** Fetches now, together with whatever was waiting. Never rejects. */
  async function refresh(...keys) {
    const due = [...keys, ...waiting.flatMap((keysOf) => keysOf())];
    clearTimeout(timer);
    [waiting, timer] = [[], null];
    if (due.length > 0) await run((key) => due.some((start) => partialMatchKey(key, start)));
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

    /** Every follower, and every query whose `staleTime` is not Infinity or 'static'. */
    refreshAllBut: (name) =>
      run(
        ([first]) => first !== name,
        ({ options }) => options.staleTime === Infinity
      ),

    /** Calls `handler` when the key `[name]` is refreshed. Returns the function that stops. */
    onRefresh(name, handler) {
      const follower = { name, handler };
      followers.add(follower);
      return () => followers.delete(follower);
    },
  };
}
