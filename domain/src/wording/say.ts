import type { Language } from '../statuses.ts';
import { formatCalendarDate } from './calendar.ts';
import { formatDistance } from './distance.ts';
import { english } from './english.ts';
import { spanish } from './spanish.ts';

export type PhraseKey = keyof typeof english;

/** What a rule answers with. A value may be another phrase, or a list of them. */
export interface Phrase {
  key: PhraseKey;
  values?: Record<string, string | number | Phrase | Phrase[]>;
}

const SENTENCES: Record<Language, Record<PhraseKey, string>> = { en: english, es: spanish };

/** A value named `date` is a `YYYY-MM-DD`, and is written out. One named `distanceM` gets its unit. */
export function say(language: Language, { key, values }: Phrase): string {
  return SENTENCES[language][key].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = values?.[name] ?? '';
    if (name === 'distanceM') return formatDistance(Number(value), language);
    if (typeof value !== 'object')
      return name === 'date' ? formatCalendarDate(String(value), 'PP', language) : String(value);
    return [value]
      .flat()
      .map((phrase) => say(language, phrase))
      .join(', ');
  });
}
