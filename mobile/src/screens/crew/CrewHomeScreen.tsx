import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Page } from '../../components';
import { DayOverview } from '../../features/crew-trips/DayOverview';
import { ScheduleGate } from '../../features/crew-trips/ScheduleGate';
import { useCrewDay } from '../../features/crew-trips/use-crew-day';
import { useScheduleRefresh } from '../../features/crew-trips/use-schedule';
import type { CrewProps } from '../../features/routes';

export function CrewHomeScreen({ navigation }: CrewProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const due = useCrewDay().today.find(({ status }) => status !== 'stopped');
  const open = (trip: Trip): void => navigation.navigate('Trip', { tripId: trip.id });
  const label = t(due?.status === 'active' ? 'crew.home.resume' : 'crew.home.open');
  return (
    <Page
      title={t('common.places.Home')}
      leading={
        <IconButton icon="cloud-upload-outline" label={t('queue.title')} onPress={() => navigation.navigate('Queue')} />
      }
      actions={
        <IconButton
          icon="settings-outline"
          label={t('common.places.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={useScheduleRefresh()}
      footer={due && <Button icon="arrow-forward" label={label} onPress={() => open(due)} />}
    >
      <ScheduleGate>
        <DayOverview onOpen={open} />
      </ScheduleGate>
    </Page>
  );
}
