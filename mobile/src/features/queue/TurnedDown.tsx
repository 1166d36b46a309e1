import type { ReactElement } from 'react';
import { useCrew } from '../../store/crew';
import { isTurnedDown } from '../../store/queue-items';
import { QueueItemCard } from './QueueItemCard';

/** What the server turned down or holds up, on the trip or the stop where it was done. */
export function TurnedDown({ tripId, deliveryId }: { tripId: string; deliveryId?: string }): ReactElement[] {
  return useCrew((state) => state.items)
    .filter((item) => isTurnedDown(item) || item.progress === 'blocked')
    .filter((item) => item.tripId === tripId && ('deliveryId' in item ? item.deliveryId : undefined) === deliveryId)
    .map((item) => <QueueItemCard key={item.clientId} item={item} />);
}
