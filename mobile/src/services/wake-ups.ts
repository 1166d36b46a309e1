import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The system keeps a registration by these names across updates. */
const WAKE_UP_TASKS = { crew: 'fleet-later-upload', notices: 'fleet-notice-check' };

export type WakeUp = keyof typeof WAKE_UP_TASKS;

/** The shortest wait that Android allows. Both systems may wait far longer. */
const WAKE_EVERY_MIN = 15;

/** Call while the entry file loads: the system unregisters a task that it wakes and finds undefined. */
export function onWakeUp(wakeUp: WakeUp, work: () => Promise<unknown>): void {
  defineTask(WAKE_UP_TASKS[wakeUp], () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Asks the system to wake the closed app now and then, or to stop. It may decline. */
export async function wantWakeUps(wakeUp: WakeUp, wanted: boolean): Promise<void> {
  const task = WAKE_UP_TASKS[wakeUp];
  const request = wanted ? registerTaskAsync(task, { minimumInterval: WAKE_EVERY_MIN }) : unregisterTaskAsync(task);
  await request.catch(() => undefined);
}
