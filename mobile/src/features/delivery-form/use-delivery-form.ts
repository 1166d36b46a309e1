import type { Delivery, DeliveryBody } from '@fleet/domain/wire/deliveries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/http';
import { deliveryPath } from '../data/record-paths';
import { useFormats } from '../format';
import { useCheckedForm, type CheckedForm } from '../forms';
import { changesFrom } from '../forms/changes-from';
import { useCreateOnce } from '../forms/use-create-once';
import { blankDraft, copiedDraft, draftOf, draftRules, type DeliveryDraft } from './delivery-draft';

export type DeliveryFormState = CheckedForm<DeliveryDraft, DeliveryBody>;

export interface DeliverySource {
  edited?: Delivery;
  copied?: Delivery;
}

export function useDeliveryForm(
  { edited, copied }: DeliverySource,
  onSaved: (saved: Delivery) => void,
): DeliveryFormState {
  const clock = useFormats();
  const schema = draftRules(clock, useTranslation().t);
  const create = useCreateOnce<Delivery>('/deliveries');
  const [defaults] = useState(() => {
    if (edited) return draftOf(edited, clock);
    return copied ? copiedDraft(copied, clock, clock.now()) : blankDraft(clock, clock.now());
  });

  function send(fields: DeliveryBody): Promise<Delivery> {
    if (!edited) return create(fields);
    return callServer('PATCH', deliveryPath(edited.id), { body: changesFrom(schema, defaults, fields) });
  }

  return useCheckedForm({ schema, defaults, send, onSaved, fieldFor: { lat: 'pin', lon: 'pin' } });
}
