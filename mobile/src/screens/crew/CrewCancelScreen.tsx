import { cancelFields } from '@fleet/domain/wire/crew-actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Page, Words } from '../../components';
import { CancelReasonFields } from '../../features/cancellation/CancelReasonFields';
import { useCrewWork } from '../../features/crew-trips/use-crew-work';
import { useCrewStop } from '../../features/crew-trips/use-schedule';
import { useCheckedForm } from '../../features/forms';
import type { CrewProps } from '../../features/routes';

export function CrewCancelScreen({ route, navigation }: CrewProps<'Cancel'>): ReactElement {
  const { t } = useTranslation();
  const stop = useCrewStop(route.params);
  const work = useCrewWork();
  const form = useCheckedForm({
    schema: cancelFields,
    defaults: { note: '' },
    send: (fields) => work.send((engine) => engine.cancelDelivery(route.params, fields)),
    onSaved: () => navigation.popTo('Stop', route.params),
  });
  return (
    <Page
      title={t('crew.stop.cancel')}
      width="narrow"
      problem={work.problem}
      footer={<Button kind="alarm" label={t('crew.cancel.confirm')} busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="hair">
        <Words kind="headline">{stop?.customerName}</Words>
        <Words tone="soft">{t('crew.cancel.final')}</Words>
      </Column>
      <CancelReasonFields form={form} />
    </Page>
  );
}
