import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmailField, Page, SecretField, TextField } from '../../components';
import { useSignUpForm } from '../../features/account/entry-forms';
import { ServerField } from '../../features/account/ServerField';
import { StepIntro } from '../../features/account/StepIntro';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignUpForm();
  const submit = <Button label={t('account.signUp.submit')} busy={form.busy} onPress={form.submit} />;
  return (
    <Page width="narrow" title={t('account.signUp.title')} problem={form.problem} footer={submit}>
      <StepIntro
        icon="person-add-outline"
        step={t('account.signUp.step')}
        headline={t('account.signUp.headline')}
        lead={t('account.signUp.lead')}
      />
      <ServerField form={form} />
      <TextField
        form={form}
        name="name"
        label={t('account.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} name="email" label={t('account.email')} autoComplete="email" />
      <SecretField
        form={form}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
    </Page>
  );
}
