import type { TripTrack } from '@fleet/domain/wire/tracking';
import type { Trip } from '@fleet/domain/wire/trips';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline, Notice, Section, Words } from '../../components';
import type { MapMark } from '../../components/map/map-model';
import { useSay } from '../../locales';
import { useIsLaptop } from '../../theme';
import { useFormats } from '../format';
import { FleetMap } from '../map/FleetMap';
import { TripPill } from '../status';
import { CoverageCard } from './CoverageCard';
import { CREW_LOOKS } from './crew-look';
import { TrailKey } from './TrailKey';
import { TripEvents } from './TripEvents';
import { useStopMarks, useTrailLines } from './use-trip-drawing';

interface TripReplayProps {
  trip: Trip;
  track: TripTrack;
  onOpenStop: (deliveryId: string) => void;
}

export function TripReplay({ trip, track, onOpenStop }: TripReplayProps): ReactElement {
  const { t } = useTranslation();
  const [say, formats, laptop] = [useSay(), useFormats(), useIsLaptop()];
  const lines = useTrailLines(track.crew);
  const stops = useStopMarks(trip.stops);
  const marks = useMemo(() => {
    const ends = track.crew.flatMap(({ userId, name, role, fixes }): MapMark[] => {
      const last = fixes.filter(({ suspect }) => !suspect).pop();
      if (!last) return [];
      const { shape, icon, trail } = CREW_LOOKS[role];
      const caption = say({ key: `role.${role}` });
      const label = t('map.history.lastSeen', { role: caption, name, time: formats.time(last.recordedAt) });
      return [{ id: userId, at: last, shape, icon, tone: trail.tone, caption, label, pair: 'crew', inert: true }];
    });
    return [...stops, ...ends];
  }, [track.crew, stops, say, t, formats]);

  const hours = [trip.startedAt, trip.stoppedAt].flatMap((at) => (at ? formats.time(at) : [])).join('–');
  const Halves = laptop ? Inline : Column;
  return (
    <>
      <Inline spread>
        <Column grow gap="hair">
          <Words kind="headline">{trip.vehicle.label}</Words>
          <Words tone="soft">{[trip.vehicle.plate, formats.day(trip.date), hours].filter(Boolean).join(' · ')}</Words>
        </Column>
        <TripPill status={trip.status} large />
      </Inline>
      <Notice message={trip.status === 'planned' ? t('map.history.notStarted') : null} />
      <FleetMap
        label={t('map.history.map')}
        height={laptop ? 400 : 320}
        marks={marks}
        lines={lines}
        fitKey={trip.id}
        onMarkPress={onOpenStop}
      />
      <TrailKey roles={track.crew.map(({ role }) => role)} />
      <Halves gap="gutter" style={laptop && { alignItems: 'flex-start' }}>
        {track.crew.length > 0 && (
          <Column grow={laptop}>
            <Section title={t('map.history.coverage')}>
              {track.crew.map((trail) => (
                <CoverageCard key={trail.userId} trail={trail} />
              ))}
            </Section>
          </Column>
        )}
        <Column grow={laptop}>
          <Section title={t('map.history.events')}>
            <TripEvents events={track.events} date={trip.date} />
          </Section>
        </Column>
      </Halves>
    </>
  );
}
