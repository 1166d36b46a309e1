import type { WatchedTrip } from '@fleet/domain/live-view';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Words } from '../../components';
import { gaps } from '../../theme';
import { useFormats } from '../format';
import type { LiveWatch } from './use-live-trips';

export function FleetHeading({ watch: { trips, answeredAt, cutOff } }: { watch: LiveWatch }): ReactElement {
  const { t } = useTranslation();
  const updated = t('map.live.updated', { time: useFormats().time(answeredAt) });
  const troubled = trips.filter(({ urgency }) => urgency > 0).length;
  return (
    <Column grow style={{ gap: 0, paddingLeft: gaps.tight }}>
      <Words kind="heading" role="heading" aria-level={2}>
        {t('map.live.summary', { count: trips.length })}
      </Words>
      <Words kind="note" tone="soft">
        {trips.length > 0 && !cutOff && (
          <Words kind="label" tone={troubled > 0 ? 'red' : 'green'}>
            {`${troubled > 0 ? t('map.live.attention', { count: troubled }) : t('map.live.allWell')} · `}
          </Words>
        )}
        {updated}
      </Words>
    </Column>
  );
}

export function CrewHeading({ trip, onBack }: { trip: WatchedTrip; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const time = useFormats().time(trip.startedAt);
  return (
    <>
      <IconButton icon="arrow-back" label={t('map.live.backToCrews')} onPress={onBack} />
      <Column grow style={{ gap: 0 }}>
        <Words kind="heading" role="heading" aria-level={2} numberOfLines={2}>
          {trip.vehicle.label}
        </Words>
        <Words kind="note" tone="soft">
          {t('map.live.started', { plate: trip.vehicle.plate, time })}
        </Words>
      </Column>
    </>
  );
}
