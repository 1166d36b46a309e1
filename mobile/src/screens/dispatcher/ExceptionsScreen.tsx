import type { FleetException } from '@fleet/domain/wire/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Card, Page } from '../../components';
import { PagedList, POLL_MS, usePagedQuery } from '../../features/data';
import { exceptionKey, ExceptionRow } from '../../features/exceptions/ExceptionRow';

export function ExceptionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page fill title={t('common.places.Exceptions')}>
      <PagedList
        width="wide"
        query={usePagedQuery<FleetException>('/exceptions', { pollMs: POLL_MS })}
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
