import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { LANGUAGES, type Language } from '@/domain/enums';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';

/** Each language is named in itself, so that a person who cannot read the current one finds theirs. */
const LANGUAGE_NAMES = { ru: 'Русский', en: 'English' };
const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** `compact` is a single button that names the other language. */
export function LanguageSwitch({ compact = false }: { compact?: boolean }) {
  const { t } = useTranslation();
  const { language, setLanguage } = useSettings();

  function chooseLanguage(newLanguage: Language) {
    setLanguage(newLanguage).catch(() => showToast(t('errors.codes.network'), 'danger'));
  }

  if (!compact)
    return (
      <SegmentedControl
        label={t('common.language')}
        value={language}
        options={OPTIONS}
        onChange={chooseLanguage}
      />
    );

  const otherLanguage = language === 'ru' ? 'en' : 'ru';
  return (
    <Button
      label={LANGUAGE_NAMES[otherLanguage]}
      icon="globe"
      variant="secondary"
      size="small"
      onPress={() => chooseLanguage(otherLanguage)}
    />
  );
}
