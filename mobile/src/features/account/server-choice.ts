import { serverAddress } from '@fleet/domain/server-address';
import type { ServerInfo } from '@fleet/domain/wire/accounts';
import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { callServer } from '../../api/http';
import { SERVER_IS_CHOSEN } from '../../services/server-address';
import { useSettled } from '../data';

/** A browser's own origin needs no checking. */
export const serverField: z.ZodType<string, string> = SERVER_IS_CHOSEN ? serverAddress : z.string();

export function useSignUpOpen(typedServer: string): boolean {
  const server = serverField.safeParse(useSettled(typedServer)).data ?? '';
  const { data } = useQuery({
    queryKey: ['server at', server],
    queryFn: ({ signal }) => callServer<ServerInfo>('GET', '/server', { as: { server, token: null }, signal }),
    enabled: server !== '',
  });
  return data?.signUpOpen === true;
}
