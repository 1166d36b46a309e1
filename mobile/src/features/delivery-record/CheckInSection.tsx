import { isLeftBehind } from '@fleet/domain/check-in';
import { doubtsOf } from '@fleet/domain/check-in-evidence';
import type { Point } from '@fleet/domain/geo';
import { isFinal } from '@fleet/domain/statuses';
import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import { pinCandidates } from '@fleet/domain/wrong-pin';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { callServer } from '../../api/http';
import { Button, Fact, Notice, Section } from '../../components';
import { deliveryPath } from '../data/record-paths';
import { AttemptCard } from './AttemptCard';
import { AttemptMap } from './AttemptMap';

export function CheckInSection({ delivery }: { delivery: DeliveryDetail }): ReactElement {
  const { t } = useTranslation();
  const move = useMutation({
    mutationFn: ({ to: { lat, lon } }: { to: Point; undoTo?: Point }) =>
      callServer('PATCH', deliveryPath(delivery.id), { body: { lat, lon } }),
  });
  const attempts = delivery.checkIns ?? [];
  const movable = pinCandidates(delivery, attempts);
  const closed = isFinal(delivery.status);
  // Moving takes one tap and no question, so it can be taken back until the crew has checked in.
  const undoTo = move.isSuccess && !closed && delivery.checkInAt === null ? move.variables.undoTo : undefined;
  return (
    <Section title={t('deliveryRecord.attempts.heading')}>
      <AttemptMap delivery={delivery} />
      {attempts.length === 0 && (
        <Fact value={t(closed ? 'deliveryRecord.attempts.noneEver' : 'deliveryRecord.attempts.none')} />
      )}
      {attempts.map((attempt, index) => (
        <AttemptCard key={attempt.id} attempt={attempt} number={index + 1}>
          {isLeftBehind(attempt, delivery) && (
            <Notice tone="amber" icon="pin-outline" message={t('deliveryRecord.attempts.leftBehind')} />
          )}
          {movable.includes(attempt) && (
            <Button
              kind="tinted"
              icon="pin-outline"
              label={t('deliveryRecord.attempts.movePin')}
              busy={move.isPending}
              onPress={() => move.mutate({ to: attempt, undoTo: delivery })}
            />
          )}
        </AttemptCard>
      ))}
      <Notice tone="red" message={move.error && explainFailure(move.error)} />
      {undoTo && (
        <Notice
          tone="green"
          message={t(`deliveryRecord.attempts.${delivery.proofHeld ? 'pinMovedSigned' : 'pinMoved'}`)}
          action={{ label: t('deliveryRecord.attempts.undo'), onPress: () => move.mutate({ to: undoTo }) }}
        />
      )}
      {attempts.some((attempt) => doubtsOf(attempt).length > 0) && (
        <Fact icon="information-circle-outline" value={t('deliveryRecord.attempts.hints')} />
      )}
    </Section>
  );
}
