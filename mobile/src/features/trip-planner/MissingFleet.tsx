import type { Paged } from '@fleet/domain/wire/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline, Notice } from '../../components';
import { useServerQuery } from '../data';
import { useStack, type DispatcherRoutes } from '../routes';

function useHasNone(path: string, role?: string): boolean {
  return useServerQuery<Paged<unknown>>(path, { query: { role, active: true, limit: 1 } }).data?.items.length === 0;
}

/** Shows a new company the way to its first vehicle and driver. The plan waits underneath. */
export function MissingFleet(): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const noVehicle = useHasNone('/vehicles');
  const noDriver = useHasNone('/users', 'driver');
  if (!noVehicle && !noDriver) return null;
  return (
    <Notice title={t('tripPlanner.missing.title')} message={t('tripPlanner.missing.body')}>
      <Inline wrap>
        {noVehicle && (
          <Button small label={t('tripPlanner.missing.vehicle')} onPress={() => stack.navigate('VehicleForm')} />
        )}
        {noDriver && (
          <Button
            small
            label={t('tripPlanner.missing.driver')}
            onPress={() => stack.navigate('PersonForm', { role: 'driver' })}
          />
        )}
      </Inline>
    </Notice>
  );
}
