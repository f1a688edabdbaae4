import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n, resolveLanguage } from '../i18n';

/** Keeps the app's language equal to the device's. */
export function useDeviceLanguage(): void {
  const language = resolveLanguage(useLocales().map((locale) => locale.languageCode));
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
