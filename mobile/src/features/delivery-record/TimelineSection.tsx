import type { HistoryEvent } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, History, Section } from '../../components';
import { eventTones } from '../../theme';
import { useFormats } from '../format';

export function TimelineSection({ events }: { events: readonly HistoryEvent[] }): ReactElement {
  const { stamp } = useFormats();
  const entries = events.map(({ kind, description, at, userName }) => ({
    title: description,
    detail: [stamp(at), userName].filter(Boolean).join(' · '),
    tone: eventTones[kind],
  }));
  return (
    <Section title={useTranslation().t('deliveryRecord.history.heading')}>
      <Card>
        <History entries={entries} />
      </Card>
    </Section>
  );
}
