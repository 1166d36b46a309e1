import { DELIVERY_STATUSES } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Chips, ListPage, SideBySide } from '../../components';
import { PagedList } from '../../features/data';
import { DeliveryTile } from '../../features/deliveries/DeliveryTile';
import { useDeliveryList } from '../../features/deliveries/use-delivery-list';
import { DayFilter } from '../../features/filters/DayFilter';
import { NoMatch } from '../../features/filters/NoMatch';
import { SearchFilter } from '../../features/filters/SearchFilter';
import type { DispatcherProps } from '../../features/routes';
import { useSay } from '../../locales';
import { useIsLaptop } from '../../theme';

export function DeliveryListScreen({ navigation, route }: DispatcherProps<'Deliveries'>): ReactElement {
  const { t } = useTranslation();
  const laptop = useIsLaptop();
  const say = useSay();
  const { status, date, q } = route.params ?? {};
  const deliveries = useDeliveryList({ status, date, q });
  const statuses = [
    { value: undefined, label: t('common.all') },
    { value: 'open' as const, label: t('deliveries.open') },
    ...DELIVERY_STATUSES.map((value) => ({ value, label: say({ key: `status.${value}` }) })),
    { value: 'needs_replanning' as const, label: t('deliveries.marks.needsReplanning') },
  ];
  const showAll = (): void => navigation.setParams({ status: undefined, date: undefined, q: undefined });

  return (
    <ListPage
      title={t('common.places.Deliveries')}
      add={{ icon: 'add', label: t('deliveries.add'), onPress: () => navigation.navigate('DeliveryForm') }}
    >
      <PagedList
        width="wide"
        query={deliveries}
        keyOf={({ id }) => id}
        row={(delivery) => <DeliveryTile delivery={delivery} />}
        header={
          <>
            <SideBySide gap="snug">
              <SearchFilter
                label={t('deliveries.search')}
                value={q}
                onChange={(text) => navigation.setParams({ q: text })}
              />
              <DayFilter date={date} onChange={(chosen) => navigation.setParams({ date: chosen })} />
            </SideBySide>
            <Chips
              wrap={laptop}
              label={t('filters.status')}
              choices={statuses}
              value={status}
              onChange={(chosen) => navigation.setParams({ status: chosen })}
            />
          </>
        }
        empty={
          status || date || q ? (
            <NoMatch onShowAll={showAll} />
          ) : (
            <Blank icon="cube-outline" title={t('deliveries.emptyTitle')} message={t('deliveries.emptyBody')} />
          )
        }
      />
    </ListPage>
  );
}
