import type { PlanBody, PlanPreview } from '@fleet/domain/wire/trips';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { callServer } from '../../api/http';
import { POLL_MS } from '../data';
import type { TripForm } from './use-trip-form';

/** The server's ETAs and clashes for the plan as it stands in the form. */
export function usePlanPreview({ control }: TripForm, tripId: string | undefined): UseQueryResult<PlanPreview> {
  const { vehicleId, driverId, helperId, date, deliveryIds = [] } = useWatch({ control });
  const body: PlanBody = {
    tripId,
    deliveryIds,
    helperId,
    vehicleId: vehicleId || undefined,
    driverId: driverId || undefined,
    date: date || undefined,
  };
  return useQuery({
    queryKey: ['/trips/preview', body],
    queryFn: ({ signal }) => callServer<PlanPreview>('POST', '/trips/preview', { body, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_MS,
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
