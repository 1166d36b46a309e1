import type { CrewRole } from '@fleet/domain/statuses';
import type { User } from '@fleet/domain/wire/accounts';
import type { Vehicle } from '@fleet/domain/wire/fleet';
import type { Trip } from '@fleet/domain/wire/trips';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, Words } from '../../components';
import { Loaded, NextPage, usePagedQuery, useSettled } from '../data';
import { ROLE_FACES } from '../fleet/role-faces';
import type { TripForm } from './use-trip-form';

type Searching = Pick<ComponentProps<typeof PickerField>, 'search' | 'ending'>;

/** The server searches and pages, so that a fleet of any size opens at once. */
function useActiveOnes<Item>(path: string, role?: CrewRole): { items: Item[]; searching: Searching } {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = usePagedQuery<Item>(path, { query: { role, active: true, q: useSettled(typed) } });
  const nothing = <Words tone="soft">{t(typed ? 'common.noMatches' : 'tripPlanner.noneYet')}</Words>;
  return {
    items: query.data ?? [],
    searching: {
      search: { value: typed, onChange: setTyped },
      ending: query.data?.length ? <NextPage query={query} /> : <Loaded query={query}>{() => nothing}</Loaded>,
    },
  };
}

interface PickerProps {
  form: TripForm;
  edited: Trip | undefined;
}

export function VehiclePicker({ edited, ...field }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { items, searching } = useActiveOnes<Vehicle>('/vehicles');
  return (
    <PickerField
      {...field}
      {...searching}
      name="vehicleId"
      icon="bus-outline"
      label={t('tripPlanner.vehicle')}
      firstLabel={edited?.vehicle.label}
      choices={items.map(({ id, label, plate }) => ({ value: id, label, hint: plate }))}
    />
  );
}

export function PersonPicker({ role, edited, ...field }: PickerProps & { role: CrewRole }): ReactElement {
  const { t } = useTranslation();
  const { items, searching } = useActiveOnes<User>('/users', role);
  const people = items.map(({ id, name, email, joined }) => ({
    value: id,
    label: name,
    hint: joined ? email : t('tripPlanner.notJoined'),
  }));
  const shared = { ...field, ...searching, icon: ROLE_FACES[role].icon, firstLabel: edited?.[role]?.name };
  if (role === 'helper') {
    const label = t('common.optional', { label: t('tripPlanner.helper') });
    const choices = [{ value: null, label: t('trips.record.noHelper') }, ...people];
    return <PickerField {...shared} name="helperId" label={label} choices={choices} />;
  }
  const fixed = edited?.status === 'active';
  return (
    <PickerField
      {...shared}
      name="driverId"
      label={t('tripPlanner.driver')}
      choices={people}
      disabled={fixed}
      hint={fixed ? t('tripPlanner.driverFixed') : undefined}
    />
  );
}
