import type { Delivery } from '@fleet/domain/wire/deliveries';
import { memo, type ReactElement } from 'react';
import { Card, Fact, Hairline, Inline, Words } from '../../components';
import { useStack, type DispatcherRoutes } from '../routes';
import { DeliveryPill } from '../status';
import { DeliveryMarks } from './DeliveryMarks';
import { StopNumber } from './StopNumber';

/** Opens the delivery. On a trip it is `numbered`. */
export const DeliveryTile = memo(function DeliveryTile(props: {
  delivery: Delivery;
  numbered?: boolean;
}): ReactElement {
  const { delivery, numbered } = props;
  const stack = useStack<DispatcherRoutes>();
  return (
    <Card onPress={() => stack.navigate('Delivery', { id: delivery.id })}>
      <Inline>
        {numbered && <StopNumber order={delivery.stopOrder} />}
        <Words kind="heading" numberOfLines={2} style={{ flex: 1 }}>
          {delivery.customerName}
        </Words>
        <DeliveryPill status={delivery.status} />
      </Inline>
      <Fact icon="location-outline" value={delivery.address} />
      <Hairline />
      <DeliveryMarks delivery={delivery} />
    </Card>
  );
});
