import { toIso, type Instant } from '@fleet/domain/time';
import type { EventKind, HistoryEvent } from '@fleet/domain/wire/evidence';
import { say, type Phrase } from '@fleet/domain/wording/say';
import { insertEvent, type EventRecord } from '../../repositories/events.ts';
import { newId } from '../../repositories/scope.ts';
import type { Call } from './call.ts';

interface Happening {
  kind: EventKind;
  /** Stored unworded, so that each reader gets their own language. */
  phrase: Phrase;
  deliveryId?: string;
  tripId?: string | null;
  at?: Instant;
  /** The caller, unless given. Null for what follows by itself. */
  userId?: string | null;
}

export function recordEvent(call: Call, event: Happening): Promise<void> {
  const { kind, phrase, deliveryId = null, tripId = null, at = call.arrival.receivedAt, userId = call.userId } = event;
  return insertEvent(call, { id: newId(), kind, deliveryId, tripId, at, userId, phrase: JSON.stringify(phrase) });
}

export function presentEvent(call: Call, event: EventRecord): HistoryEvent {
  const { id, kind, at, userId, userName, deliveryId, customerName, phrase } = event;
  const description = say(call.language, JSON.parse(phrase) as Phrase);
  return { id, kind, at: toIso(at), userId, userName, deliveryId, customerName, description };
}
