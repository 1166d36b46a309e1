import type { Vehicle } from '@fleet/domain/wire/fleet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, SearchBox } from '../../components';
import { PagedList, usePagedQuery, useSettled } from '../data';
import { FleetCard } from './FleetCard';

export function VehicleRoster({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed);
  const empty = q === '' ? 'noVehicles' : 'noMatch';
  return (
    <PagedList
      query={usePagedQuery<Vehicle>('/vehicles', { query: { q } })}
      keyOf={({ id }) => id}
      header={<SearchBox label={t('fleet.searchVehicles')} value={typed} onChange={setTyped} />}
      empty={<Blank icon="bus-outline" title={t(`fleet.${empty}`)} message={t(`fleet.${empty}Hint`)} />}
      row={({ id, label, plate, active }) => (
        <FleetCard
          name={label}
          detail={plate}
          icon="bus-outline"
          tone="violet"
          active={active}
          onPress={() => onOpen(id)}
        />
      )}
    />
  );
}
