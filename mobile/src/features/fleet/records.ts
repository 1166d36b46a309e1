import { ROLES, type Role } from '@fleet/domain/statuses';
import type { User } from '@fleet/domain/wire/accounts';
import { userBody, vehicleBody, type Invitation, type Vehicle } from '@fleet/domain/wire/fleet';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { callServer } from '../../api/http';
import { keepProfile } from '../../store/session';
import { useAccount } from '../account/use-account';
import { personPath, vehiclePath } from '../data/record-paths';
import { useCheckedForm, type CheckedForm } from '../forms';
import { useCreateOnce } from '../forms/use-create-once';

const vehicleEntry = vehicleBody.pick({ label: true, plate: true });
const personEntry = userBody.pick({ name: true, email: true, role: true, phone: true });

export type PersonStart = { role?: Role; name?: string; email?: string };

const requestCode = (userId: string): Promise<Invitation> => callServer('POST', `${personPath(userId)}/invite`);

export function useVehicleForm(
  vehicle: Vehicle | undefined,
  onSaved: () => void,
): CheckedForm<z.input<typeof vehicleEntry>> {
  const create = useCreateOnce<Vehicle>('/vehicles');
  return useCheckedForm({
    schema: vehicleEntry,
    defaults: { label: vehicle?.label ?? '', plate: vehicle?.plate ?? '' },
    send: (body) => (vehicle ? callServer<Vehicle>('PATCH', vehiclePath(vehicle.id), { body }) : create(body)),
    onSaved,
  });
}

/** A new person is saved with an invitation code. */
export function usePersonForm(
  person: User | undefined,
  start: PersonStart,
  onSaved: (saved: User & Partial<Invitation>) => void,
): CheckedForm<z.input<typeof personEntry>> {
  const create = useCreateOnce<User & Partial<Invitation>>('/users');
  const { user: self, company } = useAccount();
  const { name = '', email = '', role: wanted } = person ?? start;
  // The web address can hold any word.
  const role = ROLES.find((known) => known === wanted) ?? 'driver';
  return useCheckedForm({
    schema: personEntry,
    defaults: { name, email, role, phone: person?.phone ?? '' },
    fieldFor: { email_taken: 'email', last_dispatcher: 'role' },
    async send(body) {
      if (!person) {
        const made = await create(body);
        // A retry with corrections ends in an edit, which answers with no code and may have ended the first.
        return made.inviteCode ? made : { ...made, ...(await requestCode(made.id)) };
      }
      const saved = await callServer<User>('PATCH', personPath(person.id), { body });
      if (saved.id === self.id) await keepProfile({ user: { ...self, name: saved.name, email: saved.email }, company });
      return saved;
    },
    onSaved,
  });
}

export const useActiveChange = (path: string): UseMutationResult<void, Error, boolean> =>
  useMutation({ mutationFn: (active: boolean) => callServer('PATCH', path, { body: { active } }) });

export const useNewCode = (userId: string): UseMutationResult<Invitation, Error, void> =>
  useMutation({ mutationFn: () => requestCode(userId) });
