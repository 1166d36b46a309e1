import { ROLES, type Role } from '@fleet/domain/statuses';
import type { User } from '@fleet/domain/wire/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Chips, Column, Pill } from '../../components';
import { useSay } from '../../locales';
import { useIsLaptop } from '../../theme';
import { useAccount } from '../account/use-account';
import { PagedList, usePagedQuery } from '../data';
import { SearchFilter } from '../filters/SearchFilter';
import { FleetCard } from './FleetCard';
import { ROLE_FACES } from './role-faces';

interface PeopleRosterProps {
  role: Role | undefined;
  q: string | undefined;
  onFilter: (filter: { role?: Role; q?: string }) => void;
  onOpen: (id: string) => void;
}

export function PeopleRoster({ role, q, onFilter, onOpen }: PeopleRosterProps): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const laptop = useIsLaptop();
  const selfId = useAccount().user.id;
  const people = usePagedQuery<User>('/users', { query: { q, role } });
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
      width="wide"
      query={people}
      keyOf={({ id }) => id}
      header={
        <Column>
          <SearchFilter label={t('fleet.searchPeople')} value={q} onChange={(text) => onFilter({ q: text })} />
          <Chips
            wrap={laptop}
            label={t('fleet.role')}
            choices={choices}
            value={role}
            onChange={(chosen) => onFilter({ role: chosen })}
          />
        </Column>
      }
      empty={<Blank icon="people-outline" title={t('fleet.noMatch')} message={t('fleet.noMatchHint')} />}
      row={(person) => (
        <FleetCard
          {...ROLE_FACES[person.role]}
          name={person.name}
          detail={[person.email, person.phone].filter(Boolean).join(' · ')}
          active={person.active}
          pills={pillsOf(person)}
          onPress={() => onOpen(person.id)}
        />
      )}
    />
  );
}
