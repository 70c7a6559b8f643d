// Stands in for expo-task-manager and expo-background-task.

/** The options of each task that the system has been asked to run. */
export const scheduler = { registered: new Map() };

const defined = new Map();

export const BackgroundTaskResult = { Success: 'success', Failed: 'failed' };
export const defineTask = (name, run) => defined.set(name, run);

export async function registerTaskAsync(name, options) {
  scheduler.registered.set(name, options);
}
export const unregisterTaskAsync = async (name) => scheduler.registered.delete(name);

export const runRegisteredTasks = () =>
  Promise.all([...scheduler.registered.keys()].map((name) => defined.get(name)()));
