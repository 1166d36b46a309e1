import type { Delivery } from '@fleet/domain/wire/deliveries';

export function movedTo<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  const others = items.filter((other) => other !== item);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

/** The stop whose window closes first goes first. */
export const byWindow = (a: Delivery, b: Delivery): number =>
  Date.parse(a.windowEnd) - Date.parse(b.windowEnd) || Date.parse(a.windowStart) - Date.parse(b.windowStart);
