import { isCrewRole } from '@fleet/domain/statuses';
import { SECOND } from '@fleet/domain/time';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { toTrailReadings } from '../services/readings';
import { within } from '../services/time-limit';
import { isTrailRunning, stopTrail, TRAIL_TASK } from '../services/trail';
import { onWakeUp, wantWakeUps } from '../services/wake-ups';
import { readAccount } from '../store/stored-account';
import { engineFor } from './current-engine';
import type { CrewEngine } from './engine';

// The entry file imports this one, since an event for a task that is not defined unregisters it.

/** Android gives a task 15 s. */
const TASK_BUDGET_MS = 8 * SECOND;

async function signedInCrew(): Promise<CrewEngine | null> {
  const account = await readAccount();
  return account && isCrewRole(account.user.role) ? engineFor(account) : null;
}

// iOS calls it with an error and no data, which is the cue to look at GPS and permission.
defineTask<{ locations?: LocationObject[] } | null>(TRAIL_TASK, async ({ data }) => {
  const engine = await signedInCrew();
  // The registration outlives a session.
  if (engine === null) return stopTrail();
  const readings = await toTrailReadings(data?.locations ?? []);
  await within(TASK_BUDGET_MS, engine.takeReadings(readings));
  // With its session ended, the phone could never learn that the trip is over.
  if (engine.state.getState().upload === 'expired') await stopTrail();
});

async function catchUp(engine: CrewEngine): Promise<void> {
  await engine.reload();
  await engine.uploader.now();
  // A trail that gives no readings hears nothing of its trip's end.
  if (await isTrailRunning()) await engine.refresh();
}

// For what still waits after the trail has ended, and for Android, which tells the trail nothing of GPS going off.
onWakeUp('crew', async () => {
  const engine = await signedInCrew();
  if (engine) await within(TASK_BUDGET_MS, catchUp(engine));
  const { waitingCount = 0, waitingPositions = 0 } = engine?.state.getState() ?? {};
  if (waitingCount + waitingPositions === 0 && !(await isTrailRunning())) await wantWakeUps('crew', false);
});
