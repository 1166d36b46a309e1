import { LANGUAGES, type Language } from '@fleet/domain/statuses';
import type { Profile } from '@fleet/domain/wire/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { explainFailure } from '../../api/failure';
import { callServer } from '../../api/http';
import { Card, Notice, OptionRow, Section } from '../../components';
import { keepProfile } from '../../store/session';
import { useAccount } from './use-account';

export function LanguageSettings(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const change = useMutation({
    scope: { id: 'profile' },
    mutationFn: async (language: Language | null) =>
      keepProfile(await callServer<Profile>('PATCH', '/me', { body: { language } })),
  });
  const chosen = change.isPending ? change.variables : user.language;
  return (
    <Section title={t('settings.language.title')}>
      <Notice tone="red" message={change.error && explainFailure(change.error)} />
      <Card kind="rows">
        <View role="radiogroup" aria-label={t('settings.language.title')}>
          {[null, ...LANGUAGES].map((language) => (
            <OptionRow
              key={language ?? 'device'}
              label={t(`settings.language.${language ?? 'device'}`)}
              chosen={language === chosen}
              onPress={() => change.mutate(language)}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
