import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'collect-notices';
/** The least that the systems allow; they decide when it really runs. */
const INTERVAL_MINUTES = 15;

export function defineBackgroundTask(run: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    run().then(
      () => Success,
      () => Failed
    )
  );
}

export const setBackgroundTask = (enabled: boolean): Promise<void> =>
  enabled
    ? BackgroundTask.registerTaskAsync(TASK, {
        minimumInterval: INTERVAL_MINUTES,
      })
    : BackgroundTask.unregisterTaskAsync(TASK);
