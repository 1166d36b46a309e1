import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, CardList, Column, Notice } from '../../components';
import { useCrew } from '../../store/crew';
import { QueueItemCard } from './QueueItemCard';

/** What needs a decision comes first, then what waits, in the order that it will upload. */
export function QueueList(): ReactElement {
  const { t } = useTranslation();
  const { items, waitingCount, waitingPositions, storageFailing } = useCrew();
  const counts = [
    waitingCount > 0 && t('queue.waiting', { count: waitingCount }),
    waitingPositions > 0 && t('queue.positions', { count: waitingPositions }),
  ].filter(Boolean);
  const waiting = items.filter(({ progress }) => progress === 'waiting');
  return (
    <CardList
      data={[...items.filter(({ progress }) => progress !== 'waiting'), ...waiting]}
      keyExtractor={(item) => item.clientId}
      renderItem={({ item }) => <QueueItemCard item={item} />}
      ListHeaderComponent={
        storageFailing || counts.length > 0 ? (
          <Column>
            {storageFailing && <Notice tone="red" message={t('queue.storageFailing')} />}
            {counts.length > 0 && (
              <Notice tone="amber" icon="cloud-upload-outline" title={counts.join('\n')} message={t('queue.safe')} />
            )}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        counts.length > 0 ? null : (
          <Blank icon="cloud-done-outline" tone="green" title={t('queue.emptyTitle')} message={t('queue.emptyBody')} />
        )
      }
    />
  );
}
