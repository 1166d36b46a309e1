import { Platform } from 'react-native';
import { promptForLocation, readLocationAccess } from '../services/location-access';
import type { LocationAccess } from '../services/location-types';
import { popUpDevice } from '../services/pop-ups';
import { isOnScreen } from '../services/screen-presence';
import type { CrewEngine } from './engine';

/** Prompts if the system still will, and answers with how things then stand. */
export async function requestLocation(engine: CrewEngine): Promise<LocationAccess> {
  if (!(await readLocationAccess()).permitted) {
    await promptForLocation();
    // Android hides its note that sharing is on, unless notifications are allowed.
    if (Platform.OS === 'android' && (await readLocationAccess()).permitted) await popUpDevice.askPermission();
  }
  await engine.reload();
  return readLocationAccess();
}

/** A helper has no Start to tap, so their phone asks by itself, once, when it finds the trip under way. */
export function promptWhenNeeded(engine: CrewEngine): () => void {
  const stopWatching = engine.state.subscribe(({ sharing }) => {
    if (sharing.state !== 'fault' || sharing.problem !== 'not_asked' || !isOnScreen()) return;
    stopWatching();
    void requestLocation(engine);
  });
  return stopWatching;
}
