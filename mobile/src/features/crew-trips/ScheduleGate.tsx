import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { Blank, LoadFailed, LoadingBlocks, Page } from '../../components';
import { useCrew } from '../../store/crew';
import { useStack, type CrewRoutes } from '../routes';
import { useCrewWork } from './use-crew-work';

/** Shows its children once the phone has a schedule, however old. */
export function ScheduleGate({ children }: { children: ReactNode }): ReactNode {
  const loaded = useCrew((state) => state.trips !== null);
  const failure = useCrew((state) => state.refreshFailure);
  const { run, busy } = useCrewWork();
  if (loaded) return children;
  if (failure === null) return <LoadingBlocks />;
  return <LoadFailed message={explainFailure(failure)} busy={busy} onRetry={() => run((engine) => engine.refresh())} />;
}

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
