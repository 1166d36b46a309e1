import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, Column, Page, Section } from '../../components';
import { useStack, type DispatcherRoutes } from '../routes';
import { AssignmentFields } from './AssignmentFields';
import { DeliveryChooser } from './DeliveryChooser';
import { LateStops } from './LateStops';
import { MissingFleet } from './MissingFleet';
import { PlannedStop } from './PlannedStop';
import { PlanSummary } from './PlanSummary';
import { PositionSheet } from './PositionSheet';
import { usePlanPreview } from './use-plan-preview';
import { usePlannedStops } from './use-planned-stops';
import { useTripForm, type PlanSource } from './use-trip-form';

export function PlanEditor(source: PlanSource): ReactElement {
  const { edited } = source;
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const form = useTripForm(source, ({ id }) => (edited ? stack.popTo('Trip', { id }) : stack.replace('Trip', { id })));
  const plan = usePlannedStops(form, source);
  const preview = usePlanPreview(form, edited?.id);
  const [choosing, setChoosing] = useState(false);
  const [moving, setMoving] = useState<Delivery>();
  const legs = new Map(preview.data?.legs.map((leg) => [leg.deliveryId, leg]));
  const { deliveryIds: stopsError, ...fieldErrors } = form.formState.errors;
  const unfinished = Object.keys(fieldErrors).length > 0 ? t('common.checkFields') : stopsError?.message;

  const add = (
    <Button small kind="tinted" icon="add" label={t('tripPlanner.addDeliveries')} onPress={() => setChoosing(true)} />
  );
  const head = (
    <Column>
      {!edited && <MissingFleet />}
      <AssignmentFields form={form} edited={edited} stops={plan.stops} clashes={preview.data?.clashes ?? []} />
      <Section title={t('trips.record.stops')} trailing={add}>
        <PlanSummary plan={plan} preview={preview} />
      </Section>
    </Column>
  );
  return (
    <Page
      fill
      width="wide"
      title={t(edited ? 'trips.record.edit' : 'trips.add')}
      problem={form.problem ?? unfinished}
      footer={
        <>
          <LateStops stops={plan.stops} legs={preview.data?.legs} />
          <Button
            label={t(form.problem ? 'common.retry' : 'tripPlanner.save')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <CardList
        width="wide"
        data={plan.stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PlannedStop
            stop={item}
            index={index}
            order={plan.orders[index] ?? null}
            last={index === plan.stops.length - 1}
            etaAt={legs.get(item.id)?.etaAt}
            legSec={legs.get(item.id)?.legSec}
            moves={plan.moves}
            onAskPosition={setMoving}
          />
        )}
        ListHeaderComponent={head}
      />
      {choosing && <DeliveryChooser plan={plan} onClose={() => setChoosing(false)} />}
      {moving && <PositionSheet stop={moving} plan={plan} onClose={() => setMoving(undefined)} />}
    </Page>
  );
}
