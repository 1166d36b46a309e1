import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { callServer } from '../../api/http';
import { ask, Button, Column, Inline, Notice } from '../../components';
import { useIsLaptop } from '../../theme';
import { CancelDeliverySheet } from '../cancellation/CancelDeliverySheet';
import { deliveryPath } from '../data/record-paths';
import { useStack, type DispatcherRoutes } from '../routes';

export function DeliveryActions({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { id, status, tripId, customerName } = delivery;
  const stack = useStack<DispatcherRoutes>();
  const laptop = useIsLaptop();
  const [cancelling, setCancelling] = useState(false);
  const removal = useMutation({
    mutationFn: () => callServer('DELETE', deliveryPath(id)),
    onSuccess: () => stack.goBack(),
  });

  async function confirmRemoval(): Promise<void> {
    const sure = await ask({
      title: t('deliveryRecord.actions.deleteTitle'),
      message: t('deliveryRecord.actions.deleteBody', { customer: customerName }),
      yes: t('common.delete'),
      no: t('deliveryRecord.actions.keep'),
      alarm: true,
    });
    if (sure) removal.mutate();
  }

  const plain = { small: true, kind: 'tinted' } as const;
  const risky = { small: true, kind: 'caution' } as const;
  return (
    <Column>
      <Inline wrap>
        {tripId !== null && (
          <Button
            {...plain}
            icon="bus-outline"
            label={t('deliveryRecord.facts.openTrip')}
            onPress={() => stack.navigate('Trip', { id: tripId })}
          />
        )}
        {(status === 'pending' || delivery.needsReplanning) && !delivery.proofHeld && (
          <Button
            {...plain}
            icon="git-branch-outline"
            label={t('deliveryRecord.actions.plan')}
            onPress={() => stack.navigate('TripPlanner', { deliveryId: id })}
          />
        )}
        <Button
          {...plain}
          icon="copy-outline"
          label={t(laptop ? 'deliveryForm.copy' : 'deliveryRecord.actions.copy')}
          spokenLabel={t('deliveryForm.copy')}
          onPress={() => stack.navigate('DeliveryForm', { copyOf: id })}
        />
        {!isFinal(status) && (
          <Button
            {...risky}
            icon="close-circle-outline"
            label={t('deliveryRecord.actions.cancel')}
            onPress={() => setCancelling(true)}
          />
        )}
        {status === 'pending' && (
          <Button
            {...risky}
            icon="trash-outline"
            label={t('common.delete')}
            busy={removal.isPending}
            onPress={() => void confirmRemoval()}
          />
        )}
      </Inline>
      <Notice tone="red" message={removal.error && explainFailure(removal.error)} />
      <CancelDeliverySheet deliveryId={id} open={cancelling} onClose={() => setCancelling(false)} />
    </Column>
  );
}
