import { DAY, shiftDate } from '@fleet/domain/time';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Section, WhenField, Words } from '../../components';
import { useAccount } from '../account/use-account';
import type { DeliveryFormState } from './use-delivery-form';

/** The end date follows the start date, at the distance that it was last given. */
function useEndFollowsStart({ subscribe, getValues, setValue, trigger, getFieldState }: DeliveryFormState): void {
  useEffect(() => {
    const daysApart = (): number =>
      Math.max(0, (Date.parse(getValues('window.endDate')) - Date.parse(getValues('window.startDate'))) / DAY) || 0;
    let [days, lastStart] = [daysApart(), getValues('window.startDate')];
    return subscribe({
      name: 'window',
      formState: { values: true },
      callback: ({ values: { window } }) => {
        const startMoved = window.startDate !== lastStart;
        lastStart = window.startDate;
        if (window.startDate === '') return;
        if (startMoved) setValue('window.endDate', shiftDate(window.startDate, days), { shouldDirty: true });
        else days = daysApart();
        // The order's error stands under the end time, but any of the four fields can mend it.
        if (getFieldState('window').invalid) void trigger('window');
      },
    });
  }, [subscribe, getValues, setValue, trigger, getFieldState]);
}

export function WindowFields({ form }: { form: DeliveryFormState }): ReactElement {
  const { t } = useTranslation();
  const zone = useAccount().company?.timeZone.replaceAll('_', ' ');
  useEndFollowsStart(form);
  return (
    <Section title={t('deliveryForm.window')}>
      {(['start', 'end'] as const).map((edge) => (
        <Inline key={edge} gap="snug" align="flex-start">
          <WhenField grow form={form} mode="date" name={`window.${edge}Date`} label={t(`deliveryForm.${edge}Date`)} />
          <WhenField grow form={form} mode="time" name={`window.${edge}Time`} label={t(`deliveryForm.${edge}Time`)} />
        </Inline>
      ))}
      <Words kind="note" tone="soft">
        {t('deliveryForm.zone', { zone })}
      </Words>
    </Section>
  );
}
