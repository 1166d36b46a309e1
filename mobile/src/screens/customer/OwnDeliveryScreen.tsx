import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { OwnDeliveryView } from '../../features/customer/OwnDeliveryView';
import { Loaded } from '../../features/data';
import { useDeliveryDetail } from '../../features/delivery-summary/use-delivery-detail';
import type { CustomerProps } from '../../features/routes';

export function OwnDeliveryScreen({ route }: CustomerProps<'Delivery'>): ReactElement {
  const { t } = useTranslation();
  const query = useDeliveryDetail(route.params.id);
  return (
    <Page title={t('deliveryRecord.title')} onRefresh={query.refetch}>
      <Loaded query={query}>{(delivery) => <OwnDeliveryView delivery={delivery} />}</Loaded>
    </Page>
  );
}
