import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import { Form } from '@/components/core/Form';
import { Sheet } from '@/components/core/Sheet';
import type { WishRequest } from '@/domain/contracts/wish';
import type { WishCode } from '@/domain/enums';
import { sumWishSurcharges } from '@/domain/fare';
import { multiplyMoney } from '@/domain/money';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { createWishForm, getFormWishes, setWishesChecked, validateWishForm } from '@/lib/wish-form';
import { WishChecklist, type WishChecklistOptions } from './WishChecklist';

interface WishesSheetProps extends WishChecklistOptions {
  wishes: readonly WishRequest[];
  /** A wish that is checked when the sheet opens. */
  suggestedCode?: WishCode;
  carCount?: number;
  /** Returns the price of one car with the given wishes. Without it the sheet shows the surcharges alone. */
  getEstimate?: (wishes: WishRequest[]) => number;
  /** The sheet closes when a returned promise resolves, and shows the error when it rejects. */
  onSave: (wishes: WishRequest[]) => Promise<unknown> | void;
  onClose: () => void;
}

export function WishesSheet({ visible, ...props }: WishesSheetProps & { visible: boolean }) {
  // Mounting on each opening starts the form from the saved wishes.
  return visible ? <OpenWishesSheet {...props} /> : null;
}

function OpenWishesSheet({
  wishes,
  suggestedCode,
  carCount = 1,
  getEstimate,
  onSave,
  onClose,
  ...options
}: WishesSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getErrorText } = useErrorText();
  const [initialForm] = useState(() =>
    setWishesChecked(createWishForm(wishes), suggestedCode ? [suggestedCode] : [], true),
  );
  const [form, setForm] = useState(initialForm);
  const [submitCount, setSubmitCount] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const save = useMutation({ mutationFn: (pendingSave: Promise<unknown>) => pendingSave });

  const formWishes = getFormWishes(form);
  const validation = validateWishForm(form);
  const errors = submitCount > 0 && !validation.success ? validation.fields : {};

  function handleSubmit() {
    setSubmitCount(submitCount + 1);
    if (!validation.success || save.isPending) return;
    const result = onSave(validation.data);
    // A draft is saved synchronously, so the sheet closes in the same render.
    if (result) save.mutate(result, { onSuccess: () => onClose() });
    else onClose();
  }

  function handleClose() {
    const hasChanges = JSON.stringify(formWishes) !== JSON.stringify(getFormWishes(initialForm));
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  function getTotalText(): string | undefined {
    if (getEstimate) return formatMoney(multiplyMoney(getEstimate(formWishes), carCount));
    const surcharges = options.tariff ? sumWishSurcharges(formWishes, options.tariff.wishSurcharges) : 0;
    return surcharges > 0 ? `+${formatMoney(multiplyMoney(surcharges, carCount))}` : undefined;
  }

  const footer = (
    <>
      {save.error ? <Banner tone="danger" message={getErrorText(save.error)} /> : null}
      <Button
        label={t('common.save')}
        detail={getTotalText()}
        loading={save.isPending}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('wishes.title')}
      subtitle={t(`catalog.class.${options.serviceClass}`)}
      onClose={handleClose}
      footer={footer}
    >
      {carCount > 1 && <Banner message={t('wishes.perCar', { count: carCount })} />}
      <Form submitCount={submitCount} onSubmit={handleSubmit}>
        <WishChecklist {...options} form={form} errors={errors} onChange={setForm} />
      </Form>
      <Dialog
        visible={isConfirmingDiscard}
        destructive
        title={t('wishes.discard.title')}
        message={t('wishes.discard.message')}
        confirmLabel={t('wishes.discard.confirm')}
        cancelLabel={t('wishes.discard.cancel')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
