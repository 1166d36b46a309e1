import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { CAN_OPEN_SETTINGS, openLocationSettings } from '../../services/location-access';
import type { LocationAccess, LocationProblem } from '../../services/location-types';
import { requestLocation } from '../../sync/request-location';
import { useCrewWork } from '../crew-trips/use-crew-work';

type SharingProblem = LocationProblem | 'not_started';

const IN_SETTINGS = CAN_OPEN_SETTINGS ? 'settings' : 'again';

const MENDS = {
  not_asked: 'allow',
  denied: IN_SETTINGS,
  gps_off: IN_SETTINGS,
  approximate: IN_SETTINGS,
  not_started: 'again',
  insecure: null,
} as const;

/** Asking will not help, so it is told right above Start Trip, before any tap. */
export const barsTheStart = ({ permitted, problem }: LocationAccess): boolean => !permitted && problem !== 'not_asked';

interface LocationTroubleProps {
  problem: SharingProblem;
  title?: string;
  /** It stands above a button that asks again, and so needs no such button of its own. */
  aboveRetry?: boolean;
}

/** What keeps the phone from knowing where it is, and the way to mend it. */
export function LocationTrouble({ problem, title, aboveRetry }: LocationTroubleProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useCrewWork();
  const mend = aboveRetry && MENDS[problem] !== 'settings' ? null : MENDS[problem];
  const onPress = (): void => run(mend === 'settings' ? openLocationSettings : requestLocation);
  const how = problem === 'denied' && !CAN_OPEN_SETTINGS ? `. ${t('tracking.browserSettings')}` : '';
  return (
    <Notice
      tone={problem === 'not_asked' ? 'amber' : 'red'}
      title={title}
      message={t(`tracking.problem.${problem}`) + how}
      action={mend ? { label: t(`tracking.mend.${mend}`), onPress, busy } : undefined}
    />
  );
}
