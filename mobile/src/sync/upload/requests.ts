import { countPoints } from '@fleet/domain/proof';
import { toIso } from '@fleet/domain/time';
import type { CancelBody, CheckInBody, StartBody, StopBody } from '@fleet/domain/wire/crew-actions';
import type { StatusReportBody } from '@fleet/domain/wire/tracking';
import type { QueueItem } from '../../store/queue-items';

interface ItemRequest {
  path: string;
  body: StartBody | StopBody | StatusReportBody | CheckInBody | CancelBody | FormData;
}

function proofForm(item: QueueItem & { kind: 'proof' }, signature: Blob | null): FormData {
  const { clientId, tripId, receiverName, strokes, position } = item;
  const fields = {
    clientId,
    tripId,
    receiverName,
    capturedAt: toIso(item.at),
    pointCount: strokes ? countPoints(strokes) : 0,
    ...position,
    ...(strokes && { strokes: JSON.stringify(strokes) }),
  };
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
  if (signature) form.append('signature', signature);
  return form;
}

export function requestFor(item: QueueItem, signature: Blob | null): ItemRequest {
  const stamp = { clientId: item.clientId, at: toIso(item.at) };
  switch (item.kind) {
    case 'start':
      return { path: `/trips/${item.tripId}/start`, body: { ...stamp, from: item.from } };
    case 'stop':
      return { path: `/trips/${item.tripId}/stop`, body: stamp };
    case 'status':
      return { path: `/trips/${item.tripId}/tracking-status`, body: { ...stamp, ...item.report } };
    case 'check_in': {
      const { lat, lon, accuracyM, recordedAt, mocked } = item.fix;
      const fix = { lat, lon, accuracyM, recordedAt: toIso(recordedAt), mocked };
      return { path: `/deliveries/${item.deliveryId}/check-in`, body: { ...stamp, tripId: item.tripId, fix } };
    }
    case 'cancel': {
      const { deliveryId, reasonCode, note } = item;
      return { path: `/deliveries/${deliveryId}/cancel`, body: { ...stamp, reasonCode, note } };
    }
    case 'proof':
      return { path: `/deliveries/${item.deliveryId}/proof`, body: proofForm(item, signature) };
  }
}
