import { memoize } from 'es-toolkit/function';

/** Whoever calls while `task` is under way shares its result. */
export function singleFlight(task) {
  const shared = memoize(() => task().finally(() => shared.cache.clear()));
  return () => shared();
}
