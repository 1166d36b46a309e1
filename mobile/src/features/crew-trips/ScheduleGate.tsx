import type { ReactNode } from 'react';
import { explainFailure } from '../../api/failure';
import { LoadFailed, LoadingBlocks } from '../../components';
import { useCrew } from '../../store/crew';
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
