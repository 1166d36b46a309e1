import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Column, IconButton, Page, Words } from '../../components';
import { useAccount } from '../../features/account/use-account';
import { OwnDeliveryCard } from '../../features/customer/OwnDeliveryCard';
import { useOwnDeliveries } from '../../features/customer/use-own-deliveries';
import { PagedList } from '../../features/data';
import { PopUpPermissionNote } from '../../features/notices';
import type { CustomerProps } from '../../features/routes';

export function OwnDeliveriesScreen({ navigation }: CustomerProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const company = account.company?.name ?? '';
  const deliveries = useOwnDeliveries();
  return (
    <Page
      fill
      title={t('customer.title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('common.places.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      leading={
        <IconButton
          icon="notifications-outline"
          label={t('customer.notices')}
          onPress={() => navigation.navigate('Notices')}
        />
      }
    >
      <PagedList
        query={deliveries}
        keyOf={({ id }) => id}
        header={
          <Column>
            <Column gap="hair">
              <Words kind="headline">{t('customer.greeting', { name: account.user.name })}</Words>
              <Words tone="soft">{t('customer.summary', { company })}</Words>
            </Column>
            <PopUpPermissionNote onlyToAsk />
          </Column>
        }
        row={(delivery) => (
          <OwnDeliveryCard delivery={delivery} onPress={() => navigation.navigate('Delivery', { id: delivery.id })} />
        )}
        empty={
          <Blank icon="cube-outline" title={t('customer.emptyTitle')} message={t('customer.emptyBody', { company })} />
        }
      />
    </Page>
  );
}
