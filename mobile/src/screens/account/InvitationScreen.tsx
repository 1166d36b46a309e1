import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, SecretField, TextField } from '../../components';
import { useInvitationForm } from '../../features/account/entry-forms';
import { ServerField } from '../../features/account/ServerField';
import { StepIntro } from '../../features/account/StepIntro';

export function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useInvitationForm();
  const submit = <Button label={t('account.invitation.submit')} busy={form.busy} onPress={form.submit} />;
  return (
    <Page width="narrow" title={t('account.invitation.title')} problem={form.problem} footer={submit}>
      <StepIntro
        icon="mail-open-outline"
        headline={t('account.invitation.headline')}
        lead={t('account.invitation.lead')}
      />
      <ServerField form={form} />
      <TextField
        form={form}
        name="code"
        label={t('account.invitation.code')}
        hint={t('account.invitation.codeHint')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <SecretField
        form={form}
        name="password"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
    </Page>
  );
}
