import type { TripSummary } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Hairline, Inline, Words } from '../../components';
import { useFormats } from '../format';
import { TripPill } from '../status';

export function TripTile({ trip, onPress }: { trip: TripSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { vehicle, driver, helper, stopCount, closedStopCount } = trip;
  return (
    <Card onPress={onPress}>
      <Inline>
        <Words kind="heading" numberOfLines={2} style={{ flex: 1 }}>
          {vehicle.label} · {vehicle.plate}
        </Words>
        <TripPill status={trip.status} />
      </Inline>
      <Fact
        icon={helper ? 'people-outline' : 'person-outline'}
        value={helper ? `${driver.name}, ${helper.name}` : driver.name}
      />
      <Hairline />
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
    </Card>
  );
}
