import * as z from 'zod';
import { problem } from './wording/field-problems.ts';

const ADDRESS = /^(https?:\/\/)?([\p{L}\d][\p{L}\d._-]*|\[[\da-f:]+\])(?::(\d{1,5}))?(?:\/app(?:[/?#].*)?|\/)?$/u;
const LAST_PORT = 65_535;

/** One server has one origin, however it is typed, since a phone keeps its queue under that name. */
function originOf(typed: string): string | null {
  const [, scheme = 'https://', host, digits] = ADDRESS.exec(typed) ?? [];
  const usualPort = scheme === 'https://' ? 443 : 80;
  const port = Number(digits ?? usualPort);
  if (!host || port > LAST_PORT) return null;
  return port === usualPort ? scheme + host : `${scheme}${host}:${port}`;
}

/** A server's origin, from what a person types or pastes from the web app. HTTPS unless it says otherwise. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .refine((typed) => originOf(typed) !== null, problem({ key: 'field.server_address' }))
  .transform((typed) => originOf(typed) ?? typed);
