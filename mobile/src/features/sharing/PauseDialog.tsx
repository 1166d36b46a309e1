import { pauseDescription } from '@fleet/domain/wire/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Dialog, Notice, TextField, Words } from '../../components';
import { useCrewWork } from '../crew-trips/use-crew-work';
import { useCheckedForm } from '../forms';

const pauseFields = z.object({ description: pauseDescription });
const NOTHING_TYPED = { description: '' };

/** Stays mounted while closed, so that Escape or Android's Back loses no text. */
export function PauseDialog({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const work = useCrewWork();
  const form = useCheckedForm({
    schema: pauseFields,
    defaults: NOTHING_TYPED,
    send: ({ description }) => work.send((engine) => engine.pauseSharing(description)),
    onSaved: () => {
      form.reset(NOTHING_TYPED);
      onClose();
    },
    askBeforeLeaving: open,
  });
  const footer = (
    <>
      <Button grow kind="outline" label={t('common.cancel')} onPress={onClose} />
      <Button grow label={t('tracking.pause.confirm')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog open={open} title={t('tracking.pause.title')} onClose={onClose} footer={footer}>
      <Words tone="soft">{t('tracking.pause.body')}</Words>
      <Notice tone="red" message={work.problem} />
      <TextField form={form} name="description" label={t('tracking.pause.field')} autoFocus />
    </Dialog>
  );
}
