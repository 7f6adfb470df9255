import './polyfills';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '@/domain/enums';
import type { ru } from '@/locales/ru';
import type { ruConsole } from '@/locales/ru/console';
import { loadTranslations } from './load-translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ru & typeof ruConsole };
  }
}

/** The first of the device's languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().flatMap((locale) =>
    LANGUAGES.filter((code) => code === locale.languageCode),
  );
  return languages[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  // React escapes rendered text.
  interpolation: { escapeValue: false },
});

export async function applyLanguage(language: Language): Promise<void> {
  i18n.addResourceBundle(language, 'translation', await loadTranslations(language));
  await i18n.changeLanguage(language);
}
