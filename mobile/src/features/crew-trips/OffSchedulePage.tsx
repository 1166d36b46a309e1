import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Page } from '../../components';
import { useStack, type CrewRoutes } from '../routes';
import { ScheduleGate } from './ScheduleGate';

/** Stands for a trip or a stop that is still loading, or that the dispatcher has taken away. */
export function OffSchedulePage({ what }: { what: 'trip' | 'stop' }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<CrewRoutes>();
  return (
    <Page title={t('crew.trip.title')}>
      <ScheduleGate>
        <Blank
          icon="swap-horizontal-outline"
          title={t(`crew.${what}.goneTitle`)}
          message={t(`crew.${what}.goneBody`)}
          action={{ label: t('common.back'), onPress: stack.goBack }}
        />
      </ScheduleGate>
    </Page>
  );
}
