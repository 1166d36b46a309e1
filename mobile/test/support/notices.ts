import { setTimeout as pause } from 'node:timers/promises';
import type { Person } from '../../../testing/person.ts';

/** The kinds of a delivery's notices. Each is listed only once it is sent, so this waits for the last one due. */
export async function noticesOf(dispatcher: Person, { id }: { id: string }, last: string | null): Promise<string[]> {
  for (let tries = 0; ; tries++) {
    const kinds = (await dispatcher.get(`/notifications?deliveryId=${id}`)).items.map(({ kind }) => kind);
    if (last === null || kinds.includes(last) || tries === 600) return kinds;
    await pause(50);
  }
}
