import type { Delivery } from '@fleet/domain/wire/deliveries';
import { memo, type ReactElement } from 'react';
import { Fact, RecordTile } from '../../components';
import { useStack, type DispatcherRoutes } from '../routes';
import { DeliveryPill } from '../status';
import { DeliveryMarks } from './DeliveryMarks';
import { StopNumber } from './StopNumber';

interface DeliveryTileProps {
  delivery: Delivery;
  /** As a stop of its trip. */
  numbered?: boolean;
}

export const DeliveryTile = memo(function DeliveryTile({ delivery, numbered }: DeliveryTileProps): ReactElement {
  const stack = useStack<DispatcherRoutes>();
  return (
    <RecordTile
      leading={numbered && <StopNumber order={delivery.stopOrder} />}
      title={delivery.customerName}
      detail={<Fact icon="location-outline" value={delivery.address} />}
      pill={<DeliveryPill status={delivery.status} />}
      foot={<DeliveryMarks delivery={delivery} />}
      onPress={() => stack.navigate('Delivery', { id: delivery.id })}
    />
  );
});
