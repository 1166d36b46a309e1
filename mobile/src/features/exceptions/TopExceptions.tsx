import type { Paged } from '@fleet/domain/wire/fields';
import type { FleetException } from '@fleet/domain/wire/overview';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Hairline, Row, Section } from '../../components';
import { useIsLaptop } from '../../theme';
import { Loaded, POLL_MS, useServerQuery } from '../data';
import { useStack, type DispatcherRoutes } from '../routes';
import { exceptionKey, ExceptionRow } from './ExceptionRow';

export function TopExceptions(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const query = { limit: useIsLaptop() ? 7 : 5 };
  const exceptions = useServerQuery<Paged<FleetException>>('/exceptions', { pollMs: POLL_MS, query });
  return (
    <Section title={t('home.needsAttention')}>
      <Loaded query={exceptions} brief>
        {({ items, nextCursor }) => (
          <>
            <Card kind="rows">
              {items.length === 0 && (
                <Row
                  icon="checkmark-done-outline"
                  tone="green"
                  label={t('home.allClear')}
                  hint={t('home.allClearHint')}
                />
              )}
              {items.map((exception, index) => (
                <Fragment key={exceptionKey(exception)}>
                  {index > 0 && <Hairline />}
                  <ExceptionRow exception={exception} />
                </Fragment>
              ))}
            </Card>
            {nextCursor !== null && (
              <Button kind="link" label={t('home.seeAll')} onPress={() => stack.navigate('Exceptions')} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
