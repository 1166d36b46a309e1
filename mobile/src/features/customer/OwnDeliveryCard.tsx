import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { Card, Fact, TaggedTitle } from '../../components';
import { DeliveryProgress } from '../delivery-summary/DeliveryProgress';
import { useFormats } from '../format';
import { DeliveryPill } from '../status';
import { useOutlook } from './use-outlook';

export function OwnDeliveryCard({ delivery, onPress }: { delivery: Delivery; onPress: () => void }): ReactElement {
  const outlook = useOutlook(delivery);
  const formats = useFormats();
  const span = formats.window(delivery.windowStart, delivery.windowEnd);
  // The pill already says "Delivered".
  const title = delivery.deliveredAt === null ? outlook : formats.dayAndTime(delivery.deliveredAt);
  return (
    <Card onPress={onPress}>
      <TaggedTitle kind="heading" tag={<DeliveryPill status={delivery.status} />}>
        {title}
      </TaggedTitle>
      {!isFinal(delivery.status) && <DeliveryProgress status={delivery.status} brief />}
      <Fact icon="location-outline" value={delivery.address} />
      <Fact icon="calendar-outline" value={span} />
      <Fact icon="cube-outline" value={delivery.itemsNote} />
    </Card>
  );
}
