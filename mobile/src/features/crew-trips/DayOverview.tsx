import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Column, Notice, Section, Words } from '../../components';
import { useCrew } from '../../store/crew';
import { useAccount } from '../account/use-account';
import { useFormats } from '../format';
import { CrewTripCard } from './CrewTripCard';
import { useCrewDay } from './use-crew-day';
import { useCrewWork } from './use-crew-work';

export function DayOverview({ onOpen }: { onOpen: (trip: Trip) => void }): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const { user } = useAccount();
  const { today, later } = useCrewDay();
  const { run, busy } = useCrewWork();
  const asOf = useCrew(({ refreshFailure, refreshedAt, skewMs }) =>
    refreshFailure !== null && refreshedAt !== null ? refreshedAt - skewMs : null,
  );
  const refresh = { busy, onPress: () => run((engine) => engine.refresh()) };
  const stopsLeft = today.flatMap((trip) => (trip.status === 'stopped' ? [] : trip.stops.filter(isStillToVisit)));
  const cardOf = (trip: Trip): ReactElement => <CrewTripCard key={trip.id} trip={trip} onPress={() => onOpen(trip)} />;

  return (
    <>
      <Column gap="hair">
        <Words kind="headline">{t('crew.home.greeting', { name: user.name.split(' ')[0] })}</Words>
        {today.length > 0 && <Words tone="soft">{t('crew.home.stopsLeft', { count: stopsLeft.length })}</Words>}
      </Column>
      {asOf !== null && (
        <Notice
          tone="amber"
          icon="cloud-offline-outline"
          message={t('crew.home.notRefreshed', { time: dayAndTime(asOf) })}
          action={{ ...refresh, label: t('common.retry') }}
        />
      )}
      {today.length > 0 ? (
        <Section title={t('crew.home.today')}>{today.map(cardOf)}</Section>
      ) : (
        <Blank
          icon="bus-outline"
          title={t('crew.home.emptyTitle')}
          message={t('crew.home.emptyBody')}
          action={{ ...refresh, label: t('crew.home.refresh'), icon: 'refresh' }}
        />
      )}
      {later.length > 0 && <Section title={t('crew.home.later')}>{later.map(cardOf)}</Section>}
    </>
  );
}
