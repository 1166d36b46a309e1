import type { FleetException } from '@fleet/domain/wire/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Card, Page } from '../../components';
import { PagedList, usePagedQuery } from '../../features/data';
import { exceptionKey, ExceptionRow } from '../../features/home/ExceptionRow';
import { KEPT_FRESH } from '../../features/home/freshness';

export function ExceptionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page fill title={t('common.places.Exceptions')}>
      <PagedList
        query={usePagedQuery<FleetException>('/exceptions', KEPT_FRESH)}
        keyOf={exceptionKey}
        empty={
          <Blank
            icon="checkmark-done-outline"
            tone="green"
            title={t('home.allClear')}
            message={t('home.allClearHint')}
          />
        }
        row={(exception) => (
          <Card kind="rows">
            <ExceptionRow exception={exception} />
          </Card>
        )}
      />
    </Page>
  );
}
