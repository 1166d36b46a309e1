import type { Vehicle } from '@fleet/domain/wire/fleet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components';
import { PagedList, usePagedQuery } from '../data';
import { SearchFilter } from '../filters/SearchFilter';
import { FleetCard } from './FleetCard';

interface VehicleRosterProps {
  q: string | undefined;
  onFilter: (filter: { q?: string }) => void;
  onOpen: (id: string) => void;
}

export function VehicleRoster({ q, onFilter, onOpen }: VehicleRosterProps): ReactElement {
  const { t } = useTranslation();
  const empty = q ? 'noMatch' : 'noVehicles';
  return (
    <PagedList
      width="wide"
      query={usePagedQuery<Vehicle>('/vehicles', { query: { q } })}
      keyOf={({ id }) => id}
      header={<SearchFilter label={t('fleet.searchVehicles')} value={q} onChange={(text) => onFilter({ q: text })} />}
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
