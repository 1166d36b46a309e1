import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';

export const LATER_UPLOAD_TASK = 'fleet-later-upload';

/** Asks the system to wake the app now and then, for what still waits after the trail has ended. It may decline. */
export async function wantLaterUpload(wanted: boolean): Promise<void> {
  const request = wanted
    ? registerTaskAsync(LATER_UPLOAD_TASK, { minimumInterval: 15 })
    : unregisterTaskAsync(LATER_UPLOAD_TASK);
  await request.catch(() => undefined);
}
