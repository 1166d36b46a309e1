import type { User } from '@fleet/domain/wire/accounts';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useServerQuery } from '../data';
import { useStack, type DispatcherRoutes } from '../routes';

/** Says so when the customer cannot sign in, and offers the invitation. */
export function CustomerAccess({ delivery }: { delivery: Delivery }): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const { customerUserId: id, customerName: name, customerEmail: email } = delivery;
  const account = useServerQuery<User>(`/users/${id}`, { enabled: id !== null }).data;
  if (id === null) {
    const invite = {
      label: t('evidence.notices.invite'),
      onPress: () => stack.navigate('PersonForm', { role: 'customer', name, email }),
    };
    return <Notice icon="person-add-outline" message={t('evidence.notices.noAccount', { name })} action={invite} />;
  }
  if (account?.active === false) return <Notice tone="amber" message={t('evidence.notices.inactive', { name })} />;
  return account?.joined === false ? <Notice message={t('evidence.notices.notJoined', { name })} /> : null;
}
