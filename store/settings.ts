import type { Language } from '@/domain/enums';
import { getDeviceLanguage, i18n } from '@/lib/i18n';
import { createDeviceStore } from './persisted-store';

interface SettingsState {
  language: Language;
  setLanguage(language: Language): void;
}

export const useSettings = createDeviceStore<SettingsState>('settings', (set) => ({
  language: getDeviceLanguage(),
  setLanguage: (language) => set({ language }),
}));

useSettings.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
