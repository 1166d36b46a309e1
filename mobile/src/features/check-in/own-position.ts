import { OLD_FIX_MS } from '@fleet/domain/check-in-evidence';
import { FRESH_READING_MS, isFresh } from '@fleet/domain/check-in-sampling';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { DeviceReading } from '../../services/location-types';
import { watchReadings } from '../../services/readings';
import { useCrew } from '../../store/crew';

interface OwnPosition {
  /** Null once the last reading is too old to check in on. */
  live: DeviceReading | null;
  /** Newest first. They outlast a screen, so that a tap on the next one need not wait. */
  recent: DeviceReading[];
}

/** Held in memory only. */
export const useOwnPosition = create<OwnPosition>(() => ({ live: null, recent: [] }));

let lapse: ReturnType<typeof setTimeout> | undefined;

function takeIn(reading: DeviceReading): void {
  const now = Date.now();
  const kept = useOwnPosition.getState().recent.filter(({ recordedAt }) => Math.abs(now - recordedAt) <= OLD_FIX_MS);
  useOwnPosition.setState({ live: isFresh(reading, now) ? reading : null, recent: [reading, ...kept] });
  clearTimeout(lapse);
  lapse = setTimeout(() => useOwnPosition.setState({ live: null }), FRESH_READING_MS);
}

/** With the trail's last fix, which was taken in a pocket too. */
export function knownReadings(): DeviceReading[] {
  const { lastFix } = useCrew.getState();
  return [...useOwnPosition.getState().recent, ...(lastFix ? [lastFix] : [])];
}

/** Feeds `useOwnPosition` while this screen is in front. */
export function usePositionWatch(wanted: boolean): void {
  const possible = useCrew(({ access }) => access?.permitted === true && access.problem !== 'gps_off');
  const watching = useIsFocused() && wanted && possible;
  useEffect(() => (watching ? watchReadings(takeIn) : undefined), [watching]);
}
