import { memoize } from 'es-toolkit/function';
import { limitAsync } from 'es-toolkit/promise';

/**
 * `enqueue(key, task)` runs tasks one at a time, and none once `signal` is aborted. A task that is
 * still waiting stands in for later ones with its key. Resolves to whether it succeeded; its error
 * goes to `onError`.
 */
export function createTaskQueue({ signal, onError }) {
  async function run({ key, task }) {
    enqueue.cache.delete(key);
    if (signal?.aborted) return false;
    try {
      await task();
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }
  const enqueue = memoize(limitAsync(run, 1), { getCacheKey: ({ key }) => key });
  return (key, task) => enqueue({ key, task });
}
