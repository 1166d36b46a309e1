import type { NoticeKind } from '@fleet/domain/statuses';

export interface Notifier {
  /** Rejects when the notice could not be handed over. */
  send(customerId: string, kind: NoticeKind, deliveryId: string): Promise<void>;
}

/** With no push vendor there is nothing to hand over: marking the row sent puts it in the list that the app fetches. */
export const localNotifier: Notifier = { send: () => Promise.resolve() };
