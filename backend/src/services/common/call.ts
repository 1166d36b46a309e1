import type { Arrival } from '@fleet/domain/clock';
import type { Language, Role } from '@fleet/domain/statuses';
import { findReceipt, insertReceipt } from '../../repositories/receipts.ts';
import { inCompanyTransaction, readConsistently, type Scope } from '../../repositories/scope.ts';
import type { Router } from '../trips/router.ts';
import { invalidField } from './refusal.ts';

/** One request of a signed-in person, with all that a use case needs to serve it. */
export interface Call extends Scope {
  userId: string;
  role: Role;
  language: Language;
  arrival: Arrival;
  router: Router;
}

export { isStorageAway, type Db } from '../../database/engine.ts';

export function inTransaction<Result>(call: Call, work: (call: Call) => Promise<Result>): Promise<Result> {
  return inCompanyTransaction(call, ({ db }) => work({ ...call, db }));
}

/**
 * Does `work` in a transaction, once for each client id: a repeat gets the first outcome.
 * Work that throws has stored nothing, and leaves its id unused.
 */
export function once<Outcome>(
  call: Call,
  clientId: string | undefined,
  action: string,
  work: (call: Call) => Promise<Outcome>,
): Promise<Outcome> {
  return inTransaction(call, async (tx) => {
    if (clientId === undefined) return work(tx);
    const receipt = await findReceipt(tx, tx.userId, clientId);
    if (receipt && receipt.action !== action) throw invalidField('clientId', { key: 'field.client_id_reused' });
    if (receipt) return JSON.parse(receipt.outcome) as Outcome;
    const outcome = await work(tx);
    await insertReceipt(tx, { userId: tx.userId, clientId, action, outcome: JSON.stringify(outcome) });
    return outcome;
  });
}

/** Several reads that must agree with each other. */
export function inSnapshot<Result>(call: Call, read: (call: Call) => Promise<Result>): Promise<Result> {
  return readConsistently(call.db, (db) => read({ ...call, db }));
}
