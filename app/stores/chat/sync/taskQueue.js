/**
 * `enqueue(key, task)` runs tasks one at a time, so an older answer never lands on a newer one.
 * A task that is still waiting stands in for later ones with its key. Resolves to whether it
 * succeeded; its error goes to `onError`.
 */
export function createTaskQueue({ isStopped = () => false, onError }) {
  const waiting = new Map();
  let last = Promise.resolve();

  async function run(key, task) {
    waiting.delete(key);
    if (isStopped()) return false;
    try {
      await task();
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }

  return (key, task) => {
    if (!waiting.has(key)) {
      last = last.then(() => run(key, task));
      waiting.set(key, last);
    }
    return waiting.get(key);
  };
}
