import type { HistoryEvent } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, History, Words } from '../../components';
import { eventTones } from '../../theme';
import { useFormats } from '../format';

/** `date` is the trip's, whose events need only their time. */
export function TripEvents({ events, date }: { events: HistoryEvent[]; date: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const entries = events.map(({ kind, at, description, userName, customerName }) => ({
    title: description,
    tone: eventTones[kind],
    detail: [formats.wall(at).date === date ? formats.time(at) : formats.stamp(at), customerName, userName]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <Card>
      {entries.length > 0 ? <History entries={entries} /> : <Words tone="soft">{t('map.history.noEvents')}</Words>}
    </Card>
  );
}
