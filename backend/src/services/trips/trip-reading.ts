import { isCrewRole } from '@fleet/domain/statuses';
import { shiftDate, toIso } from '@fleet/domain/time';
import type { Paged } from '@fleet/domain/wire/fields';
import type { CrewSchedule, Trip, TripQuery, TripSummary } from '@fleet/domain/wire/trips';
import { stopsOf } from '../../repositories/deliveries.ts';
import { countStops, findTrips, listTrips, scheduledTripIds, type TripRecord } from '../../repositories/trips.ts';
import { reachTrip } from '../common/access.ts';
import { calendarOf } from '../common/calendar.ts';
import { inSnapshot, type Call } from '../common/call.ts';
import { pageOf, sliceOf } from '../common/paging.ts';
import { found } from '../common/refusal.ts';
import { presentDeliveries } from '../deliveries/delivery-views.ts';
import { openOnly } from '../deliveries/stop-changes.ts';

const DAYS_AHEAD = 7;

function summaryOf(row: TripRecord, stopCount: number, closedStopCount: number): TripSummary {
  const { id, companyId, vehicleId, driverId, helperId, date, status, plannedDurationSec } = row;
  return {
    ...{ id, companyId, vehicleId, driverId, helperId, date, status, plannedDurationSec, stopCount, closedStopCount },
    startedAt: toIso(row.startedAt),
    stoppedAt: toIso(row.stoppedAt),
    vehicle: { id: vehicleId, plate: row.plate, label: row.label },
    driver: { id: driverId, name: row.driverName, phone: row.driverPhone },
    helper: helperId === null ? null : { id: helperId, name: row.helperName ?? '', phone: row.helperPhone },
  };
}

async function withStops(call: Call, row: TripRecord): Promise<Trip> {
  const stops = await presentDeliveries(call, await stopsOf(call, row.id));
  return { ...summaryOf(row, stops.length, stops.length - openOnly(stops).length), stops };
}

export function readTrip(call: Call, id: string): Promise<Trip> {
  return inSnapshot(call, async (view) => {
    await reachTrip(view, id);
    return withStops(view, found((await findTrips(view, [id]))[0]));
  });
}

export async function browseTrips(call: Call, query: TripQuery): Promise<Paged<TripSummary>> {
  const slice = sliceOf(query, 'text');
  const rows =
    call.role === 'customer'
      ? []
      : await listTrips(call, { ...query, crewUserId: isCrewRole(call.role) ? call.userId : undefined }, slice);
  const { items, nextCursor } = pageOf(rows, slice, (row) => row.date);
  const counts = new Map(
    (
      await countStops(
        call,
        items.map(({ id }) => id),
      )
    ).map((count) => [count.tripId, count]),
  );
  return {
    nextCursor,
    items: items.map((row) =>
      summaryOf(row, counts.get(row.id)?.stopCount ?? 0, counts.get(row.id)?.closedStopCount ?? 0),
    ),
  };
}

export function readSchedule(call: Call): Promise<CrewSchedule> {
  return inSnapshot(call, async (view) => {
    const now = view.arrival.receivedAt;
    const today = (await calendarOf(view)).clockAt(now).date;
    const rows = await findTrips(view, await scheduledTripIds(view, view.userId, today, shiftDate(today, DAYS_AHEAD)));
    const trips: Trip[] = [];
    for (const row of rows) trips.push(await withStops(view, row));
    return { serverTime: toIso(now), today, trips };
  });
}
