import { isFinal, type DeliveryStatus } from './statuses.ts';

/**
 * A trip's stops once an editor's list is saved. A closed stop stays, listed or not. `knownIds` are the stops that the
 * editor began with: by them, one that a colleague added meanwhile stays, at the end, and one that they removed stays off.
 */
export function mergeStopList(
  present: readonly { id: string; status: DeliveryStatus }[],
  listedIds: readonly string[],
  knownIds: readonly string[] = present.map(({ id }) => id),
): string[] {
  const merged = listedIds.filter((id) => !knownIds.includes(id) || present.some((stop) => stop.id === id));
  for (const [index, { id, status }] of present.entries()) {
    if (merged.includes(id)) continue;
    if (isFinal(status)) merged.splice(index, 0, id);
    else if (!knownIds.includes(id)) merged.push(id);
  }
  return merged;
}
