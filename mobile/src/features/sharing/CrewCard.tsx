import { FIX_EVERY_MS } from '@fleet/domain/fixes';
import type { LiveMap, LiveTrip } from '@fleet/domain/wire/tracking';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../components';
import { useCrew } from '../../store/crew';
import type { CrewWork } from '../crew-trips/use-crew-work';
import { useCrewmate } from '../crew-trips/use-schedule';
import { useServerQuery } from '../data';
import { useFormats } from '../format';
import { CrewmateRow } from './CrewmateRow';
import { LocationTrouble } from './LocationTrouble';
import { SharingLine } from './SharingLine';

/** Undefined while the server cannot be asked, since an old "online" would be a false comfort. */
function useLiveTrip(trip: Trip): LiveTrip | undefined {
  const startQueued = useCrew(({ items }) => items.some(({ kind, tripId }) => kind === 'start' && tripId === trip.id));
  const enabled = trip.status === 'active' && trip.helper !== null && !startQueued;
  const live = useServerQuery<LiveMap>('/map/live', { enabled, pollMs: FIX_EVERY_MS });
  return trip.status === 'active' && live.isSuccess ? live.data.trips.find(({ id }) => id === trip.id) : undefined;
}

/** This phone's sharing, and the other person in the van. */
export function CrewCard({ trip, work }: { trip: Trip; work: CrewWork }): ReactElement | null {
  const { t } = useTranslation();
  const { distance } = useFormats();
  const mate = useCrewmate(trip);
  const live = useLiveTrip(trip);
  const problem = useCrew(({ sharing }) => (sharing.state === 'fault' ? sharing.problem : null));
  const active = trip.status === 'active';
  if (!active && !mate) return null;
  return (
    <>
      {active && problem && <LocationTrouble problem={problem} />}
      {mate && live?.crewApart && (
        <Notice
          tone="amber"
          message={t('tracking.mate.apart', { name: mate.name, distance: distance(live.crewDistanceM ?? 0) })}
        />
      )}
      <Card kind="rows">
        {active && <SharingLine work={work} />}
        <CrewmateRow trip={trip} live={live} />
      </Card>
    </>
  );
}
