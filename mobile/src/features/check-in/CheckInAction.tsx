import { judgePosition } from '@fleet/domain/check-in';
import { SAMPLING_MS } from '@fleet/domain/check-in-sampling';
import { SECOND } from '@fleet/domain/time';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, ProgressBar, Words } from '../../components';
import { CheckInRefusal } from './CheckInRefusal';
import { useOwnPosition } from './own-position';
import type { CheckInAttempt } from './use-check-in';

interface CheckInActionProps {
  stop: Delivery;
  attempt: CheckInAttempt;
  pinMoved: boolean;
  onSignForReview: () => void;
}

/** Out of range the button is muted, yet a tap still gives the distance. */
export function CheckInAction({ stop, attempt, pinMoved, onSignForReview }: CheckInActionProps): ReactElement {
  const { t } = useTranslation();
  const ready = useOwnPosition(({ live }) => live !== null && judgePosition(stop, live).result === 'accepted');
  const { sampledMs, outcome } = attempt;

  if (sampledMs !== null) {
    const progress = t('checkIn.sampling', { seconds: Math.ceil((SAMPLING_MS - sampledMs) / SECOND) });
    return (
      <>
        <Words kind="strong" centred>
          {progress}
        </Words>
        <ProgressBar label={progress} share={sampledMs / SAMPLING_MS} />
        <Button kind="outline" label={t('common.cancel')} onPress={attempt.cancel} />
      </>
    );
  }

  const refusal = ready || outcome?.result === 'accepted' ? null : outcome;
  return (
    <>
      <Notice tone="red" message={attempt.problem} />
      {pinMoved && !refusal && <Notice tone="amber" icon="pin-outline" message={t('checkIn.pinMoved')} />}
      {refusal && <CheckInRefusal outcome={refusal} remembered={attempt.remembered} />}
      {!ready && (refusal !== null || stop.checkInRefused) && (
        <Button kind="link" icon="create-outline" label={t('checkIn.forReview')} onPress={onSignForReview} />
      )}
      <Button
        kind={ready || refusal ? 'main' : 'outline'}
        icon={refusal ? 'refresh' : 'location'}
        label={t(refusal ? 'common.retry' : 'checkIn.action')}
        busy={attempt.busy}
        onPress={attempt.begin}
      />
    </>
  );
}
