import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { useCallPhone, useSupportPhone } from '@/hooks/use-call-phone';
import { useErrorText } from '@/hooks/use-error-text';
import { formatPhone } from '@/lib/phone-text';

/** Shows the dispatcher's number, because a person who cannot sign in can still order by phone. */
export function SignInError({ error }: { error: unknown }) {
  const { getErrorText } = useErrorText();
  const supportPhone = useSupportPhone();
  const callPhone = useCallPhone();
  return (
    <Banner tone="danger" message={getErrorText(error)}>
      {supportPhone ? (
        <Button
          label={formatPhone(supportPhone)}
          icon="headset"
          variant="secondary"
          size="small"
          onPress={() => void callPhone(supportPhone)}
        />
      ) : null}
    </Banner>
  );
}
