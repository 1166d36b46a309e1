import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { LoadFailed, LoadingBlocks, Notice } from '../../components';

type Reading<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };

interface LoadedProps<Data> {
  query: Reading<Data>;
  children: (data: Data) => ReactNode;
  loading?: ReactNode;
  /** For one part of a page, whose failure should not push the other parts away. */
  brief?: boolean;
}

/** Loading, failed with Retry, or the content. Content that was loaded stays when a refresh fails. */
export function Loaded<Data>({
  query,
  children,
  brief,
  loading = <LoadingBlocks count={brief ? 1 : 3} />,
}: LoadedProps<Data>): ReactElement {
  const { t } = useTranslation();
  // An answer is otherwise drawn in one go, during which no tap is heard.
  const data = useDeferredValue(query.data);
  const retry = (): void => void query.refetch();
  const reason = query.error ? explainFailure(query.error) : null;
  const action = { label: t('common.retry'), onPress: retry, busy: query.isFetching };
  if (data === undefined) {
    if (!reason) return <>{loading}</>;
    if (brief) return <Notice tone="red" title={t('common.loadFailed')} message={reason} action={action} />;
    return <LoadFailed message={reason} onRetry={retry} />;
  }
  return (
    <>
      <Notice tone="amber" message={reason && t('common.notRefreshed', { reason })} action={action} />
      {children(data)}
    </>
  );
}
