import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/core/Banner';
import { useLocationProblem } from '@/hooks/use-location-tracking';

export function LocationWarning() {
  const { t } = useTranslation();
  const problem = useLocationProblem();
  if (!problem) return null;

  const canOpenSettings = problem === 'denied' && Platform.OS !== 'web';
  return (
    <Banner
      tone="warning"
      icon="locate"
      title={t(`driver.location.${problem}.title`)}
      message={t(`driver.location.${problem}.message`)}
      action={
        canOpenSettings
          ? { label: t('driver.location.openSettings'), onPress: () => void Linking.openSettings() }
          : undefined
      }
    />
  );
}
