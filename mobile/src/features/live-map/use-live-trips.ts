import { FIX_EVERY_MS } from '@fleet/domain/fixes';
import { inVehicleOrder, watchTrips, type WatchedTrip } from '@fleet/domain/live-view';
import { fromIso, SECOND, type Instant } from '@fleet/domain/time';
import type { LiveMap } from '@fleet/domain/wire/tracking';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useServerQuery } from '../data';

const TICK_MS = 5 * SECOND;

export interface LiveWatch {
  /** Problems first. */
  trips: WatchedTrip[];
  /** The server's clock: its last word, plus the time passed here since. This device's own may be wrong. */
  serverNow: Instant;
  answeredAt: Instant;
  /** The last poll failed, so silence may be this screen's and not a phone's. */
  cutOff: boolean;
}

export function useLiveTrips(): { query: UseQueryResult<LiveMap>; watch: LiveWatch | null } {
  const query = useServerQuery<LiveMap>('/map/live', { pollMs: FIX_EVERY_MS });
  const { data, dataUpdatedAt, error } = query;
  const [tick, setTick] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTick(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const ordered = useMemo(() => inVehicleOrder(data?.trips ?? []), [data?.trips]);
  const serverTime = data?.serverTime;
  const watch = useMemo(() => {
    if (serverTime === undefined) return null;
    const answeredAt = fromIso(serverTime);
    const serverNow = answeredAt + Math.max(0, tick - dataUpdatedAt);
    return { trips: watchTrips(ordered, serverNow), serverNow, answeredAt, cutOff: error !== null };
  }, [ordered, serverTime, dataUpdatedAt, tick, error]);
  // Deferred, so that a large fleet's refresh gives way to typing and dragging.
  return { query, watch: useDeferredValue(watch) };
}
