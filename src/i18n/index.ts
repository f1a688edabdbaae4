import { createInstance } from 'i18next';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'ko';

/** Returns the first supported entry of the device's `languageCodes`, or English. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'ko') ?? 'en';
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, ko: { translation: ko } },
  initAsync: false,
  // React Native renders text literally, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});
