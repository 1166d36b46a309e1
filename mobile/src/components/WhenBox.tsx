import { formatCalendarDate } from '@fleet/domain/wording/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSpokenLanguage } from '../locales';
import { Button } from './Button';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';
import type { WhenBoxProps } from './when-box-props';

/** No zone changes its clocks then, so every time exists. It is this year's, since a zone's offset may once have differed. */
const onSteadyDay = (time: string): string => `${new Date().getFullYear()}-01-15T${time}`;

const WHEN_MODES = {
  date: { pattern: 'yyyy-MM-dd', icon: 'calendar-outline', display: 'inline', read: (date: string) => `${date}T12:00` },
  time: { pattern: 'HH:mm', icon: 'time-outline', display: 'spinner', read: onSteadyDay },
} as const;

/** The system's own picker: a dialog on Android, a calendar or wheel in a sheet on iOS. */
export function WhenBox({ mode, value, onChange, ...box }: WhenBoxProps): ReactElement {
  const { t } = useTranslation();
  const language = useSpokenLanguage();
  const [draft, setDraft] = useState<Date | null>(null);
  const { pattern, icon, display, read } = WHEN_MODES[mode];
  const close = (): void => setDraft(null);
  const choose = (chosen: Date): void => {
    close();
    onChange(format(chosen, pattern));
  };
  const open = (): void => {
    const first = value ? new Date(read(value)) : new Date();
    if (Platform.OS === 'ios') return setDraft(first);
    // As a component, Android's dialog starts over whenever a poll renders the screen again.
    DateTimePickerAndroid.open({ mode, value: first, is24Hour: true, onValueChange: (_, chosen) => choose(chosen) });
  };
  const shown = mode === 'date' && value ? formatCalendarDate(value, 'PP', language) : value;
  return (
    <>
      <PickerBox {...box} icon={icon} shown={shown} onPress={open} />
      {draft && (
        <Sheet
          open
          title={box.label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            value={draft}
            display={display}
            locale={language}
            onValueChange={(_, turned) => setDraft(turned)}
          />
        </Sheet>
      )}
    </>
  );
}
