import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { newRouteRequestSchema } from '@/domain/contracts/regular-routes';
import { usePaymentMethods } from '@/hooks/payment-methods';
import { useRequestRoute } from '@/hooks/regular-routes';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { findPaymentMethod } from '@/lib/order-request';
import { useRouteDraft } from '@/store/route-draft';
import { showToast } from '@/store/toast';

export function useRouteForm() {
  const { t } = useTranslation();
  const { draft, updateDraft, resetDraft } = useRouteDraft();
  const requestRoute = useRequestRoute();
  const getIdempotencyKey = useIdempotencyKey();
  const paymentMethodsQuery = usePaymentMethods();
  const paymentMethodId =
    findPaymentMethod(paymentMethodsQuery.data ?? [], draft.paymentMethodId)?.id ?? draft.paymentMethodId;

  const values: Record<string, unknown> = {
    ...draft,
    dest: draft.destination,
    class: draft.serviceClass,
    paymentMethodId,
  };
  const form = useFormSubmit(newRouteRequestSchema, values, async (request) => {
    const route = await requestRoute.mutateAsync({ ...request, idempotencyKey: getIdempotencyKey(request) });
    router.replace(`/routes/${route.id}`);
    resetDraft();
    showToast(t('routes.form.sent'));
  });

  /** Also accepts the paths of an order request, which the builder's sections ask for. */
  function getFieldError(path: string): string | undefined {
    if (path === 'originPlace') return form.getFieldError('origin');
    if (path === 'destPlace') return form.getFieldError('dest');
    if (path !== 'wishes') return form.getFieldError(path);
    const preferenceIndex = draft.wishes.findIndex((wish) => wish.code === 'preferred_driver');
    return form.getFieldError('wishes') ?? form.getFieldError(`wishes.${preferenceIndex}.driverId`);
  }

  return { draft, updateDraft, form, getFieldError, paymentMethodsQuery, paymentMethodId };
}
