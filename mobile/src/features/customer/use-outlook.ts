import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../format';

/** The answer to "when does it come?", in one line. */
export function useOutlook({ status, deliveredAt, etaAt, needsReplanning }: Delivery): string {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  if (deliveredAt !== null) return t('customer.outlook.delivered', { time: dayAndTime(deliveredAt) });
  if (status === 'cancelled' || status === 'arrived') return t(`customer.outlook.${status}`);
  if (etaAt !== null) return t('customer.outlook.eta', { time: dayAndTime(etaAt) });
  if (status === 'pending') return t('customer.outlook.waiting');
  // Any other stop with no ETA was left by its trip, or has a signature that waits for review.
  return t(needsReplanning ? 'customer.outlook.rescheduling' : 'customer.outlook.confirming');
}
