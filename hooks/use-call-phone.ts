import { useTranslation } from 'react-i18next';
import { callPhone } from '@/lib/call-phone';
import { formatPhone } from '@/lib/phone-text';
import { showToast } from '@/store/toast';
import { useConfig } from './config';

/** Opens the dialer, or shows the number on a device that cannot call. */
export function useCallPhone(): (phone: string) => Promise<void> {
  const { t } = useTranslation();
  return async (phone) => {
    if (!(await callPhone(phone))) showToast(t('common.dialManually', { phone: formatPhone(phone) }), 'info');
  };
}

/** The server's number, or the one built into the app until the server has answered once. */
export function useSupportPhone(): string | undefined {
  return useConfig().data?.supportPhone ?? process.env.EXPO_PUBLIC_SUPPORT_PHONE;
}
