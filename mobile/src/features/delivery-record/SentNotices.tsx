import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Paged } from '@fleet/domain/wire/fields';
import type { Notice } from '@fleet/domain/wire/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, History, Section, type HistoryEntry } from '../../components';
import { Loaded, POLL_MS, useServerQuery } from '../data';
import { useFormats } from '../format';
import { CustomerAccess } from './CustomerAccess';

export function SentNotices({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { stamp } = useFormats();
  const notices = useServerQuery<Paged<Notice>>('/notifications', {
    query: { deliveryId: delivery.id },
    pollMs: POLL_MS,
  });
  const entryOf = ({ description, sentAt, result }: Notice): HistoryEntry => ({
    title: description,
    detail: `${stamp(sentAt)} · ${t(`deliveryRecord.notices.${result}`)}`,
    tone: result === 'sent' ? 'green' : 'red',
  });
  return (
    <Section title={t('deliveryRecord.notices.heading')}>
      <CustomerAccess key={delivery.customerId} delivery={delivery} />
      <Loaded query={notices} brief>
        {({ items }) =>
          items.length === 0 ? (
            <Fact value={t('deliveryRecord.notices.none')} />
          ) : (
            <Card>
              <History entries={items.map(entryOf).reverse()} />
            </Card>
          )
        }
      </Loaded>
    </Section>
  );
}
