import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { DeliveryPill } from '../status';

export function StopTag({ stop }: { stop: Delivery }): ReactElement {
  const { t } = useTranslation();
  if (isFinal(stop.status) || !stop.proofHeld) return <DeliveryPill status={stop.status} />;
  return <Pill label={t('crew.stop.heldTag')} tone="amber" icon="hourglass-outline" />;
}
