import type { Language } from '@/domain/enums';

export async function loadTranslations(language: Language) {
  return language === 'ru' ? (await import('@/locales/ru')).ru : (await import('@/locales/en')).en;
}
