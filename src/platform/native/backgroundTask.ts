import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskAdapter } from '../types';

const TASK_NAME = 'tagdrop-sync';
/** The shortest interval that the system accepts. The default is 12 hours. */
const MIN_INTERVAL_MINUTES = 15;

/** Must be called at module scope: the system can start the task without mounting any component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      // The task runs again at its next interval.
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTask: BackgroundTaskAdapter = {
  async registerTask() {
    if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Restricted) return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
  unregisterTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
