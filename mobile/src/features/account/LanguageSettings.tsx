import { LANGUAGES, type Language } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { explainFailure } from '../../api/failure';
import { Card, OptionRow, Section, toast } from '../../components';
import { keepLanguage } from '../../store/session';
import { refreshProfile } from './refresh-profile';
import { useAccount } from './use-account';

const chooseLanguage = (language: Language | null): Promise<void> =>
  keepLanguage(language)
    .then(refreshProfile)
    .catch((failure: unknown) => toast(explainFailure(failure), 'red'));

export function LanguageSettings(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Section title={t('settings.language.title')}>
      <Card kind="rows">
        <View role="radiogroup" aria-label={t('settings.language.title')}>
          {[null, ...LANGUAGES].map((language) => (
            <OptionRow
              key={language ?? 'device'}
              label={t(`settings.language.${language ?? 'device'}`)}
              chosen={language === user.language}
              onPress={() => void chooseLanguage(language)}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
