import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components';

export function NoMatch({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Blank
      icon="search-outline"
      title={t('planning.noMatch.title')}
      message={t('planning.noMatch.body')}
      action={{ label: t('planning.showAll'), onPress: onShowAll }}
    />
  );
}
