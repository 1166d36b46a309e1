import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const CHECK_TASK = 'fleet-notice-check';

/** The shortest wait that Android allows. Both systems may wait far longer. */
const CHECK_EVERY_MIN = 15;

/** Call while the entry file loads: the system unregisters a task that it wakes and finds undefined. */
export function definePeriodicCheck(check: () => Promise<unknown>): void {
  defineTask(CHECK_TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const startPeriodicCheck = (): Promise<void> =>
  registerTaskAsync(CHECK_TASK, { minimumInterval: CHECK_EVERY_MIN });

export const stopPeriodicCheck = (): Promise<void> => unregisterTaskAsync(CHECK_TASK);
