import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ask,
  Button,
  Card,
  Column,
  IconSquare,
  Inline,
  Notice,
  Pill,
  TaggedTitle,
  Words,
  type Glyph,
} from '../../components';
import { useCrew } from '../../store/crew';
import { isUnsent, type ItemProgress, type QueueItem } from '../../store/queue-items';
import type { Tone } from '../../theme';
import { useCrewWork } from '../crew-trips/use-crew-work';
import { useFormats } from '../format';

const KIND_GLYPHS: Record<QueueItem['kind'], Glyph> = {
  start: 'play-outline',
  stop: 'flag-outline',
  status: 'radio-outline',
  check_in: 'location-outline',
  cancel: 'close-circle-outline',
  proof: 'create-outline',
};

const PROGRESS_TONES: Record<ItemProgress, Tone> = {
  waiting: 'amber',
  blocked: 'amber',
  sent: 'green',
  held: 'violet',
  declined: 'red',
  rejected: 'red',
};

export function QueueItemCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const { run, busy, problem } = useCrewWork();
  const skewMs = useCrew((state) => state.skewMs);
  const { kind, progress, refusal, clientId } = item;
  const tone = PROGRESS_TONES[progress];
  const onlyCopy = kind === 'proof' && progress === 'rejected';

  async function offerReview(): Promise<void> {
    const sure = await ask({
      title: t('queue.giveUpTitle'),
      message: t('queue.giveUpBody'),
      yes: t('queue.giveUpConfirm'),
      no: t('queue.keepWaiting'),
    });
    if (sure) run((engine) => engine.sendForReviewInstead(clientId));
  }

  async function dismiss(): Promise<void> {
    const question = {
      title: t('queue.eraseTitle'),
      message: t('queue.eraseBody'),
      yes: t('queue.erase'),
      no: t('queue.keep'),
      alarm: true,
    };
    if (!onlyCopy || (await ask(question))) run((engine) => engine.dismiss(clientId));
  }

  return (
    <Card>
      <Inline gap="snug" align="flex-start">
        <IconSquare name={KIND_GLYPHS[kind]} tone={tone} />
        <Column grow gap="hair">
          <TaggedTitle kind="strong" tag={<Pill label={t(`queue.progress.${progress}`)} tone={tone} />}>
            {item.subject}
          </TaggedTitle>
          <Words kind="note" tone="soft">
            {t(`queue.kind.${kind}`)} · {dayAndTime(item.at - skewMs)}
          </Words>
        </Column>
      </Inline>
      {refusal && <Words tone={progress === 'rejected' ? 'red' : undefined}>{refusal.message}</Words>}
      {(progress === 'held' || progress === 'declined' || progress === 'blocked') && (
        <Words tone="soft">{t(`queue.${progress}Body`)}</Words>
      )}
      <Notice tone="red" message={problem} />
      {progress === 'blocked' && (
        <Button small kind="tinted" label={t('queue.giveUp')} busy={busy} onPress={() => void offerReview()} />
      )}
      {!isUnsent(item) && (
        <Button
          small
          kind="outline"
          label={t(onlyCopy ? 'queue.eraseSignature' : 'queue.dismiss')}
          busy={busy}
          onPress={() => void dismiss()}
        />
      )}
    </Card>
  );
}
