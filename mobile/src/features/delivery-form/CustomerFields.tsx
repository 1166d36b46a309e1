import type { Paged } from '@fleet/domain/wire/fields';
import type { Customer } from '@fleet/domain/wire/fleet';
import { Fragment, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, EmailField, Hairline, Row, Section, TextField } from '../../components';
import { useServerQuery, useSettled } from '../data';
import type { DeliveryFormState } from './use-delivery-form';

const MOST_SUGGESTIONS = 4;

/** Known customers who match the name being typed. Choosing one fills in what was last used for them. */
function KnownCustomers({ form }: { form: DeliveryFormState }): ReactElement | null {
  const typed = useWatch({ control: form.control, name: 'customerName' });
  const [taken, setTaken] = useState(typed);
  const q = useSettled(typed).slice(0, 100);
  const searching = typed !== taken && q !== '';
  const query = { q, limit: MOST_SUGGESTIONS };
  const matches = useServerQuery<Paged<Customer>>('/customers', { query, enabled: searching }).data?.items ?? [];

  function take({ name, email, address, lat, lon }: Customer): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setTaken(name);
    form.setValue('customerName', name, options);
    form.setValue('customerEmail', email, options);
    form.setValue('address', address, options);
    form.setValue('pin', { lat, lon }, options);
  }

  if (!searching || matches.length === 0) return null;
  return (
    <Card kind="rows">
      {matches.map((customer, index) => (
        <Fragment key={customer.id}>
          {index > 0 && <Hairline />}
          <Row label={customer.name} hint={`${customer.address}\n${customer.email}`} onPress={() => take(customer)} />
        </Fragment>
      ))}
    </Card>
  );
}

export function CustomerFields({ form }: { form: DeliveryFormState }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('deliveryForm.customer')}>
      <TextField
        form={form}
        name="customerName"
        label={t('deliveryForm.customerName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <KnownCustomers form={form} />
      <EmailField form={form} name="customerEmail" label={t('deliveryForm.customerEmail')} autoComplete="off" />
    </Section>
  );
}
