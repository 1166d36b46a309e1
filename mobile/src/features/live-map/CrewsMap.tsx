import type { WatchedTrip } from '@fleet/domain/live-view';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMark } from '../../components/map/map-model';
import { trackingTones } from '../../theme';
import { FleetMap } from '../map/FleetMap';
import { CREW_LOOKS } from '../trails/crew-look';
import { useStopMarks, useTrailLines } from '../trails/use-trip-drawing';
import type { TripWithTrack } from '../trails/use-trip-track';
import type { CrewWording } from './crew-wording';

interface CrewsMapProps {
  trips: WatchedTrip[];
  chosen: WatchedTrip | undefined;
  /** The chosen trip's stops and trails, once they are loaded. */
  route: TripWithTrack['data'];
  wording: CrewWording;
  /** Counts the dispatcher's requests to go to the chosen trip. */
  fitKey: number;
  onChoose: (tripId: string) => void;
  onOpenStop: (deliveryId: string) => void;
}

function crewMarks(trip: WatchedTrip, selected: boolean, wording: CrewWording): MapMark[] {
  return trip.crew.flatMap((member) => {
    if (!member.fix) return [];
    const { shape, icon } = CREW_LOOKS[member.role];
    const role = wording.role(member);
    // A helper who may not be beside the driver needs the vehicle's name too.
    const namesVehicle = member.role === 'driver' || trip.urgency > 0;
    return {
      id: `${trip.id}/${member.userId}`,
      pair: trip.id,
      at: member.fix,
      shape,
      icon,
      selected,
      groupable: true,
      tone: trackingTones[member.state],
      caption: namesVehicle ? `${role} · ${trip.vehicle.label}` : role,
      badge: wording.badge(member, trip),
      badgeTone: member.state === 'online' ? 'red' : undefined,
      label: wording.spoken(member, trip),
    };
  });
}

export function CrewsMap({ trips, chosen, route, wording, fitKey, onChoose, onOpenStop }: CrewsMapProps): ReactElement {
  const { t } = useTranslation();
  const stops = useStopMarks(route?.trip.stops);
  const lines = useTrailLines(route?.track.crew);
  const chosenId = chosen?.id;
  const marks = useMemo(
    () => [...stops, ...trips.flatMap((trip) => crewMarks(trip, trip.id === chosenId, wording))],
    [stops, trips, chosenId, wording],
  );
  const wholeTrip = chosen && [
    ...chosen.crew.flatMap(({ fix }) => fix ?? []),
    ...stops.map(({ at }) => at),
    ...lines.flatMap(({ points }) => points),
  ];
  const press = (id: string): void => {
    const [tripId, userId] = id.split('/');
    if (tripId && userId) onChoose(tripId);
    else onOpenStop(id);
  };
  return (
    <FleetMap
      label={t('map.live.map')}
      marks={marks}
      lines={lines}
      fitKey={fitKey}
      fitTo={wholeTrip}
      onMarkPress={press}
    />
  );
}
