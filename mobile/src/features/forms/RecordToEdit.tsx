import type { ReactElement } from 'react';
import { Page } from '../../components';
import { Loaded, useServerQuery } from '../data';

interface RecordToEditProps<Item> {
  title: string;
  path: string;
  pollMs?: number;
  children: (record: Item) => ReactElement;
}

/** Waits for a fresh copy, since a form filled from the cache would save old values over new ones. */
export function RecordToEdit<Item>({ title, path, pollMs, children }: RecordToEditProps<Item>): ReactElement {
  const query = useServerQuery<Item>(path, { pollMs });
  if (query.data !== undefined && query.isFetchedAfterMount) return children(query.data);
  return (
    <Page title={title} width="narrow">
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </Page>
  );
}
