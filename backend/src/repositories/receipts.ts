import type { Tables } from '../database/tables.ts';
import type { Scope } from './scope.ts';

type Receipt = Tables['receipts'];

export function findReceipt({ db }: Scope, userId: string, clientId: string): Promise<Receipt | undefined> {
  return db
    .selectFrom('receipts')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function insertReceipt({ db }: Scope, receipt: Receipt): Promise<void> {
  await db.insertInto('receipts').values(receipt).execute();
}
