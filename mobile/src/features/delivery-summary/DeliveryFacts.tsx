import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact } from '../../components';
import { useFormats } from '../format';

/** Where, when and what. The children are further facts. */
export function DeliveryFacts({ delivery, children }: { delivery: Delivery; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const span = useFormats().window(delivery.windowStart, delivery.windowEnd);
  return (
    <Card caption={t('deliveryRecord.facts.heading')}>
      <Fact icon="location-outline" label={t('deliveryRecord.facts.address')} value={delivery.address} />
      <Fact icon="calendar-outline" label={t('deliveryRecord.facts.window')} value={span} />
      <Fact icon="cube-outline" label={t('deliveryRecord.facts.items')} value={delivery.itemsNote} />
      {children}
    </Card>
  );
}
