import type { Language } from '@/domain/enums';
import { applyLanguage, getDeviceLanguage } from '@/lib/i18n';
import { createDeviceStore } from './persisted-store';

interface SettingsState {
  language: Language;
  /** Rejects, and keeps the current language, when the texts cannot be downloaded. */
  setLanguage(language: Language): Promise<void>;
}

export const useSettings = createDeviceStore<SettingsState>('settings', (set) => ({
  language: getDeviceLanguage(),
  async setLanguage(language) {
    await applyLanguage(language);
    set({ language });
  },
}));
