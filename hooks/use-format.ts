import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '@/lib/format';
import { getServerNow } from '@/store/clock';
import { useSettings } from '@/store/settings';

export function useFormat() {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  return useMemo(() => createFormatters(language, t, getServerNow), [language, t]);
}
