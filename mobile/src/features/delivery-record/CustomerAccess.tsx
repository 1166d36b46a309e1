import type { User } from '@fleet/domain/wire/accounts';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Invitation } from '@fleet/domain/wire/fleet';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { callServer } from '../../api/http';
import { Notice } from '../../components';
import { newClientId } from '../../services/ids';
import { useServerQuery } from '../data';
import { personPath } from '../data/record-paths';
import { InviteCodeDialog } from '../fleet/InviteCodeDialog';
import { requestCode } from '../fleet/request-code';

/** Says so when the customer cannot sign in, and invites them. */
export function CustomerAccess({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { customerUserId: id, customerName: name, customerEmail: email } = delivery;
  const account = useServerQuery<User>(personPath(id ?? ''), { enabled: id !== null }).data;
  const [clientId] = useState(newClientId);
  const invitation = useMutation({
    mutationFn: () =>
      id === null
        ? callServer<Invitation>('POST', '/users', { body: { name, email, role: 'customer', clientId } })
        : requestCode(id),
  });
  const invite = { onPress: () => invitation.mutate(), busy: invitation.isPending };
  return (
    <>
      <Notice tone="red" message={invitation.error && explainFailure(invitation.error)} />
      {id === null && (
        <Notice
          icon="person-add-outline"
          message={t('deliveryRecord.notices.noAccount', { name })}
          action={{ ...invite, label: t('deliveryRecord.notices.invite') }}
        />
      )}
      {account?.active === false && <Notice tone="amber" message={t('deliveryRecord.notices.inactive', { name })} />}
      {account?.active && !account.joined && (
        <Notice
          message={t('deliveryRecord.notices.notJoined', { name })}
          action={{ ...invite, label: t('fleet.newCode') }}
        />
      )}
      {invitation.data && <InviteCodeDialog name={name} code={invitation.data.inviteCode} onClose={invitation.reset} />}
    </>
  );
}
