import { isFinal } from '@fleet/domain/statuses';
import { MAX_STOPS } from '@fleet/domain/trip';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { byWindow, movedTo } from './stop-sequence';
import type { PlanSource, TripForm } from './use-trip-form';

export interface StopMoves {
  move: (id: string, index: number) => void;
  remove: (id: string) => void;
  add: (deliveries: Delivery[]) => void;
}

export interface PlannedStops {
  stops: Delivery[];
  /** The number that each stop will have. Closed stops keep theirs. */
  orders: number[];
  /** On the saved trip but not in the plan, so they can be put back. */
  leftOut: Delivery[];
  closedCount: number;
  room: number;
  /** The same functions on every render, so that a move redraws only the rows that it touches. */
  moves: StopMoves;
  sortByWindow: () => void;
}

export function usePlannedStops(form: TripForm, { edited, firstStops = [] }: PlanSource): PlannedStops {
  const { control, getValues, setValue } = form;
  const ids = useWatch({ control, name: 'deliveryIds' });
  const [seen, setSeen] = useState(edited?.stops ?? firstStops);
  const saved = edited?.stops ?? [];
  const byId = new Map([...seen, ...saved].map((stop) => [stop.id, stop]));
  const stops = ids.flatMap((id) => byId.get(id) ?? []);
  const unlisted = saved.filter(({ id }) => !ids.includes(id));
  const leftOut = unlisted.filter(({ status }) => !isFinal(status));
  const closedOrders = unlisted.filter(({ status }) => isFinal(status)).map(({ stopOrder }) => stopOrder);
  const closedCount = closedOrders.length;
  const allOrders = Array.from({ length: stops.length + closedCount }, (_, index) => index + 1);

  const { rewrite, moves } = useMemo(() => {
    const change = (next: (present: string[]) => string[]): void =>
      setValue('deliveryIds', next(getValues('deliveryIds')), { shouldDirty: true, shouldValidate: true });
    const made: StopMoves = {
      move: (id, index) => change((present) => movedTo(present, id, index)),
      remove: (id) => change((present) => present.filter((other) => other !== id)),
      add: (deliveries) => {
        setSeen((earlier) => [...earlier, ...deliveries]);
        change((present) => [...present, ...deliveries.map(({ id }) => id)]);
      },
    };
    return { rewrite: change, moves: made };
  }, [getValues, setValue]);

  return {
    moves,
    stops,
    orders: allOrders.filter((order) => !closedOrders.includes(order)),
    leftOut,
    closedCount,
    room: MAX_STOPS - closedCount - stops.length,
    sortByWindow: () => rewrite(() => [...stops].sort(byWindow).map(({ id }) => id)),
  };
}
