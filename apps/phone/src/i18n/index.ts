import { languageOf, type Language } from '@caravan/schema';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
export const deviceLanguage = languageOf(deviceLocale);

/** The locale for numbers and dates: the device's own if it speaks this language. */
export function localeFor(language: Language): string {
  return deviceLocale.startsWith(language) ? deviceLocale : { en: 'en-GB', de: 'de-DE' }[language];
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, de: { translation: { ...de } } },
  lng: deviceLanguage,
  fallbackLng: 'en',
  initAsync: false,
  // React shows strings as text already.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => languageOf(i18n.language);
