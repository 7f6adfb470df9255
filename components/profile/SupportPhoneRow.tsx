import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/core/ListRow';
import { useCallPhone } from '@/hooks/use-call-phone';
import { formatPhone } from '@/lib/phone-text';

export function SupportPhoneRow({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <ListRow
      icon="headset"
      tone="success"
      title={t('common.callDispatcher')}
      subtitle={t('profile.supportHint', { phone: formatPhone(phone) })}
      onPress={() => callPhone(phone)}
    />
  );
}
