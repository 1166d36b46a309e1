import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact } from '../../components';
import { useFormats } from '../format';

export function StopFacts({ stop }: { stop: Delivery }): ReactElement {
  const { t } = useTranslation();
  const span = useFormats().window(stop.windowStart, stop.windowEnd);
  return (
    <Card>
      <Fact icon="time-outline" label={t('crew.stop.window')} value={span} />
      <Fact icon="cube-outline" label={t('crew.stop.items')} value={stop.itemsNote} />
    </Card>
  );
}
