import { isClockWrong } from '@fleet/domain/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Inline, Pill } from '../../components';
import { TRAIL_RUNS_IN_BACKGROUND } from '../../services/trail';
import { useCrew } from '../../store/crew';
import { ClockWarning } from './ClockWarning';
import { barsTheStart, LocationTrouble } from './LocationTrouble';

export function ReadinessCard(): ReactElement | null {
  const { t } = useTranslation();
  const access = useCrew((state) => state.access);
  const clock = useCrew((state) => !isClockWrong(state.skewMs));
  if (!access) return null;
  const passed = { permitted: access.permitted, gps: access.permitted && access.problem !== 'gps_off', clock };
  return (
    <Card caption={t('tracking.ready.title')}>
      {access.problem && !barsTheStart(access) && <LocationTrouble problem={access.problem} />}
      <ClockWarning />
      <Inline wrap>
        {(['permitted', 'gps', 'clock'] as const)
          .filter((check) => passed[check])
          .map((check) => (
            <Pill key={check} tone="green" icon="checkmark" label={t(`tracking.ready.${check}`)} />
          ))}
      </Inline>
      <Fact icon="battery-half-outline" value={t('tracking.ready.battery')} />
      {!TRAIL_RUNS_IN_BACKGROUND && <Fact icon="globe-outline" value={t('tracking.browser')} />}
    </Card>
  );
}
