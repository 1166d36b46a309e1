import * as z from 'zod';
import { problem } from './wording/field-problems.ts';

const ADDRESS = /^(https?:\/\/)?([\p{L}\d._-]+|\[[\da-f:]+\])(:\d{1,5})?(\/app(\/.*)?|\/)?$/u;

/** A server's origin, from what a person types or pastes from the web app. HTTPS unless it says otherwise. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .refine((typed) => ADDRESS.test(typed), problem({ key: 'field.server_address' }))
  .transform((typed) => typed.replace(ADDRESS, (_, scheme = 'https://', host, port = '') => scheme + host + port));
