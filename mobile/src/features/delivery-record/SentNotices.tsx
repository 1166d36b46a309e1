import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Paged } from '@fleet/domain/wire/fields';
import type { Notice } from '@fleet/domain/wire/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, History, Section, type HistoryEntry } from '../../components';
import { Loaded, POLL_MS, useServerQuery } from '../data';
import { useFormats } from '../format';
import { CustomerAccess } from './CustomerAccess';

const RESULT_TONES = { sent: 'green', recorded: 'grey', failed: 'red' } as const;

export function SentNotices({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { stamp } = useFormats();
  const notices = useServerQuery<Paged<Notice>>('/notifications', {
    query: { deliveryId: delivery.id },
    pollMs: POLL_MS,
  });
  const entryOf = ({ description, sentAt, result }: Notice): HistoryEntry => {
    // Without an account, the customer has nowhere to read it.
    const shown = result === 'sent' && delivery.customerUserId === null ? 'recorded' : result;
    return {
      title: description,
      detail: `${stamp(sentAt)} · ${t(`deliveryRecord.notices.${shown}`)}`,
      tone: RESULT_TONES[shown],
    };
  };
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
