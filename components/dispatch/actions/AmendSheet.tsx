import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickupTimePicker } from '@/components/booking/PickupTimePicker';
import { RouteSection } from '@/components/booking/RouteSection';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { orderAmendmentSchema } from '@/domain/contracts/dispatch';
import { calculateEstimate } from '@/domain/fare';
import { isSamePoint } from '@/domain/geometry';
import { useCaller } from '@/hooks/callers';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useQuote } from '@/hooks/quotes';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { createDraftFromOrder, type OrderDraft } from '@/lib/order-draft';
import { showToast } from '@/store/toast';
import type { OrderActionProps } from './order-action';

export function AmendSheet({ order, onClose }: OrderActionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { amendOrder } = useDispatchActions();
  const caller = useCaller(order.passenger?.phone).data;
  const [changes, setChanges] = useState<Partial<OrderDraft>>({});
  const [priceText, setPriceText] = useState('');
  const draft = {
    ...createDraftFromOrder(order, { isReturn: false }),
    scheduledAt: order.scheduledAt,
    ...changes,
  };
  const addChanges = (patch: Partial<OrderDraft>) => setChanges({ ...changes, ...patch });

  const origin = changes.origin ?? order.originPlace;
  const destination = changes.destination ?? order.destPlace;
  const hasRouteChanged =
    !isSamePoint(origin, order.originPlace) || !isSamePoint(destination, order.destPlace);
  const newRoute = useQuote(hasRouteChanged ? origin : null, destination).data;
  const newPrice = newRoute ? calculateEstimate(order.tariff, newRoute, order.wishes) : order.estimate;

  // Only changed fields are sent, so that this form cannot undo another dispatcher's edit.
  const amendment: Record<string, unknown> = {
    originPlace: changes.origin,
    destPlace: changes.destination,
    scheduledAt: changes.scheduledAt,
    price: priceText.trim() || undefined,
  };
  const form = useFormSubmit(orderAmendmentSchema, amendment, async (request) => {
    await amendOrder(order.id, request);
    onClose();
    showToast(t('dispatch.order.saved'));
  });

  return (
    <FormSheet
      form={form}
      hasChanges={Object.values(amendment).some((value) => value !== undefined)}
      title={t('dispatch.amend.title', { number: order.number })}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <RouteSection
        origin={draft.origin}
        destination={draft.destination}
        favorites={caller?.favorites}
        recentPlaces={caller?.recentPlaces}
        canSaveFavorite={false}
        getFieldError={form.getFieldError}
        onChange={addChanges}
      />
      <PickupTimePicker
        value={draft.scheduledAt}
        error={form.getFieldError('scheduledAt')}
        onChange={(scheduledAt) => addChanges({ scheduledAt })}
      />
      <Field
        label={t('dispatch.approve.price')}
        hint={t(newRoute ? 'dispatch.amend.repricedHint' : 'dispatch.amend.priceHint', {
          price: formatMoney(newPrice),
          previousPrice: formatMoney(order.estimate),
        })}
        placeholder={String(newPrice)}
        inputMode="decimal"
        value={priceText}
        error={form.getFieldError('price')}
        onChangeText={setPriceText}
      />
    </FormSheet>
  );
}
