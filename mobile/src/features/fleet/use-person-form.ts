import { ROLES, type Role } from '@fleet/domain/statuses';
import type { User } from '@fleet/domain/wire/accounts';
import { userBody, type Invitation } from '@fleet/domain/wire/fleet';
import { useState } from 'react';
import type * as z from 'zod';
import { callServer } from '../../api/http';
import { refreshProfile } from '../account/refresh-profile';
import { useAccount } from '../account/use-account';
import { personPath } from '../data/record-paths';
import { useCheckedForm, type CheckedForm } from '../forms';
import { changesFrom } from '../forms/changes-from';
import { useCreateOnce } from '../forms/use-create-once';
import { requestCode } from './request-code';

const personEntry = userBody.pick({ name: true, email: true, role: true, phone: true });

/** A new person is saved with an invitation code. */
export function usePersonForm(
  person: User | undefined,
  firstRole: Role | undefined,
  onSaved: (saved: User & Partial<Invitation>) => void,
): CheckedForm<z.input<typeof personEntry>> {
  const create = useCreateOnce<User & Partial<Invitation>>('/users');
  const selfId = useAccount().user.id;
  const [defaults] = useState(() => ({
    name: person?.name ?? '',
    email: person?.email ?? '',
    // The web address can hold any word.
    role: person?.role ?? ROLES.find((known) => known === firstRole) ?? 'driver',
    phone: person?.phone ?? '',
  }));
  return useCheckedForm({
    schema: personEntry,
    defaults,
    fieldFor: { email_taken: 'email', last_dispatcher: 'role' },
    async send(body) {
      if (!person) {
        const made = await create(body);
        // A retry with corrections ends in an edit, which answers with no code and may have ended the first.
        return made.inviteCode ? made : { ...made, ...(await requestCode(made.id)) };
      }
      const saved = await callServer<User>('PATCH', personPath(person.id), {
        body: changesFrom(personEntry, defaults, body),
      });
      if (saved.id === selfId) void refreshProfile();
      return saved;
    },
    onSaved,
  });
}
