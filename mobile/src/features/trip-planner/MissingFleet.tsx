import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline, Notice } from '../../components';
import { useHasAny } from '../data';
import { useStack, type DispatcherRoutes } from '../routes';

/** Shows a new company the way to its first vehicle and driver. The plan waits underneath. */
export function MissingFleet(): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const noVehicle = useHasAny('/vehicles', { query: { active: true } }) === false;
  const noDriver = useHasAny('/users', { query: { role: 'driver', active: true } }) === false;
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
