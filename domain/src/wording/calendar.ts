import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Language } from '../statuses.ts';

const CALENDARS = { en: enUS, es };

/** Words a `YYYY-MM-DD` date by a date-fns pattern. Noon exists on every day in every zone. */
export const formatCalendarDate = (date: string, pattern: string, language: Language): string =>
  format(new Date(`${date}T12:00`), pattern, { locale: CALENDARS[language] });
