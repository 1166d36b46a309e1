import { shiftDate } from '@fleet/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Column, WhenBox } from '../../components';
import { useIsLaptop } from '../../theme';
import { useFormats } from '../format';

const PICKED = 'picked';

interface DayFilterProps {
  date: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function DayFilter({ date, onChange }: DayFilterProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormats().today();
  const laptop = useIsLaptop();
  const [picking, setPicking] = useState(false);
  const usual = [
    { value: undefined, label: t('filters.dates.any') },
    { value: today, label: t('common.today') },
    { value: shiftDate(today, 1), label: t('common.tomorrow') },
  ];
  const chosen = picking || !usual.some(({ value }) => value === date) ? PICKED : date;
  const choose = (value: string | undefined): void => {
    setPicking(value === PICKED);
    if (value !== PICKED) onChange(value);
  };
  const label = t('filters.dates.label');
  return (
    <Column gap="tight">
      <Chips
        wrap={laptop}
        label={label}
        choices={[...usual, { value: PICKED, label: t('filters.dates.pick') }]}
        value={chosen}
        onChange={choose}
      />
      {chosen === PICKED && (
        <WhenBox
          mode="date"
          label={label}
          value={date ?? ''}
          onChange={(picked) => {
            setPicking(true);
            onChange(picked || undefined);
          }}
        />
      )}
    </Column>
  );
}
