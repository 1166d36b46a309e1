import { dispatcherNote } from '@fleet/domain/wire/crew-actions';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Dialog, Notice, TextField } from '../../components';
import { useCheckedForm } from './use-checked-form';

const noteEntry = z.object({ note: dispatcherNote });

interface NoteDialogProps {
  open: boolean;
  title: string;
  field: { label: string; hint?: string };
  confirm: { label: string; kind?: 'alarm' };
  send: (note: string) => Promise<unknown>;
  onClose: () => void;
  /** What confirming will do. */
  children: ReactNode;
}

/** Asks a dispatcher to say why. It stays mounted while closed, so that closing it by mistake loses no note. */
export function NoteDialog({ field, confirm, send, children, ...dialog }: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: noteEntry,
    defaults: { note: '' },
    send: ({ note }) => send(note),
    onSaved: dialog.onClose,
    askBeforeLeaving: dialog.open,
  });
  const footer = (
    <>
      <Button grow kind="outline" label={t('common.cancel')} onPress={dialog.onClose} />
      <Button grow {...confirm} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog {...dialog} footer={footer}>
      {children}
      <TextField form={form} name="note" multiline {...field} />
      <Notice tone="red" message={form.problem} />
    </Dialog>
  );
}
