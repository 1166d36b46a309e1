import type { TripSummary } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, Inline, RecordTile, Words } from '../../components';
import { useFormats } from '../format';
import { TripPill } from '../status';

export function TripTile({ trip, onPress }: { trip: TripSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { vehicle, driver, helper, stopCount, closedStopCount } = trip;
  const crew = helper ? `${driver.name}, ${helper.name}` : driver.name;
  const foot = (
    <Inline spread wrap>
      <Words kind="note" tone="soft">
        {formats.day(trip.date)}
      </Words>
      <Words kind="label">
        {trip.status === 'planned'
          ? t('trips.stops', { count: stopCount })
          : t('trips.progress', { closed: closedStopCount, total: stopCount })}
      </Words>
    </Inline>
  );
  return (
    <RecordTile
      title={`${vehicle.label} · ${vehicle.plate}`}
      detail={<Fact icon={helper ? 'people-outline' : 'person-outline'} value={crew} />}
      pill={<TripPill status={trip.status} />}
      foot={foot}
      onPress={onPress}
    />
  );
}
