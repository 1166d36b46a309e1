import type { Paged } from '@fleet/domain/wire/fields';
import { useServerQuery, type ReadOptions } from './use-server-query';

/** Whether a list has a row. Undefined until the server has answered. */
export function useHasAny(path: string, { query, enabled }: ReadOptions = {}): boolean | undefined {
  const { data } = useServerQuery<Paged<unknown>>(path, { enabled, query: { ...query, limit: 1 } });
  return data && data.items.length > 0;
}
