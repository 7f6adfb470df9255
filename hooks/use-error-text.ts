import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldErrorCode } from '@/domain/errors';
import { ApiError } from '@/lib/api-error';

export function useErrorText() {
  const { t } = useTranslation();

  return useMemo(() => {
    function getFieldErrorText(code: FieldErrorCode | null | undefined): string | undefined {
      return code ? t(`errors.fields.${code}`) : undefined;
    }

    function getErrorText(error: unknown): string {
      if (!(error instanceof ApiError)) return t('errors.codes.internal_error');
      const fieldText =
        error.code === 'validation_failed' && getFieldErrorText(Object.values(error.fields)[0]);
      const text = fieldText || t(`errors.codes.${error.code}`);
      const { orderNumber, routeNumber } = error.details;
      if (routeNumber) return t('errors.withRouteNumber', { text, routeNumber });
      return orderNumber ? t('errors.withOrderNumber', { text, orderNumber }) : text;
    }

    return { getErrorText, getFieldErrorText };
  }, [t]);
}
