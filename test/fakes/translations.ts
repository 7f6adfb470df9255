import { createInstance } from 'i18next';
import type { Language } from '@/domain/enums';
import { en } from '@/locales/en';
import { ru } from '@/locales/ru';

/** The app's `t`, for tests that run outside React Native. */
export function createTranslator(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    resources: { ru: { translation: ru }, en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT(language);
}
