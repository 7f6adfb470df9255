import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { colors } from '@/constants/theme';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { useRemovePaymentMethod, useSetDefaultPaymentMethod } from '@/hooks/payment-methods';
import { useErrorText } from '@/hooks/use-error-text';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';
import { showToast } from '@/store/toast';

/** A radio button for the default method, or a remove button while `isEditing`. */
export function PaymentMethodRow({ method, isEditing }: { method: PaymentMethod; isEditing: boolean }) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const setDefault = useSetDefaultPaymentMethod();
  const removeMethod = useRemovePaymentMethod();
  const [isRemoving, setIsRemoving] = useState(false);
  const title = getPaymentTitle(t, method);
  const isCorporate = method.kind === 'corporate';

  function handleSelect() {
    setDefault.mutate(method.id, {
      onSuccess: () => showToast(t('profile.payment.defaultSaved', { title })),
      onError: (error) => showToast(getErrorText(error), 'danger'),
    });
  }

  return (
    <>
      <ListRow
        icon={PAYMENT_ICONS[method.kind]}
        title={title}
        subtitle={
          method.isCompanyActive === false
            ? t('profile.payment.companyInactive')
            : t(`profile.payment.hints.${method.kind}`)
        }
        selected={isEditing ? undefined : method.isDefault}
        disabled={setDefault.isPending}
        onPress={isEditing ? undefined : handleSelect}
        actions={
          isEditing &&
          method.kind !== 'cash' && (
            <IconButton
              icon="trash"
              variant="plain"
              color={colors.inkMuted}
              label={t('profile.payment.remove', { title })}
              onPress={() => setIsRemoving(true)}
            />
          )
        }
      />
      {isRemoving && (
        <ConfirmDialog
          title={t(isCorporate ? 'profile.payment.unlinkTitle' : 'profile.payment.removeCardTitle')}
          message={t(isCorporate ? 'profile.payment.unlinkMessage' : 'profile.payment.removeCardMessage')}
          confirmLabel={t(isCorporate ? 'profile.payment.unlink' : 'common.delete')}
          onConfirm={() => removeMethod.mutateAsync(method.id)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
