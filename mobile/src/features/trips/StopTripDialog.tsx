import { dispatcherNote } from '@fleet/domain/wire/crew-actions';
import type { Trip } from '@fleet/domain/wire/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { callServer } from '../../api/http';
import { Button, Dialog, Notice, TextField, Words } from '../../components';
import { newClientId } from '../../services/ids';
import { tripPath } from '../data/record-paths';
import { useCheckedForm } from '../forms';

const schema = z.object({ note: dispatcherNote });

interface StopTripDialogProps {
  trip: Trip;
  open: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a stray tap outside it loses no note. */
export function StopTripDialog({ trip, open, onClose }: StopTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const [clientId] = useState(newClientId);
  const form = useCheckedForm({
    schema,
    defaults: { note: '' },
    askBeforeLeaving: false,
    send: ({ note }) => callServer('POST', `${tripPath(trip.id)}/stop`, { body: { clientId, note } }),
    onSaved: onClose,
  });
  const count = trip.stopCount - trip.closedStopCount;
  const footer = (
    <>
      <Button grow kind="outline" label={t('common.cancel')} onPress={onClose} />
      <Button grow kind="alarm" label={t('trips.record.stop')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog open={open} title={t('trips.record.stopTitle')} onClose={onClose} footer={footer}>
      <Words tone="soft">{t('trips.record.stopBody')}</Words>
      {count > 0 && <Notice tone="amber" message={t('trips.record.stopOpen', { count })} />}
      <TextField form={form} name="note" multiline label={t('trips.record.stopNote')} />
      <Notice tone="red" message={form.problem} />
    </Dialog>
  );
}
