import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Words } from '../../components';
import { useSay } from '../../locales';
import { useCrew } from '../../store/crew';
import { LocationTrouble } from '../sharing/LocationTrouble';
import type { CheckInOutcome } from './use-check-in';

interface CheckInRefusalProps {
  outcome: CheckInOutcome;
  remembered: boolean;
}

export function CheckInRefusal({ outcome, remembered }: CheckInRefusalProps): ReactElement | null {
  const { t } = useTranslation();
  const say = useSay();
  const problem = useCrew((state) => state.access?.problem);
  if (outcome.result === 'accepted') return null;
  if (outcome.result === 'no_access') return problem ? <LocationTrouble aboveRetry problem={problem} /> : null;
  if (outcome.result === 'no_position') return <Notice tone="red" message={t('checkIn.noPosition')} />;
  const { result, ...values } = outcome;
  return (
    <Notice tone="red" message={say({ key: `refusal.${result}`, values })}>
      {remembered && <Words kind="note">{t('checkIn.remembered')}</Words>}
      {result === 'too_far' && <Words kind="note">{t('checkIn.wrongPin')}</Words>}
    </Notice>
  );
}
