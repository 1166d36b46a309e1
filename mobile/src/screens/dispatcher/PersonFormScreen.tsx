import { ROLES, type Role } from '@fleet/domain/statuses';
import type { User } from '@fleet/domain/wire/accounts';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, EmailField, Notice, Page, TextField } from '../../components';
import { personPath } from '../../features/data/record-paths';
import { InviteCodeDialog } from '../../features/fleet/InviteCodeDialog';
import { PersonAccess } from '../../features/fleet/PersonAccess';
import { usePersonForm } from '../../features/fleet/use-person-form';
import { RecordToEdit } from '../../features/forms/RecordToEdit';
import type { DispatcherProps } from '../../features/routes';
import { useSay } from '../../locales';

export function PersonFormScreen({ navigation, route }: DispatcherProps<'PersonForm'>): ReactElement {
  const { t } = useTranslation();
  const { id, role } = route.params ?? {};
  if (id === undefined) return <PersonPage firstRole={role} onDone={navigation.goBack} />;
  return (
    <RecordToEdit<User> title={t('fleet.editPerson')} path={personPath(id)}>
      {(person) => <PersonPage person={person} onDone={navigation.goBack} />}
    </RecordToEdit>
  );
}

interface PersonPageProps {
  person?: User;
  firstRole?: Role;
  onDone: () => void;
}

function PersonPage({ person, firstRole, onDone }: PersonPageProps): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const [invited, setInvited] = useState<{ name: string; code: string } | null>(null);
  const form = usePersonForm(person, firstRole, ({ name, inviteCode }) =>
    inviteCode ? setInvited({ name, code: inviteCode }) : onDone(),
  );
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <Page
      title={t(person ? 'fleet.editPerson' : 'fleet.invitePerson')}
      width="narrow"
      problem={form.problem}
      footer={<Button label={t(person ? 'common.save' : 'fleet.invite')} busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('fleet.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <EmailField form={form} name="email" label={t('fleet.email')} autoComplete="off" />
      <ChoiceField
        form={form}
        name="role"
        label={t('fleet.role')}
        hint={t(`fleet.roleHint.${role}`)}
        choices={ROLES.map((value) => ({ value, label: say({ key: `role.${value}` }) }))}
      />
      {person?.joined && role !== person.role && <Notice tone="amber" message={t('fleet.roleChangeNote')} />}
      <TextField
        form={form}
        name="phone"
        label={t('fleet.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
      />
      {person && <PersonAccess person={person} />}
      {invited && <InviteCodeDialog {...invited} onClose={onDone} />}
    </Page>
  );
}
