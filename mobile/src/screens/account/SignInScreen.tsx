import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmailField, Inline, Notice, Page, SecretField, Words } from '../../components';
import { CityBanner } from '../../features/account/CityBanner';
import { useSignInForm } from '../../features/account/entry-forms';
import { useSignUpOpen } from '../../features/account/server-choice';
import { ServerField } from '../../features/account/ServerField';
import { useWaitingCount } from '../../features/account/use-waiting-count';
import { VanMark } from '../../features/account/VanMark';
import { useStack, type SignedOutRoutes } from '../../features/routes';
import { useSay } from '../../locales';
import { useSession } from '../../store/session';
import { gaps } from '../../theme';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const { navigate } = useStack<SignedOutRoutes>();
  const form = useSignInForm();
  const signUpOpen = useSignUpOpen(useWatch({ control: form.control, name: 'server' }));
  const expired = useSession((session) => session.expired);
  const waiting = useWaitingCount();
  return (
    <Page bare width="narrow" title={t('account.signIn.title')}>
      <CityBanner />
      <Inline gap="snug" style={{ marginVertical: gaps.tight }}>
        <VanMark size={52} />
        <Column grow gap="hair">
          <Words kind="figure" role="heading" aria-level={1}>
            {t('common.appName')}
          </Words>
          <Words kind="note" tone="soft">
            {t('account.tagline')}
          </Words>
        </Column>
      </Inline>
      {expired && !form.problem && <Notice tone="amber" message={say({ key: 'refusal.no_session' })} />}
      {waiting > 0 && <Notice icon="cloud-upload-outline" message={t('account.signIn.waiting', { count: waiting })} />}
      <ServerField form={form} />
      <EmailField form={form} name="email" label={t('account.email')} autoComplete="username" />
      <SecretField
        form={form}
        name="password"
        label={t('account.password')}
        autoComplete="current-password"
        returnKeyType="go"
      />
      <Notice tone="red" message={form.problem} />
      <Column style={{ marginTop: gaps.tight }}>
        <Button label={t('account.signIn.title')} busy={form.busy} onPress={form.submit} />
        {signUpOpen && (
          <Button
            kind="tinted"
            icon="business-outline"
            label={t('account.signIn.createCompany')}
            onPress={() => navigate('SignUp')}
          />
        )}
        <Button kind="link" label={t('account.signIn.haveCode')} onPress={() => navigate('Invitation')} />
      </Column>
      <Words kind="note" tone="soft" centred>
        {t('account.signIn.forgot')}
      </Words>
    </Page>
  );
}
