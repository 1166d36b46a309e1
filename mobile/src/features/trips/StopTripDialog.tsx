import type { Trip } from '@fleet/domain/wire/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/http';
import { Notice, Words } from '../../components';
import { newClientId } from '../../services/ids';
import { tripPath } from '../data/record-paths';
import { NoteDialog } from '../forms/NoteDialog';

interface StopTripDialogProps {
  trip: Trip;
  open: boolean;
  onClose: () => void;
}

export function StopTripDialog({ trip, open, onClose }: StopTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const [clientId] = useState(newClientId);
  const count = trip.stopCount - trip.closedStopCount;
  return (
    <NoteDialog
      open={open}
      title={t('trips.record.stopTitle')}
      field={{ label: t('trips.record.stopNote') }}
      confirm={{ label: t('trips.record.stop'), kind: 'alarm' }}
      send={(note) => callServer('POST', `${tripPath(trip.id)}/stop`, { body: { clientId, note } })}
      onClose={onClose}
    >
      <Words tone="soft">{t('trips.record.stopBody')}</Words>
      {count > 0 && <Notice tone="amber" message={t('trips.record.stopOpen', { count })} />}
    </NoteDialog>
  );
}
