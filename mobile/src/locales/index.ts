import './plural-rules';
import { LANGUAGES, type Language } from '@fleet/domain/statuses';
import { say, type Phrase } from '@fleet/domain/wording/say';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useCallback } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import { englishAreas } from './en';
import { spanishAreas } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishAreas };
  }
}

const isSpoken = (code: string | null): code is Language => LANGUAGES.some((language) => language === code);

const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isSpoken) ?? 'en';

/** For code outside React. Components call `useTranslation()`, so that they follow a change of language. */
export const translator = createInstance();

void translator.use(initReactI18next).init({
  resources: { en: { translation: englishAreas }, es: { translation: spanishAreas } },
  lng: deviceLanguage(),
  initAsync: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

export const spokenLanguage = (): Language => translator.language as Language;

/** Null follows the device. */
export function speak(language: Language | null): void {
  const wanted = language ?? deviceLanguage();
  if (wanted !== spokenLanguage()) void translator.changeLanguage(wanted);
}

export const useSpokenLanguage = (): Language => useTranslation().i18n.language as Language;

/** Words a phrase of the shared rules in the current language. */
export function useSay(): (phrase: Phrase) => string {
  const language = useSpokenLanguage();
  // A number stays on one line with its unit.
  return useCallback((phrase) => say(language, phrase).replace(/(\d) (k?m)\b/g, '$1\u00a0$2'), [language]);
}
