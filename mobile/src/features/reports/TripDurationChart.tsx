import type { Report } from '@fleet/domain/wire/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Pill, Tap, Words } from '../../components';
import { LevelBar } from '../../components/chart/LevelBar';
import { gaps, type Tone } from '../../theme';
import { useFormats } from '../format';
import { useStack, type DispatcherRoutes } from '../routes';
import { FirstFew } from './FirstFew';
import { ReportCard } from './ReportCard';

function TripAgainstPlan({ trip, max }: { trip: Report['trips'][number]; max: number }): ReactElement {
  const { t } = useTranslation();
  const { day, duration } = useFormats();
  const stack = useStack<DispatcherRoutes>();
  const overMin = Math.round(trip.actualDurationSec / 60) - Math.round(trip.plannedDurationSec / 60);
  const verdict = overMin === 0 ? 'onPlan' : overMin > 0 ? 'overPlan' : 'underPlan';
  const tone = overMin > 0 ? 'amber' : 'green';
  const line = (label: string, value: number, barTone: Tone): ReactElement => (
    <LevelBar label={label} labelWidth={64} max={max} bar={{ value, shown: duration(value), tone: barTone }} />
  );
  return (
    <Tap onPress={() => stack.navigate('Trip', { id: trip.tripId })} style={{ gap: gaps.hair }}>
      <Inline spread>
        <Words kind="strong" style={{ flexShrink: 1 }}>{`${trip.vehicleLabel} · ${day(trip.date)}`}</Words>
        <Pill tone={tone} label={t(`reports.${verdict}`, { duration: duration(Math.abs(overMin) * 60) })} />
      </Inline>
      {line(t('reports.planned'), trip.plannedDurationSec, 'grey')}
      {line(t('reports.actual'), trip.actualDurationSec, tone)}
    </Tap>
  );
}

export function TripDurationChart({ report: { trips } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const max = Math.max(0, ...trips.flatMap((trip) => [trip.plannedDurationSec, trip.actualDurationSec]));
  return (
    <ReportCard
      title={t('reports.trips')}
      hint={t('reports.tripsHint')}
      empty={trips.length === 0 && t('reports.noTrips')}
    >
      <FirstFew items={trips} row={(trip) => <TripAgainstPlan key={trip.tripId} trip={trip} max={max} />} />
    </ReportCard>
  );
}
