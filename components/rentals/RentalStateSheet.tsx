import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { rentalStateChangeSchema, type RentalRequest } from '@/domain/contracts/rentals';
import type { RentalRequestState } from '@/domain/enums';
import { MAX_RENTAL_TEXT_LENGTH } from '@/domain/rental';
import { useChangeRentalState } from '@/hooks/rentals';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useTextDraft } from '@/store/text-drafts';
import { showToast } from '@/store/toast';

export interface RentalTransition {
  rental: RentalRequest;
  state: Exclude<RentalRequestState, 'new'>;
}

export function RentalStateSheet({ rental, state, onClose }: RentalTransition & { onClose: () => void }) {
  const { t } = useTranslation();
  const changeState = useChangeRentalState(rental.id);
  const [reply, setReply] = useTextDraft(`rental-reply-${rental.id}`);
  const form = useFormSubmit(rentalStateChangeSchema, { state, reply }, async (change) => {
    await changeState.mutateAsync(change);
    setReply(undefined);
    onClose();
    showToast(t(`companies.rentals.saved.${state}`));
  });

  return (
    <FormSheet
      form={form}
      title={t('profile.rentals.number', { number: rental.number })}
      subtitle={rental.passengerName}
      submitLabel={t(`companies.rentals.actions.${state}`)}
      onClose={onClose}
    >
      <Field
        multiline
        label={t('companies.rentals.reply')}
        hint={t('companies.rentals.replyHint')}
        maxLength={MAX_RENTAL_TEXT_LENGTH}
        value={reply}
        error={form.getFieldError('reply')}
        onChangeText={setReply}
      />
    </FormSheet>
  );
}
