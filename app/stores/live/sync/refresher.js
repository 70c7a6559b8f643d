import { partialMatchKey } from '@tanstack/query-core';
import { ME } from './staleQueries.js';

// How long an event's refresh waits: for the rest of its burst, behind another refresh, and behind
// the member's own action, which is announced before it is answered and whose answer may be enough.
const WAIT_MS = { burst: 50, refresh: 1000, action: 5000 };
// Others decide how often events come, and must not use up this member's requests. So only a few
// refreshes follow each other closely, and after those one a second.
const SPACING = { everyMs: 1000, burst: 5 };

// The account comes with the catch-up's own request, and an infinite `staleTime` never changes.
const needsCatchUp = ({ queryKey, options }) =>
  queryKey[0] !== ME[0] && options.staleTime !== Infinity;

/**
 * Fetches queries again, by the start of their keys. A query that no screen shows is only marked.
 * `timersRun()` is false while a timer might not fire, as in Android's background.
 */
export function createRefresher(queryClient, timersRun = () => true) {
  const waiting = [];
  let underWay = 0;
  let waitingSince;
  let notBefore = 0;
  let timer;

  async function run(predicate) {
    underWay += 1;
    // A first fetch may have been answered too early, and invalidating would only wait for it.
    const isFirstFetch = (query) =>
      predicate(query) && query.state.data === undefined && query.isActive() && !query.isStatic();
    await queryClient.cancelQueries({ predicate: isFirstFetch });
    await queryClient.invalidateQueries({ predicate });
    underWay -= 1;
    schedule();
  }

  /** Fetches now, together with whatever was waiting. Never rejects. */
  async function refresh(...keys) {
    clearTimeout(timer);
    const due = [...keys, ...waiting.splice(0).flatMap((keysOf) => keysOf(queryClient))];
    if (due.length === 0) return;
    const spentUntil = Math.max(notBefore, Date.now() - SPACING.burst * SPACING.everyMs);
    notBefore = Math.min(spentUntil, Date.now()) + SPACING.everyMs;
    await run(({ queryKey }) => due.some((key) => partialMatchKey(queryKey, key)));
  }

  function schedule() {
    if (waiting.length === 0) return;
    const reason = queryClient.isMutating() > 0 ? 'action' : underWay > 0 ? 'refresh' : 'burst';
    const dueAt = Math.max(waitingSince + WAIT_MS[reason], notBefore);
    clearTimeout(timer);
    if (reason === 'burst' && !timersRun() && notBefore <= Date.now()) refresh();
    else timer = setTimeout(refresh, Math.max(0, dueAt - Date.now()));
  }
  queryClient.getMutationCache().subscribe(schedule);

  return {
    refresh,

    /** Fetches the keys that `keysOf(queryClient)` gives, once no action and no other refresh is under way. */
    refreshSoon(keysOf) {
      if (waiting.push(keysOf) === 1) waitingSince = Date.now();
      schedule();
    },

    refreshAll: () => run(needsCatchUp),
    resetAll: () => queryClient.resetQueries({ predicate: needsCatchUp }),
  };
}
