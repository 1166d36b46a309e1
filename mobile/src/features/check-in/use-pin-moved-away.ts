import { distanceM, type Point } from '@fleet/domain/geo';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useState } from 'react';

/** Whether a check-in that this screen showed was lost to a move of the pin. */
export function usePinMovedAway(stop: Delivery): boolean {
  const [checkedInPin, setCheckedInPin] = useState<Point | null>(null);
  if (stop.checkInAt !== null && checkedInPin === null) setCheckedInPin(stop);
  return stop.checkInAt === null && checkedInPin !== null && distanceM(checkedInPin, stop) > 0;
}
