import { contains } from './lists.ts';
import type { Scope } from './scope.ts';

const FEW_CUSTOMERS = 40;

export async function rememberText({ db, companyId }: Scope, customerId: string, searchText: string): Promise<void> {
  await db
    .insertInto('customerTexts')
    .values({ companyId, customerId, searchText })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * The customers that a search can find, if they are few. A search that matches little would read every delivery, while
 * one that matches much fills its page at once.
 */
export async function fewCustomersMatching({ db, companyId }: Scope, q: string): Promise<string[] | undefined> {
  const rows = await db
    .selectFrom('customerTexts')
    .select('customerId')
    .where('companyId', '=', companyId)
    .where(contains('searchText', q))
    .limit(FEW_CUSTOMERS + 1)
    .execute();
  return rows.length > FEW_CUSTOMERS ? undefined : rows.map(({ customerId }) => customerId);
}
