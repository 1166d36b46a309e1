import { ROLES, type Role } from '@fleet/domain/statuses';
import type { User } from '@fleet/domain/wire/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Chips, Pill, SearchBox, type Glyph } from '../../components';
import { useSay } from '../../locales';
import type { Tone } from '../../theme';
import { useAccount } from '../account/use-account';
import { PagedList, usePagedQuery, useSettled } from '../data';
import { FleetCard } from './FleetCard';

const ROLE_FACES: Record<Role, { icon: Glyph; tone: Tone }> = {
  dispatcher: { icon: 'headset-outline', tone: 'violet' },
  driver: { icon: 'speedometer-outline', tone: 'blue' },
  helper: { icon: 'walk-outline', tone: 'cyan' },
  customer: { icon: 'storefront-outline', tone: 'green' },
};

interface PeopleRosterProps {
  role: Role | undefined;
  onRole: (role: Role | undefined) => void;
  onOpen: (id: string) => void;
}

export function PeopleRoster({ role, onRole, onOpen }: PeopleRosterProps): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const selfId = useAccount().user.id;
  const [typed, setTyped] = useState('');
  const people = usePagedQuery<User>('/users', { query: { q: useSettled(typed), role } });
  const choices = [undefined, ...ROLES].map((value) => ({
    value,
    label: value ? t(`fleet.roles.${value}`) : t('fleet.everyone'),
  }));

  const pillsOf = (person: User): ReactElement => (
    <>
      <Pill label={say({ key: `role.${person.role}` })} tone={ROLE_FACES[person.role].tone} />
      {person.id === selfId && <Pill label={t('fleet.you')} />}
      {person.active && !person.joined && <Pill label={t('fleet.invited')} tone="amber" icon="time-outline" />}
    </>
  );

  return (
    <PagedList
      query={people}
      keyOf={({ id }) => id}
      header={
        <>
          <SearchBox label={t('fleet.searchPeople')} value={typed} onChange={setTyped} />
          <Chips label={t('fleet.role')} choices={choices} value={role} onChange={onRole} />
        </>
      }
      empty={<Blank icon="people-outline" title={t('fleet.noMatch')} message={t('fleet.noMatchHint')} />}
      row={(person) => (
        <FleetCard
          {...ROLE_FACES[person.role]}
          name={person.name}
          detail={[person.email, person.phone].filter(Boolean).join('\n')}
          active={person.active}
          pills={pillsOf(person)}
          onPress={() => onOpen(person.id)}
        />
      )}
    />
  );
}
