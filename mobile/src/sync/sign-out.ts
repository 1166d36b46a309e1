import { SECOND } from '@fleet/domain/time';
import { within } from '../services/time-limit';
import type { CrewEngine } from './engine';

// Settings is everybody's, so this file loads none of the engine. The crew's screens hand it over.

const UPLOAD_PATIENCE_MS = 8 * SECOND;
const FAREWELL_PATIENCE_MS = 3 * SECOND;

let attending: CrewEngine | null = null;

export function attendSignOut(engine: CrewEngine): () => void {
  attending = engine;
  return () => {
    if (attending === engine) attending = null;
  };
}

export interface LeftBehind {
  items: number;
  positions: number;
  /** Signing out will end the sharing of an active trip. */
  onActiveTrip: boolean;
}

/** Tries to upload, and says what would stay on the phone. The person may still change their mind. */
export async function prepareSignOut(): Promise<LeftBehind> {
  const engine = attending;
  if (engine === null) return { items: 0, positions: 0, onActiveTrip: false };
  await within(UPLOAD_PATIENCE_MS, engine.uploader.now());
  const { waitingCount, waitingPositions, sharing } = engine.state.getState();
  const onActiveTrip = sharing.state !== 'off' && sharing.state !== 'armed';
  return { items: waitingCount, positions: waitingPositions, onActiveTrip };
}

/** Stops tracking and tells the dispatcher why. Call it while the token is still good. It never rejects. */
export async function finishSignOut(): Promise<void> {
  const engine = attending;
  const hasFarewell = await engine?.tracker.end({ signingOut: true }).catch(() => false);
  if (engine && hasFarewell) await within(FAREWELL_PATIENCE_MS, engine.uploader.now());
}
