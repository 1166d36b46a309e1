import { HOUR, MINUTE, toIso, type Instant } from '../../domain/src/time.ts';
import type { Delivery } from '../../domain/src/wire/deliveries.ts';
import type { TestCompany } from '../../testing/company.ts';
import { emailOf, LOADS, type Shop } from './cast.ts';
import type { Chance } from './chance.ts';

const HALF_HOUR = 30 * MINUTE;

/** A two-hour window on the half hour, which opens 30 to 60 minutes before `dueAt`. */
export function placeOrder(company: TestCompany, shop: Shop, dueAt: Instant, chance: Chance): Promise<Delivery> {
  const opensAt = Math.floor(dueAt / HALF_HOUR - 1) * HALF_HOUR;
  return company.addDelivery({
    customerName: shop.name,
    customerEmail: emailOf(shop.name),
    address: shop.address,
    lat: Number(shop.lat.toFixed(5)),
    lon: Number(shop.lon.toFixed(5)),
    windowStart: toIso(opensAt),
    windowEnd: toIso(opensAt + 2 * HOUR),
    itemsNote: chance.oneOf(LOADS),
  });
}
