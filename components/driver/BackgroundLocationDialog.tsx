import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/core/Dialog';
import { requestBackgroundPermission } from '@/lib/location-tracker';
import { useLocationSharing } from '@/store/location-sharing';

function closeDialog() {
  useLocationSharing.setState({ isBackgroundOffered: false });
}

/** Google Play requires this disclosure before the system asks for background location. */
export function BackgroundLocationDialog() {
  const { t } = useTranslation();
  const isOffered = useLocationSharing((sharing) => sharing.isBackgroundOffered);

  function handleConfirm() {
    closeDialog();
    void requestBackgroundPermission();
  }

  return (
    <Dialog
      visible={isOffered}
      title={t('driver.location.background.title')}
      message={t('driver.location.background.message')}
      confirmLabel={t('driver.location.background.confirm')}
      onConfirm={handleConfirm}
      onClose={closeDialog}
    />
  );
}
