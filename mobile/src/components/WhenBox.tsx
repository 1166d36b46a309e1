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

const WHEN_MODES = {
  date: { pattern: 'yyyy-MM-dd', icon: 'calendar-outline', display: 'inline', read: (date: string) => `${date}T12:00` },
  // On a day when no zone changes its clocks, so that every time exists.
  time: { pattern: 'HH:mm', icon: 'time-outline', display: 'spinner', read: (time: string) => `2001-01-15T${time}` },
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
