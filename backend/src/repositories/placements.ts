import { belongsTo, type Scope } from './scope.ts';

export async function addPlacement({ db }: Scope, deliveryId: string, tripId: string): Promise<void> {
  await db
    .insertInto('placements')
    .values({ deliveryId, tripId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Whether a delivery was ever on a trip that this person is or was on. */
export async function wasOnTripOf(scope: Scope, deliveryId: string, userId: string): Promise<boolean> {
  const rows = await scope.db
    .selectFrom('placements')
    .innerJoin('trails', 'trails.tripId', 'placements.tripId')
    .select('trails.tripId')
    .where('deliveryId', '=', deliveryId)
    .where('userId', '=', userId)
    .where(belongsTo(scope, 'trails'))
    .execute();
  return rows.length > 0;
}

/** False, with nothing erased, when the delivery was ever on a trip. */
export async function eraseIfNeverPlaced({ db, companyId }: Scope, id: string): Promise<boolean> {
  if (await db.selectFrom('placements').select('tripId').where('deliveryId', '=', id).executeTakeFirst()) return false;
  await db.deleteFrom('events').where('deliveryId', '=', id).execute();
  await db.deleteFrom('deliveries').where('id', '=', id).where('companyId', '=', companyId).execute();
  return true;
}
