import { createInstance } from 'i18next';
import type { Language } from '@/domain/enums';
import { en } from '@/locales/en';
import { enConsole } from '@/locales/en/console';
import { ru } from '@/locales/ru';
import { ruConsole } from '@/locales/ru/console';

export const TRANSLATIONS = { ru: { ...ru, ...ruConsole }, en: { ...en, ...enConsole } };

/** The app's `t`, for tests that run outside React Native. */
export function createTranslator(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    resources: { ru: { translation: TRANSLATIONS.ru }, en: { translation: TRANSLATIONS.en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT(language);
}
