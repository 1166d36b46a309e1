import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess } from './location-types';

export const CAN_OPEN_SETTINGS: boolean = true;

export async function readLocationAccess(): Promise<LocationAccess> {
  const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
  // First, because an iPhone with location off also reads as denied.
  if (!(await Location.hasServicesEnabledAsync())) return { permitted: granted, problem: 'gps_off' };
  if (!granted) return { permitted: false, problem: canAskAgain ? 'not_asked' : 'denied' };
  const approximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return { permitted: true, problem: approximate ? 'approximate' : null };
}

/** Permission while in use is enough: the trail begins on screen and shows itself for as long as it runs. */
export async function promptForLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

export async function openLocationSettings(): Promise<void> {
  const needsSystemSwitch = Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
  await (needsSystemSwitch ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : Linking.openSettings());
}

/** A phone announces nothing. Access is read again on each return to the screen and each poll. */
export function onLocationAccessChange(_listener: () => void): () => void {
  return () => undefined;
}
