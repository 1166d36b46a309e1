import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconSquare, Inline, Page, Pill, Row, Section, Words } from '../../components';
import { LanguageSettings } from '../../features/account/LanguageSettings';
import { SignOutButton } from '../../features/account/SignOutButton';
import { useAccount } from '../../features/account/use-account';
import { NotificationSettings } from '../../features/notices';
import { useStack, type SettingsRoutes } from '../../features/routes';
import { useSay } from '../../locales';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const { navigate } = useStack<SettingsRoutes>();
  const { user, company } = useAccount();
  return (
    <Page title={t('common.places.Settings')}>
      <Card>
        <Inline gap="snug">
          <IconSquare name="person-outline" size={56} />
          <Column grow gap="hair">
            <Words kind="headline">{user.name}</Words>
            <Words kind="note" tone="soft">
              {user.email}
            </Words>
            <Pill tone="violet" label={say({ key: `role.${user.role}` })} />
          </Column>
        </Inline>
      </Card>
      <LanguageSettings />
      <NotificationSettings />
      <Section title={t('settings.account')}>
        <Card kind="rows">
          {company && <Row icon="business-outline" tone="cyan" label={company.name} hint={company.timeZone} />}
          <Row icon="key-outline" label={t('settings.password.title')} onPress={() => navigate('Password')} />
        </Card>
        <SignOutButton />
      </Section>
    </Page>
  );
}
