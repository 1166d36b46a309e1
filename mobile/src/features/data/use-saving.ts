import { useState } from 'react';
import { callServer } from '../../api/http';
import { newClientId } from '../../services/ids';

/** Only what was changed is sent, so that a colleague's edit to another field survives. */
export function changesBetween<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const isChanged = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]);
  return Object.fromEntries(Object.entries(after).filter(isChanged)) as Partial<Fields>;
}

/** Creates one record, however often it is tried. */
export function useCreateOnce<Made extends { id: string }>(path: string): (body: object) => Promise<Made> {
  const [{ clientId, tried }] = useState(() => ({ clientId: newClientId(), tried: new Set<string>() }));
  return async (body) => {
    tried.add(JSON.stringify(body));
    const made = await callServer<Made>('POST', path, { body: { ...body, clientId } });
    // A try whose answer was lost may have stored what was typed before.
    return tried.size > 1 ? callServer<Made>('PATCH', `${path}/${made.id}`, { body }) : made;
  };
}
