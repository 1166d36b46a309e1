import type { Dashboard } from '@fleet/domain/wire/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile, Inline, LoadingBlocks } from '../../components';
import { useIsLaptop } from '../../theme';
import { Loaded, POLL_MS, useServerQuery } from '../data';
import { useStack, type DispatcherRoutes } from '../routes';

export function TodayCounts(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  return (
    <Loaded
      brief
      query={useServerQuery<Dashboard>('/dashboard', { pollMs: POLL_MS })}
      loading={<LoadingBlocks count={1} height={useIsLaptop() ? 120 : 138} />}
    >
      {({ activeTrips, openDeliveries, exceptionsToday }) => (
        <Inline gap="snug" align="stretch">
          <CountTile
            label={t('home.activeTrips')}
            count={activeTrips}
            icon="navigate-outline"
            tone="green"
            onPress={() => stack.navigate('Trips', { status: 'active' })}
          />
          <CountTile
            label={t('home.openDeliveries')}
            count={openDeliveries}
            icon="cube-outline"
            tone="blue"
            onPress={() => stack.navigate('Deliveries', { status: 'open' })}
          />
          <CountTile
            label={t('home.exceptionsToday')}
            count={exceptionsToday}
            icon="alert-circle-outline"
            tone={exceptionsToday > 0 ? 'red' : 'grey'}
            onPress={() => stack.navigate('Exceptions')}
          />
        </Inline>
      )}
    </Loaded>
  );
}
