import type { Paged } from '@fleet/domain/wire/fields';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section, TextField } from '../../components';
import { useServerQuery } from '../data';
import { PinField } from '../map/PinField';
import type { DeliveryFormState } from './use-delivery-form';

export function PlaceFields({ form }: { form: DeliveryFormState }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'pin' });
  // The empty map opens where the company last delivered.
  const latest = useServerQuery<Paged<Delivery>>('/deliveries', { query: { limit: 1 } }).data?.items[0];
  return (
    <Section title={t('deliveryForm.place')}>
      <TextField
        form={form}
        name="address"
        label={t('deliveryForm.address')}
        icon="location-outline"
        autoComplete="off"
      />
      <PinField value={field.value} onChange={field.onChange} error={fieldState.error?.message} near={latest} />
    </Section>
  );
}
