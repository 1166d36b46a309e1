import { vehicleBody, type Vehicle } from '@fleet/domain/wire/fleet';
import { useState } from 'react';
import type * as z from 'zod';
import { callServer } from '../../api/http';
import { vehiclePath } from '../data/record-paths';
import { useCheckedForm, type CheckedForm } from '../forms';
import { changesFrom } from '../forms/changes-from';
import { useCreateOnce } from '../forms/use-create-once';

const vehicleEntry = vehicleBody.pick({ label: true, plate: true });

export function useVehicleForm(
  vehicle: Vehicle | undefined,
  onSaved: () => void,
): CheckedForm<z.input<typeof vehicleEntry>> {
  const create = useCreateOnce<Vehicle>('/vehicles');
  const [defaults] = useState({ label: vehicle?.label ?? '', plate: vehicle?.plate ?? '' });
  return useCheckedForm({
    schema: vehicleEntry,
    defaults,
    send: (body) =>
      vehicle
        ? callServer<Vehicle>('PATCH', vehiclePath(vehicle.id), { body: changesFrom(vehicleEntry, defaults, body) })
        : create(body),
    onSaved,
  });
}
