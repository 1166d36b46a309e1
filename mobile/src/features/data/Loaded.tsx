import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { LoadFailed, LoadingBlocks, Notice } from '../../components';

type Reading<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };

interface LoadedProps<Data> {
  query: Reading<Data>;
  children: (data: Data) => ReactNode;
  loading?: ReactNode;
}

/** Loading, failed with Retry, or the content. Content that was loaded stays when a refresh fails. */
export function Loaded<Data>({ query, children, loading = <LoadingBlocks /> }: LoadedProps<Data>): ReactElement {
  const { t } = useTranslation();
  const retry = (): void => void query.refetch();
  const reason = query.error ? explainFailure(query.error) : null;
  if (query.data === undefined) return <>{reason ? <LoadFailed message={reason} onRetry={retry} /> : loading}</>;
  return (
    <>
      <Notice
        tone="amber"
        message={reason && t('common.notRefreshed', { reason })}
        action={{ label: t('common.retry'), onPress: retry, busy: query.isFetching }}
      />
      {children(query.data)}
    </>
  );
}
