import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { PlanPreview, Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Notice, SideBySide, WhenField } from '../../components';
import { useFormats } from '../format';
import { PersonPicker, VehiclePicker } from './CrewPickers';
import type { TripForm } from './use-trip-form';

interface AssignmentFieldsProps {
  form: TripForm;
  edited: Trip | undefined;
  stops: Delivery[];
  clashes: PlanPreview['clashes'];
}

export function AssignmentFields({ form, edited, stops, clashes }: AssignmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const date = useWatch({ control: form.control, name: 'date' });
  const { today, wall } = useFormats();
  const dated = date !== '' && edited?.status !== 'active';
  const otherDays = stops.filter((stop) => date < wall(stop.windowStart).date || date > wall(stop.windowEnd).date);
  const booked = [...new Set(clashes.map(({ field }) => t(`tripPlanner.clash.${field}`)))];
  const warnings = [
    booked.length > 0 && t('tripPlanner.booked', { who: booked.join(', ') }),
    dated && date < today() && t('tripPlanner.pastDate'),
    dated && otherDays.length > 0 && t('tripPlanner.otherDay', { count: otherDays.length }),
  ];
  const picker = { form, edited };
  return (
    <Column>
      <SideBySide gap="snug">
        <VehiclePicker {...picker} />
        <WhenField form={form} name="date" mode="date" label={t('filters.dates.label')} />
      </SideBySide>
      <SideBySide gap="snug">
        <PersonPicker {...picker} role="driver" />
        <PersonPicker {...picker} role="helper" />
      </SideBySide>
      <Notice tone="amber" message={warnings.filter(Boolean).join(' ')} />
    </Column>
  );
}
