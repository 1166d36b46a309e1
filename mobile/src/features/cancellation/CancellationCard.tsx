import type { Cancellation } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact } from '../../components';
import { useSay } from '../../locales';
import { useFormats } from '../format';

export function CancellationCard({ cancellation }: { cancellation: Cancellation }): ReactElement {
  const { t } = useTranslation();
  const reason = useSay()({ key: `reason.${cancellation.reasonCode}` });
  const when = useFormats().stamp(cancellation.createdAt);
  return (
    <Card caption={t('deliveryRecord.cancellation.heading')}>
      <Fact icon="close-circle-outline" label={t('deliveryRecord.cancellation.reason')} value={reason} />
      <Fact icon="chatbox-outline" label={t('deliveryRecord.cancellation.note')} value={cancellation.note} />
      <Fact icon="time-outline" label={t('deliveryRecord.cancellation.at')} value={when} />
    </Card>
  );
}
