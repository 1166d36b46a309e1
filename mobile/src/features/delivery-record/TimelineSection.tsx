import type { EventKind, HistoryEvent } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, History, Section } from '../../components';
import type { Tone } from '../../theme';
import { useFormats } from '../format';

const EVENT_TONES: Partial<Record<EventKind, Tone>> = {
  delivered: 'green',
  proof_accepted: 'green',
  check_in_refused: 'red',
  cancelled: 'red',
  proof_held: 'amber',
  returned: 'amber',
};

export function TimelineSection({ events }: { events: readonly HistoryEvent[] }): ReactElement {
  const { stamp } = useFormats();
  const entries = events.map(({ kind, description, at, userName }) => ({
    title: description,
    detail: [stamp(at), userName].filter(Boolean).join(' · '),
    tone: EVENT_TONES[kind],
  }));
  return (
    <Section title={useTranslation().t('deliveryRecord.history.heading')}>
      <Card>
        <History entries={entries} />
      </Card>
    </Section>
  );
}
