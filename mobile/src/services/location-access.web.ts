import { browserWatch } from './browser-watch';
import type { LocationAccess } from './location-types';

export const CAN_OPEN_SETTINGS: boolean = false;

const geolocationPermission = (): Promise<PermissionStatus> => navigator.permissions.query({ name: 'geolocation' });

export async function readLocationAccess(): Promise<LocationAccess> {
  if (!window.isSecureContext) return { permitted: false, problem: 'insecure' };
  const { state } = await geolocationPermission();
  const health = browserWatch.health();
  if (state === 'denied') return { permitted: false, problem: 'denied' };
  // Safari goes on saying "prompt" after an answer, so what the watch has met counts too.
  if (state === 'prompt' && health === 'untried') return { permitted: false, problem: 'not_asked' };
  if (state === 'prompt' && health === 'refused') return { permitted: false, problem: 'denied' };
  return { permitted: true, problem: health === 'unavailable' ? 'gps_off' : null };
}

/** A browser prompts when a position is first wanted. */
export const promptForLocation = (): Promise<void> => browserWatch.firstAnswer();

/** A page cannot open the browser's settings, so this asks again. */
export const openLocationSettings = promptForLocation;

export function onLocationAccessChange(listener: () => void): () => void {
  const stopHearingHealth = browserWatch.onHealthChange(listener);
  const permission = geolocationPermission().catch(() => null);
  const onChange = (): void => {
    browserWatch.forgetAnswer();
    listener();
  };
  void permission.then((status) => status?.addEventListener('change', onChange));
  return () => {
    stopHearingHealth();
    void permission.then((status) => status?.removeEventListener('change', onChange));
  };
}
