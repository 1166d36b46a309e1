import type { User } from '@fleet/domain/wire/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { Button, Notice, Section, Words } from '../../components';
import { personPath } from '../data/record-paths';
import { ActiveControl } from './ActiveControl';
import { InviteCodeDialog } from './InviteCodeDialog';
import { requestCode } from './request-code';

export function PersonAccess({ person }: { person: User }): ReactElement {
  const { t } = useTranslation();
  const newCode = useMutation({ mutationFn: () => requestCode(person.id) });
  return (
    <Section title={t('fleet.access')}>
      {person.active && (
        <>
          <Words tone="soft">{t(person.joined ? 'fleet.newCodeJoined' : 'fleet.newCodeInvited')}</Words>
          <Notice tone="red" message={newCode.error && explainFailure(newCode.error)} />
          <Button
            kind="tinted"
            icon="key-outline"
            label={t('fleet.newCode')}
            busy={newCode.isPending}
            onPress={newCode.mutate}
          />
        </>
      )}
      <ActiveControl kind="Person" path={personPath(person.id)} name={person.name} active={person.active} />
      {newCode.data && <InviteCodeDialog name={person.name} code={newCode.data.inviteCode} onClose={newCode.reset} />}
    </Section>
  );
}
