import { useTranslation } from 'react-i18next';
import { shareText } from '@/lib/share-text';
import { showToast } from '@/store/toast';

/** `copiedMessage` is shown when the text went to the clipboard instead of a share sheet. */
export function useShareText(): (text: string, copiedMessage: string) => void {
  const { t } = useTranslation();
  return (text, copiedMessage) => {
    shareText(text).then(
      (outcome) => outcome === 'copied' && showToast(copiedMessage),
      () => showToast(t('trips.shareFailed'), 'danger'),
    );
  };
}
