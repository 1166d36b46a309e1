import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components';

export function NoMatch({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Blank
      icon="search-outline"
      title={t('filters.noMatch.title')}
      message={t('filters.noMatch.body')}
      action={{ label: t('filters.showAll'), onPress: onShowAll }}
    />
  );
}
