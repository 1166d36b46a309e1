import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { LoadingBlocks, Notice } from '../../components';
import type { PagedQuery } from './use-server-query';

/**
 * Goes with a list's last row, and asks for more for as long as it is drawn. `onEndReached` calls only once, and is
 * lost if a refresh is under way just then.
 */
export function NextPage({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  useEffect(() => {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }, [query]);
  if (!query.isFetchNextPageError) return query.hasNextPage ? <LoadingBlocks count={1} /> : null;
  const retry = { label: t('common.retry'), onPress: () => void query.fetchNextPage(), busy: query.isFetching };
  return <Notice tone="red" message={explainFailure(query.error)} action={retry} />;
}
