import { useState } from 'react';
import { callServer } from '../../api/http';
import { newClientId } from '../../services/ids';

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
