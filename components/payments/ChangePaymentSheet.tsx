import { useMutation } from '@tanstack/react-query';
import { Banner } from '@/components/core/Banner';
import { QueryState, type QuerySnapshot } from '@/components/core/QueryState';
import { Sheet } from '@/components/core/Sheet';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { useErrorText } from '@/hooks/use-error-text';
import { showToast } from '@/store/toast';
import { PaymentOptions, type PaymentOptionsProps } from './PaymentOptions';

interface ChangePaymentSheetProps extends Pick<PaymentOptionsProps, 'selectedId' | 'getHint'> {
  title: string;
  subtitle?: string;
  successMessage: string;
  methodsQuery: QuerySnapshot<readonly PaymentMethod[]>;
  onSave: (paymentMethodId: string) => Promise<unknown>;
  onClose: () => void;
}

/** Saves a method as soon as it is selected. Closes on success and shows a failure in place. */
export function ChangePaymentSheet({
  title,
  subtitle,
  successMessage,
  methodsQuery,
  onSave,
  onClose,
  ...optionProps
}: ChangePaymentSheetProps) {
  const { getErrorText } = useErrorText();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (paymentMethodId: string) => onSave(paymentMethodId),
    onSuccess() {
      onClose();
      showToast(successMessage);
    },
  });

  return (
    <Sheet visible title={title} subtitle={subtitle} onClose={onClose}>
      {error && <Banner tone="danger" message={getErrorText(error)} />}
      <QueryState query={methodsQuery}>
        {(methods) => (
          <PaymentOptions {...optionProps} methods={methods} disabled={isPending} onSelect={mutate} />
        )}
      </QueryState>
    </Sheet>
  );
}
