import { isClockWrong } from '@fleet/domain/clock';
import { SECOND } from '@fleet/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useCrew } from '../../store/crew';
import { useFormats } from '../format';

export function ClockWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const skewMs = useCrew((state) => state.skewMs);
  if (!isClockWrong(skewMs)) return null;
  const by = duration(Math.abs(skewMs) / SECOND);
  return (
    <Notice tone="amber" message={t(skewMs > 0 ? 'tracking.ready.clockAhead' : 'tracking.ready.clockBehind', { by })} />
  );
}
