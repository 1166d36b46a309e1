import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, toast } from '../../components';
import { useCrewWork } from '../../features/crew-trips/use-crew-work';
import { QueueList } from '../../features/queue/QueueList';
import { useCrew } from '../../store/crew';

export function CrewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useCrewWork();
  const waiting = useCrew((state) => state.waitingCount + state.waitingPositions > 0);
  const sendNow = (): void =>
    run(async (engine) => {
      await engine.uploader.now();
      if (useCrew.getState().upload === 'failing') toast(t('queue.stillWaiting'), 'red');
    });
  return (
    <Page
      fill
      title={t('queue.title')}
      footer={waiting && <Button icon="cloud-upload" label={t('queue.sendNow')} busy={busy} onPress={sendNow} />}
    >
      <QueueList />
    </Page>
  );
}
