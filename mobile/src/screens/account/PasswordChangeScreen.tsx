import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, SecretField, toast } from '../../components';
import { usePasswordForm } from '../../features/account/use-password-form';
import { useStack, type SettingsRoutes } from '../../features/routes';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<SettingsRoutes>();
  const form = usePasswordForm(() => {
    toast(t('settings.password.changed'));
    stack.popTo('Settings');
  });
  const submit = <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />;
  return (
    <Page width="narrow" title={t('settings.password.title')} problem={form.problem} footer={submit}>
      <SecretField
        form={form}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
      />
      <SecretField
        form={form}
        name="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
    </Page>
  );
}
