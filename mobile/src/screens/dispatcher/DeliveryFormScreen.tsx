import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Button, Page, Section, SideBySide, TextField, toast } from '../../components';
import { deliveryPath } from '../../features/data/record-paths';
import { CustomerFields } from '../../features/delivery-form/CustomerFields';
import { PlaceFields } from '../../features/delivery-form/PlaceFields';
import { useDeliveryForm, type DeliverySource } from '../../features/delivery-form/use-delivery-form';
import { WindowFields } from '../../features/delivery-form/WindowFields';
import { RecordToEdit } from '../../features/forms/RecordToEdit';
import { useStack, type DispatcherProps, type DispatcherRoutes } from '../../features/routes';
import { useIsLaptop } from '../../theme';

function DeliverySheet(source: DeliverySource): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const laptop = useIsLaptop();
  const form = useDeliveryForm(source, ({ id }) => {
    toast(t('deliveryForm.saved'));
    if (source.edited) stack.popTo('Delivery', { id });
    else if (source.copied) stack.replace('Delivery', { id });
    else stack.goBack();
  });
  const unfinished = Object.keys(form.formState.errors).length > 0 ? t('common.checkFields') : null;
  return (
    <Page
      title={t(source.edited ? 'deliveryForm.editTitle' : 'deliveries.add')}
      width={laptop ? 'wide' : 'usual'}
      problem={form.problem ?? unfinished}
      footer={
        <Button label={t(form.problem ? 'common.retry' : 'deliveryForm.save')} busy={form.busy} onPress={form.submit} />
      }
    >
      <SideBySide gap="vast">
        <>
          <CustomerFields form={form} />
          {!laptop && <PlaceFields form={form} />}
          <WindowFields form={form} />
          <Section title={t('deliveryForm.items')}>
            <TextField
              form={form}
              name="itemsNote"
              multiline
              label={t('common.optional', { label: t('deliveryForm.itemsNote') })}
            />
          </Section>
        </>
        {laptop && <PlaceFields form={form} />}
      </SideBySide>
    </Page>
  );
}

function DeliveryToEdit({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  // One that closes while it is being edited keeps its form, with what was typed.
  const [closed] = useState(isFinal(delivery.status));
  if (!closed) return <DeliverySheet edited={delivery} />;
  const copy = {
    label: t('deliveryForm.copy'),
    onPress: () => stack.replace('DeliveryForm', { copyOf: delivery.id }),
  };
  return (
    <Page title={t('deliveryForm.editTitle')}>
      <Blank
        icon="lock-closed-outline"
        title={t('deliveryForm.closedTitle')}
        message={t('deliveryForm.closedBody')}
        action={copy}
      />
    </Page>
  );
}

export function DeliveryFormScreen({ route }: DispatcherProps<'DeliveryForm'>): ReactElement {
  const { t } = useTranslation();
  const { id, copyOf } = route.params ?? {};
  const sourceId = id ?? copyOf;
  if (!sourceId) return <DeliverySheet />;
  const title = t(id ? 'deliveryForm.editTitle' : 'deliveries.add');
  return (
    <RecordToEdit<Delivery> key={sourceId} title={title} path={deliveryPath(sourceId)}>
      {(delivery) => (id ? <DeliveryToEdit delivery={delivery} /> : <DeliverySheet copied={delivery} />)}
    </RecordToEdit>
  );
}
