import { isFinal } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Page } from '../../components';
import { Loaded } from '../../features/data';
import { useDeliveryDetail } from '../../features/delivery-summary/use-delivery-detail';
import { DeliveryDossier } from '../../features/delivery-record/DeliveryDossier';
import type { DispatcherProps } from '../../features/routes';

export function DeliveryRecordScreen({ navigation, route }: DispatcherProps<'Delivery'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useDeliveryDetail(id);
  const edit = query.data && !isFinal(query.data.status) && (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('DeliveryForm', { id })}
    />
  );
  return (
    <Page title={t('deliveryRecord.title')} width="wide" actions={edit} onRefresh={query.refetch}>
      <Loaded query={query}>{(delivery) => <DeliveryDossier key={id} delivery={delivery} />}</Loaded>
    </Page>
  );
}
