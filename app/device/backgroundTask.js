import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const NAME = 'beongae.news';
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

/** Work that the system runs while the app is away: when it chooses, 15 minutes apart at best. */
export const backgroundTask = {
  /** Call it as the bundle loads, since the system may start the app with no screen. */
  define: (run) =>
    TaskManager.defineTask(NAME, () =>
      run().then(
        () => Success,
        () => Failed
      )
    ),
  start: () => BackgroundTask.registerTaskAsync(NAME, { minimumInterval: 15 }),
  stop: () => BackgroundTask.unregisterTaskAsync(NAME),
};
