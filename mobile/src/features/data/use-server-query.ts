import { SECOND } from '@fleet/domain/time';
import type { Paged } from '@fleet/domain/wire/fields';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callServer, type CallOptions } from '../../api/http';

const ROWS_PER_PAGE = 50;

/** For what crews and colleagues change while it is on screen. As often as the Live Map, so that the two agree. */
export const POLL_MS = 15 * SECOND;

export interface ReadOptions {
  query?: CallOptions['query'];
  enabled?: boolean;
  pollMs?: number;
}

/** Reads a route while its screen is in front, and again on coming back to it. */
export function useServerQuery<Body>(path: string, { query, enabled, pollMs }: ReadOptions = {}): UseQueryResult<Body> {
  return useQuery({
    queryKey: [path, query],
    queryFn: ({ signal }) => callServer<Body>('GET', path, { query, signal }),
    enabled: useIsFocused() && enabled !== false,
    refetchInterval: pollMs,
  });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const allItems = <Item>({ pages }: { pages: Paged<Item>[] }): Item[] => pages.flatMap((page) => page.items);

/** `data` is every row loaded so far. The old rows stay while a new filter loads. */
export function usePagedQuery<Item>(path: string, { query, enabled, pollMs }: ReadOptions = {}): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: [path, query, 'paged'],
    queryFn: ({ pageParam, signal }) =>
      callServer<Paged<Item>>('GET', path, { query: { limit: ROWS_PER_PAGE, ...query, cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && enabled !== false,
    refetchInterval: pollMs,
  });
}
