import { presetRange, RANGE_PRESETS } from '@fleet/domain/report-periods';
import type { ReportQuery } from '@fleet/domain/wire/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Column, FieldFrame, Inline, Notice, WhenBox } from '../../components';
import { extents } from '../../theme';
import { useFormats } from '../format';

interface RangePickerProps {
  range: ReportQuery;
  problem: string | null;
  onChange: (range: ReportQuery) => void;
}

export function RangePicker({ range, problem, onChange }: RangePickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormats().today();
  const current = RANGE_PRESETS.find((preset) => {
    const { from, to } = presetRange(preset, today);
    return from === range.from && to === range.to;
  });
  return (
    <Column>
      <Inline wrap spread gap="snug" style={{ alignItems: 'flex-end' }}>
        <Column style={{ flexShrink: 1 }}>
          <Chips
            wrap
            label={t('reports.range')}
            choices={RANGE_PRESETS.map((value) => ({ value, label: t(`reports.preset.${value}`) }))}
            value={current}
            onChange={(preset) => preset && onChange(presetRange(preset, today))}
          />
        </Column>
        <Inline gap="snug" style={{ width: '100%', maxWidth: extents.dialog }}>
          {(['from', 'to'] as const).map((end) => (
            <FieldFrame key={end} grow label={t(`reports.${end}`)}>
              <WhenBox
                mode="date"
                label={t(`reports.${end}`)}
                value={range[end]}
                invalid={problem !== null}
                onChange={(date) => onChange({ ...range, [end]: date })}
              />
            </FieldFrame>
          ))}
        </Inline>
      </Inline>
      <Notice tone="red" message={problem} />
    </Column>
  );
}
