import { CANCEL_REASONS, MAX_NOTE_LENGTH, shortestNote } from '@fleet/domain/cancellation';
import type { CancelFields } from '@fleet/domain/wire/crew-actions';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../../components';
import { useSay } from '../../locales';
import type { CheckedForm } from '../forms';

/** The reason and the note, for a form whose schema is `cancelFields`. */
export function CancelReasonFields({ form }: { form: CheckedForm<CancelFields> }): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const chosen = useWatch({ control: form.control, name: 'reasonCode' });
  const { trigger, getFieldState } = form;
  // How long the note must be depends on the reason, so an error on show must follow it.
  useEffect(() => {
    if (getFieldState('note').invalid) void trigger('note');
  }, [chosen, getFieldState, trigger]);
  const reasons = CANCEL_REASONS.map((value) => ({ value, label: say({ key: `reason.${value}` }) }));
  const hint = t('deliveryRecord.cancellation.noteHint', { min: shortestNote(chosen), max: MAX_NOTE_LENGTH });
  return (
    <>
      <ChoiceField form={form} name="reasonCode" label={t('deliveryRecord.cancellation.reason')} choices={reasons} />
      <TextField form={form} name="note" label={t('deliveryRecord.cancellation.note')} hint={hint} multiline />
    </>
  );
}
