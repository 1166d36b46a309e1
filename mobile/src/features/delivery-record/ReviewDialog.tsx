import type { Proof } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/http';
import { Words } from '../../components';
import { deliveryPath } from '../data/record-paths';
import { useFormats } from '../format';
import { NoteDialog } from '../forms/NoteDialog';

export type ReviewVerdict = 'accept' | 'dismiss';

interface ReviewDialogProps {
  proof: Proof;
  /** Null while closed. The note is kept meanwhile. */
  verdict: ReviewVerdict | null;
  onClose: () => void;
}

export function ReviewDialog({ proof, verdict, onClose }: ReviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormats().stamp(proof.signedAt);
  const action = verdict ?? 'accept';
  const path = `${deliveryPath(proof.deliveryId)}/held-proofs/${proof.id}/${action}`;
  return (
    <NoteDialog
      open={verdict !== null}
      title={t(`proof.held.${action}Title`)}
      field={{ label: t('proof.held.note'), hint: t('proof.held.noteHint') }}
      confirm={{ label: t(`proof.held.${action}`) }}
      send={(note) => callServer('POST', path, { body: { note } })}
      onClose={onClose}
    >
      <Words tone="soft">{t(`proof.held.${action}Body`, { time })}</Words>
    </NoteDialog>
  );
}
