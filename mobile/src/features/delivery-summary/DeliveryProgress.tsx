import type { DeliveryStatus } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar, ProgressPanel } from '../../components';
import { useSay } from '../../locales';
import { deliveryTones } from '../../theme';

const MILESTONES: readonly DeliveryStatus[] = ['assigned', 'en_route', 'arrived', 'delivered'];

/** A cancelled delivery has no progress. `brief` is the bar alone, for a list. */
export function DeliveryProgress({ status, brief }: { status: DeliveryStatus; brief?: boolean }): ReactElement | null {
  const label = useTranslation().t('deliveryRecord.facts.progress');
  const say = useSay();
  if (status === 'cancelled') return null;
  const reached = MILESTONES.indexOf(status) + 1;
  const tone = deliveryTones[status];
  if (brief) return <ProgressBar label={label} tone={tone} share={reached / MILESTONES.length} />;
  const steps = MILESTONES.map((step) => say({ key: `status.${step}` }));
  return <ProgressPanel label={label} tone={tone} steps={steps} reached={reached} />;
}
