import { Banner } from '@/components/core/Banner';
import { formatPhone } from '@/domain/phone';
import { useCallPhone, useSupportPhone } from '@/hooks/use-call-phone';
import { useErrorText } from '@/hooks/use-error-text';
import { useTranslation } from 'react-i18next';

/** A person who cannot sign in can still order by phone. */
export function SignInError({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const supportPhone = useSupportPhone();
  const callPhone = useCallPhone();
  const action = supportPhone
    ? {
        label: t('signIn.dispatcherPhone', { phone: formatPhone(supportPhone) }),
        onPress: () => void callPhone(supportPhone),
      }
    : undefined;
  return <Banner tone="danger" message={getErrorText(error)} action={action} />;
}
