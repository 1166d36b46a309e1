import { FIX_EVERY_MS } from '@fleet/domain/fixes';
import type { LiveMap, LiveTrip } from '@fleet/domain/wire/tracking';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Notice, Row, toast } from '../../components';
import { useSay } from '../../locales';
import { openDialler } from '../../services/other-apps';
import { useCrew } from '../../store/crew';
import { trackingTones } from '../../theme';
import type { CrewWork } from '../crew-trips/use-crew-work';
import { useCrewmate, useDrives } from '../crew-trips/use-schedule';
import { useServerQuery } from '../data';
import { useFormats } from '../format';
import { LocationTrouble } from './LocationTrouble';
import { SharingLine } from './SharingLine';

/** Undefined while the server cannot be asked, since an old "online" would be a false comfort. */
function useLiveTrip(trip: Trip): LiveTrip | undefined {
  const startQueued = useCrew(({ items }) => items.some(({ kind, tripId }) => kind === 'start' && tripId === trip.id));
  const enabled = trip.status === 'active' && trip.helper !== null && !startQueued;
  const live = useServerQuery<LiveMap>('/map/live', { enabled, pollMs: FIX_EVERY_MS });
  return trip.status === 'active' && live.isSuccess ? live.data.trips.find(({ id }) => id === trip.id) : undefined;
}

function CrewmateRow({ trip, live }: { trip: Trip; live: LiveTrip | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const say = useSay();
  const { distance } = useFormats();
  const role = useDrives(trip) ? 'helper' : 'driver';
  const mate = useCrewmate(trip);
  if (!mate) return null;
  const { name, phone } = mate;
  const seen = live?.crew.find(({ userId }) => userId === mate.id);

  const facts = [say({ key: `role.${role}` })];
  if (seen) facts.push(say({ key: `state.${seen.state}` }));
  else if (trip.status === 'active') facts.push(t('tracking.mate.unknown'));
  if (seen && seen.state !== 'online') facts.push(seen.description);
  else if (typeof live?.crewDistanceM === 'number')
    facts.push(t('tracking.mate.distance', { distance: distance(live.crewDistanceM) }));

  const call = (number: string): void =>
    void openDialler(number).catch(() => toast(t('tracking.mate.noDialler', { phone: number }), 'red'));
  return (
    <Row
      icon="person-outline"
      tone={seen ? trackingTones[seen.state] : 'grey'}
      label={name}
      hint={facts.join(' · ')}
      trailing={
        phone ? (
          <IconButton icon="call" tone="violet" label={t('tracking.mate.call', { name })} onPress={() => call(phone)} />
        ) : null
      }
    />
  );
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
