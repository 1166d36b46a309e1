import type { PlanPreview, Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Inline, Notice, WhenField } from '../../components';
import { useIsLaptop } from '../../theme';
import { useFormats } from '../format';
import { PersonPicker, VehiclePicker } from './CrewPickers';
import type { TripForm } from './use-trip-form';

interface AssignmentFieldsProps {
  form: TripForm;
  edited: Trip | undefined;
  clashes: PlanPreview['clashes'];
}

export function AssignmentFields({ form, edited, clashes }: AssignmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const laptop = useIsLaptop();
  const date = useWatch({ control: form.control, name: 'date' });
  const passed = date < useFormats().today() && date !== '' && edited?.status !== 'active';
  const warnings = [
    ...new Set(clashes.map(({ field }) => t(`planning.planner.clash.${field}`))),
    ...(passed ? [t('planning.planner.pastDate')] : []),
  ];
  const pair = { gap: 'snug', align: 'stretch', style: !laptop && { flexDirection: 'column' } } as const;
  const picker = { form, edited, grow: laptop };
  return (
    <Column>
      <Inline {...pair}>
        <VehiclePicker {...picker} />
        <WhenField form={form} grow={laptop} name="date" mode="date" label={t('planning.dates.label')} />
      </Inline>
      <Inline {...pair}>
        <PersonPicker {...picker} role="driver" />
        <PersonPicker {...picker} role="helper" />
      </Inline>
      <Notice tone="amber" message={warnings.join(' ')} />
    </Column>
  );
}
