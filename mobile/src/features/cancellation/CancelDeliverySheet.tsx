import { cancelFields } from '@fleet/domain/wire/crew-actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/http';
import { Button, Notice, Sheet, Words } from '../../components';
import { newClientId } from '../../services/ids';
import { useCheckedForm } from '../forms';
import { CancelReasonFields } from './CancelReasonFields';

interface CancelDeliverySheetProps {
  deliveryId: string;
  open: boolean;
  onClose: () => void;
}

/** A dispatcher's cancellation. It stays mounted while closed, so that closing it by mistake loses no text. */
export function CancelDeliverySheet({ deliveryId, open, onClose }: CancelDeliverySheetProps): ReactElement {
  const { t } = useTranslation();
  const [clientId] = useState(newClientId);
  const form = useCheckedForm({
    schema: cancelFields,
    defaults: { note: '' },
    send: (fields) => callServer('POST', `/deliveries/${deliveryId}/cancel`, { body: { ...fields, clientId } }),
    onSaved: onClose,
    askBeforeLeaving: open,
  });
  const confirm = (
    <Button kind="alarm" label={t('deliveryRecord.actions.cancel')} busy={form.busy} onPress={form.submit} />
  );
  return (
    <Sheet open={open} title={t('deliveryRecord.cancellation.title')} onClose={onClose} footer={confirm}>
      <Words tone="soft">{t('deliveryRecord.cancellation.body')}</Words>
      <Notice tone="red" message={form.problem} />
      <CancelReasonFields form={form} />
    </Sheet>
  );
}
