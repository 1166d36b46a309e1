import { Platform } from 'react-native';
import type { Hardware, Run } from './hardware';

const isAndroid = Platform.OS === 'android';
const isGranted = ({ permission }: Hardware) => permission === 'precise' || permission === 'approximate';

/** Android stamps it with the satellites' time. iOS uses the phone's, with a fraction, and -1 for no speed. */
function positionOf(phone: Hardware) {
  const { lat, lon, accuracyM } = phone.position;
  const accuracy = phone.permission === 'approximate' ? 2000 : accuracyM;
  return {
    coords: { latitude: lat, longitude: lon, accuracy, speed: isAndroid ? 0 : -1 },
    timestamp: isAndroid ? Date.now() - phone.clockAheadMs : Date.now() - 0.25,
    ...(isAndroid && { mocked: false }),
  };
}

export function locationDouble(phone: Hardware, run: Run) {
  const permission = () => {
    // An iPhone with location off reads as denied.
    const granted = isGranted(phone) && (isAndroid || phone.gpsOn);
    const precise = phone.permission === 'precise';
    const detail = isAndroid
      ? { android: { accuracy: precise ? 'fine' : 'coarse' } }
      : { ios: { accuracy: precise ? 'full' : 'reduced' } };
    return { granted, canAskAgain: granted || phone.permission === 'unasked', ...detail };
  };
  return {
    Accuracy: { High: 4 },
    hasServicesEnabledAsync: run.step(() => phone.gpsOn),
    getForegroundPermissionsAsync: run.step(permission),
    requestForegroundPermissionsAsync: run.step(() => {
      if (phone.permission === 'unasked') phone.permission = 'precise';
      return permission();
    }),
    getCurrentPositionAsync: run.step(() => {
      if (!phone.gpsOn || !isGranted(phone)) throw new Error('Current location is unavailable');
      return positionOf(phone);
    }),
    watchPositionAsync: run.step(() => ({ remove: () => undefined })),
    hasStartedLocationUpdatesAsync: run.step((task: string) => phone.trail?.task === task),
    startLocationUpdatesAsync: run.step((task: string, options: unknown) => {
      if (!isGranted(phone)) throw new Error('Not authorized to use location services');
      if (isAndroid && !phone.onScreen) throw new Error('Foreground service cannot be started in the background');
      if (!isAndroid && !phone.gpsOn) throw new Error('Location services are disabled');
      // With GPS off, Android's start succeeds and requests nothing.
      phone.trail = { task, options, live: phone.gpsOn };
    }),
    stopLocationUpdatesAsync: run.step((task: string) => {
      if (phone.trail?.task !== task) throw new Error(`Task ${task} not found`);
      phone.trail = null;
    }),
  };
}

/** What the system hands the task after a few seconds in one place, if anything. */
export function trailEventOf(phone: Hardware) {
  if (!phone.trail?.live) return null;
  if (!phone.gpsOn) return isAndroid ? null : { data: null, error: { code: 1, message: 'kCLErrorDomain' } };
  const { distanceInterval = 50, deferredUpdatesDistance = 0, pausesUpdatesAutomatically = true } = phone.trail.options;
  const silentWhenParked =
    distanceInterval > 0 || deferredUpdatesDistance > 0 || (!isAndroid && pausesUpdatesAutomatically);
  return silentWhenParked ? null : { data: { locations: [positionOf(phone)] }, error: null };
}
