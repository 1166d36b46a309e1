import { toIso } from '@fleet/domain/time';
import type { Paged } from '@fleet/domain/wire/fields';
import type { Notice, NoticeQuery } from '@fleet/domain/wire/overview';
import { say } from '@fleet/domain/wording/say';
import { listNotices } from '../../repositories/notices.ts';
import type { Call } from '../common/call.ts';
import { mapPage, pageOf, sliceOf } from '../common/paging.ts';

export async function browseNotices(call: Call, query: NoticeQuery): Promise<Paged<Notice>> {
  const slice = sliceOf(query, 'number');
  const rows = await listNotices(
    call,
    { deliveryId: query.deliveryId, customerUserId: call.role === 'customer' ? call.userId : undefined },
    slice,
  );
  return mapPage(
    pageOf(rows, slice, () => 0),
    ({ id, deliveryId, customerId, customerName, kind, address, sentAt, result }) => ({
      id,
      deliveryId,
      customerId,
      customerName,
      kind,
      sentAt: toIso(sentAt ?? 0),
      result: result ?? 'failed',
      description: say(call.language, { key: `notice.${kind}`, values: { address } }),
    }),
  );
}
