import type { DeliveryStatus } from '@fleet/domain/statuses';
import type { Instant } from '@fleet/domain/time';
import { MAX_STOPS } from '@fleet/domain/trip';
import type { SelectQueryBuilder } from 'kysely';
import type { DeliveryRow, Tables } from '../database/tables.ts';
import { contains, sliced, type Slice } from './lists.ts';
import { belongsTo, isAmong, type Scope } from './scope.ts';

export type DeliveryRecord = DeliveryRow & { customerEmail: string; customerUserId: string | null };
type Selection = SelectQueryBuilder<Tables, 'deliveries' | 'customers', DeliveryRecord>;

function withCustomer({ db }: Scope): Selection {
  return db
    .selectFrom('deliveries')
    .innerJoin('customers', 'customers.id', 'deliveries.customerId')
    .selectAll('deliveries')
    .select(['customers.email as customerEmail', 'customers.userId as customerUserId']);
}

/** Hidden ones too. */
export function findDeliveries(scope: Scope, ids: readonly string[]): Promise<DeliveryRecord[]> {
  return withCustomer(scope)
    .where(isAmong(scope.db, 'deliveries.id', ids))
    .where(belongsTo(scope, 'deliveries'))
    .execute();
}

export function stopsOf(scope: Scope, tripId: string): Promise<DeliveryRecord[]> {
  return withCustomer(scope)
    .where('tripId', '=', tripId)
    .where(belongsTo(scope, 'deliveries'))
    .orderBy('stopOrder')
    .execute();
}

export interface DeliveryCriteria {
  status?: DeliveryStatus | 'open' | 'needs_replanning';
  window?: { from: Instant; to: Instant };
  q?: string;
  /** The only customers whose deliveries can match `q`, where that is known. */
  customerIds?: string[];
  customerUserId?: string;
  crewUserId?: string;
  /** Leaves out those whose signature waits for review. */
  unsigned?: boolean;
}

export function listDeliveries(
  scope: Scope,
  criteria: DeliveryCriteria,
  slice: Slice,
  direction: 'asc' | 'desc',
): Promise<DeliveryRecord[]> {
  const { status, window, q, customerIds, customerUserId, crewUserId, unsigned } = criteria;
  const { db, companyId } = scope;
  let query = withCustomer(scope).where('hidden', '=', 0);
  // Where another test picks far fewer rows than the company has, its index should lead.
  const narrow = Boolean(customerIds ?? customerUserId ?? crewUserId) || status === 'needs_replanning';
  query = narrow ? query.where(belongsTo(scope, 'deliveries')) : query.where('deliveries.companyId', '=', companyId);
  if (status === 'open') query = query.where('closedAt', 'is', null);
  else if (status === 'needs_replanning') {
    query = query.where(
      'deliveries.id',
      'in',
      db.selectFrom('deliveries').select('id').where('companyId', '=', companyId).where('leftAt', 'is not', null),
    );
  } else if (status) query = query.where('status', '=', status);
  if (unsigned) query = query.where('proofHeld', '=', 0);
  if (window) query = query.where('windowStart', '>=', window.from).where('windowStart', '<', window.to);
  if (q) query = query.where(contains('deliveries.searchText', q));
  if (customerIds) query = query.where(isAmong(db, 'customerId', customerIds));
  if (customerUserId)
    query = query.where(
      'customerId',
      '=',
      db.selectFrom('customers').select('id').where('userId', '=', customerUserId),
    );
  if (crewUserId)
    query = query.where('tripId', 'in', db.selectFrom('trails').select('tripId').where('userId', '=', crewUserId));
  return sliced(query, slice, { by: 'windowStart', id: 'deliveries.id', direction }).execute();
}

const ROUTE_COLUMNS = ['id', 'tripId', 'stopOrder', 'lat', 'lon', 'windowStart', 'status', 'proofHeld'] as const;
export type RouteStop = Pick<DeliveryRow, (typeof ROUTE_COLUMNS)[number]>;

/** As little of these trips' stops as a route needs, in order, and no further than `lastOrder`. */
export function routeStopsOf(scope: Scope, tripIds: readonly string[], lastOrder = MAX_STOPS): Promise<RouteStop[]> {
  return scope.db
    .selectFrom('deliveries')
    .select(ROUTE_COLUMNS)
    .where(isAmong(scope.db, 'tripId', tripIds))
    .where('stopOrder', '<=', lastOrder)
    .where(belongsTo(scope, 'deliveries'))
    .orderBy('tripId')
    .orderBy('stopOrder')
    .execute();
}

export type LeadingStop = RouteStop & Pick<DeliveryRow, 'customerName' | 'address'>;

/** The stops of active trips that can be a trip's next one, in order. */
export function leadingStops(scope: Scope, tripId?: string): Promise<LeadingStop[]> {
  const query = scope.db
    .selectFrom('deliveries')
    .select([...ROUTE_COLUMNS, 'customerName', 'address'])
    .where('status', 'in', ['en_route', 'arrived'])
    .orderBy('stopOrder');
  return (
    tripId
      ? query.where('tripId', '=', tripId).where(belongsTo(scope, 'deliveries'))
      : query.where('companyId', '=', scope.companyId)
  ).execute();
}
