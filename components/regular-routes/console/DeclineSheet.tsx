import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { routeDeclineSchema, type RouteRequest } from '@/domain/contracts/regular-routes';
import { useDeclineRoute } from '@/hooks/regular-routes';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';

export function DeclineSheet({ route, onClose }: { route: RouteRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const declineRoute = useDeclineRoute(route.id);
  const [reason, setReason] = useState('');
  const form = useFormSubmit(routeDeclineSchema, { reason }, async (request) => {
    await declineRoute.mutateAsync(request);
    onClose();
    showToast(t('routes.console.declined'));
  });

  return (
    <FormSheet
      destructive
      form={form}
      hasChanges={reason !== ''}
      title={t('routes.number', { number: route.number })}
      subtitle={route.passenger.name}
      submitLabel={t('routes.console.decline')}
      onClose={onClose}
    >
      <Field
        multiline
        label={t('routes.console.declineReason')}
        hint={t('routes.console.declineHint')}
        value={reason}
        error={form.getFieldError('reason')}
        onChangeText={setReason}
      />
    </FormSheet>
  );
}
