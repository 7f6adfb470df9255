import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { dispatchEndpoints } from '@/domain/contracts/dispatch';
import { multiplyMoney, parseMoney } from '@/domain/money';
import { canAmendOrder } from '@/domain/order-state';
import { listUncancelledTrips } from '@/domain/trip-state';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/store/toast';
import { DetailRow } from '../DetailRow';
import { describeClass } from '../order-text';
import type { OrderActionProps } from './order-action';

const approvalSchema = dispatchEndpoints['POST /dispatch/orders/:id/approve'].body;

export function ApproveSheet({ order, onClose }: OrderActionProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatMoney } = useFormat();
  const { approveOrder } = useDispatchActions();
  const [priceText, setPriceText] = useState('');
  const form = useFormSubmit(approvalSchema, { price: priceText.trim() || null }, async (approval) => {
    await approveOrder(order.id, approval);
    onClose();
    showToast(t('dispatch.approve.done'));
  });
  const carCount = listUncancelledTrips(order.trips).length;
  const price = parseMoney(priceText) ?? order.estimate;

  return (
    <FormSheet
      form={form}
      hasChanges={priceText !== ''}
      title={t('dispatch.approve.title', { number: order.number })}
      subtitle={joinDetails(order.reviewReasons.map((reason) => t(`dispatch.reviewReasons.${reason}`)))}
      submitLabel={t('dispatch.approve.action')}
      onClose={onClose}
    >
      <Card>
        <RouteSummary origin={order.originPlace} destination={order.destPlace} />
        <DetailRow
          label={describeClass(t, order)}
          value={joinDetails([formatDistance(order.km), formatDuration(order.minutes)])}
        />
      </Card>
      {canAmendOrder(order.trips) && (
        <Field
          label={t('dispatch.approve.price')}
          hint={t('dispatch.approve.priceHint', { price: formatMoney(order.estimate) })}
          placeholder={String(order.estimate)}
          inputMode="decimal"
          value={priceText}
          error={form.getFieldError('price')}
          onChangeText={setPriceText}
        />
      )}
      <DetailRow
        isTotal
        label={t('dispatch.approve.total', { count: carCount })}
        value={formatMoney(multiplyMoney(price, carCount))}
      />
    </FormSheet>
  );
}
