import type { Language } from '@/domain/enums';
import { en } from '@/locales/en';
import { ru } from '@/locales/ru';

export async function loadTranslations(language: Language) {
  return language === 'ru' ? ru : en;
}
