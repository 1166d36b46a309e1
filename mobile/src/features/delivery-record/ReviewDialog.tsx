import { reviewBody } from '@fleet/domain/wire/crew-actions';
import type { Proof } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/http';
import { Button, Dialog, Notice, TextField, Words } from '../../components';
import { useFormats } from '../format';
import { useCheckedForm } from '../forms';

export type ReviewVerdict = 'accept' | 'dismiss';

interface ReviewDialogProps {
  proof: Proof;
  /** Null while closed. The note is kept meanwhile. */
  verdict: ReviewVerdict | null;
  onClose: () => void;
}

export function ReviewDialog({ proof, verdict, onClose }: ReviewDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const time = useFormats().stamp(proof.signedAt);
  const form = useCheckedForm({
    schema: reviewBody,
    defaults: { note: '' },
    send: (body) => callServer('POST', `/deliveries/${proof.deliveryId}/held-proofs/${proof.id}/${verdict}`, { body }),
    onSaved: onClose,
    askBeforeLeaving: verdict !== null,
  });
  if (verdict === null) return null;
  const buttons = (
    <>
      <Button grow kind="outline" label={t('common.back')} onPress={onClose} />
      <Button grow label={t(`proof.held.${verdict}`)} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog open title={t(`proof.held.${verdict}Title`)} onClose={onClose} footer={buttons}>
      <Words tone="soft">{t(`proof.held.${verdict}Body`, { time })}</Words>
      <Notice tone="red" message={form.problem} />
      <TextField form={form} name="note" label={t('proof.held.note')} hint={t('proof.held.noteHint')} multiline />
    </Dialog>
  );
}
