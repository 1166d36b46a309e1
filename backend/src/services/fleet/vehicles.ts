import type { Paged } from '@fleet/domain/wire/fields';
import type { Vehicle, VehicleBody, VehicleChanges, VehicleQuery } from '@fleet/domain/wire/fleet';
import type { VehicleRow } from '../../database/tables.ts';
import { listVehicles } from '../../repositories/fleet.ts';
import { searchTextOf } from '../../repositories/lists.ts';
import { findRecord, insertRecord, updateRecord } from '../../repositories/records.ts';
import { newId } from '../../repositories/scope.ts';
import { inTransaction, once, type Call } from '../common/call.ts';
import { mapPage, pageOf, sliceOf } from '../common/paging.ts';
import { found } from '../common/refusal.ts';

const present = ({ id, companyId, plate, label, active }: VehicleRow): Vehicle => ({
  id,
  companyId,
  plate,
  label,
  active: active === 1,
});

function stored({ plate, label, active = true }: VehicleBody): Omit<VehicleRow, 'id' | 'companyId'> {
  return { plate, label, active: active ? 1 : 0, searchText: searchTextOf(label, plate) };
}

export async function readVehicle(call: Call, id: string): Promise<Vehicle> {
  return present(found(await findRecord(call, 'vehicles', id)));
}

export async function browseVehicles(call: Call, query: VehicleQuery): Promise<Paged<Vehicle>> {
  const slice = sliceOf(query, 'text');
  return mapPage(
    pageOf(await listVehicles(call, query, slice), slice, (row) => row.searchText),
    present,
  );
}

export async function addVehicle(call: Call, body: VehicleBody): Promise<Vehicle> {
  const id = await once(
    call,
    body.clientId,
    'vehicle',
    async (tx) => (await insertRecord(tx, 'vehicles', { id: newId(), ...stored(body) })).id,
  );
  return readVehicle(call, id);
}

export function editVehicle(call: Call, id: string, changes: VehicleChanges): Promise<Vehicle> {
  return inTransaction(call, async (tx) => {
    await updateRecord(tx, 'vehicles', id, stored({ ...(await readVehicle(tx, id)), ...changes }));
    return readVehicle(tx, id);
  });
}
