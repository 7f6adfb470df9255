import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FieldError } from '@/components/core/FieldError';
import { FormSheet } from '@/components/core/FormSheet';
import { Section } from '@/components/core/Section';
import { Select } from '@/components/core/Select';
import { routeActivationSchema, type RouteRequest } from '@/domain/contracts/regular-routes';
import { findWish } from '@/domain/wishes';
import { useStaff } from '@/hooks/fleet';
import { useActivateRoute } from '@/hooks/regular-routes';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/store/toast';
import { DriverWeek } from './DriverWeek';
import { RouteDriverPicker } from './RouteDriverPicker';

const NO_NANNY = 'none';

function getPriceHintKey({ state, origin, dest }: RouteRequest) {
  if (state === 'active') return 'routes.console.newPriceHint';
  return origin.inServiceArea && dest.inServiceArea
    ? 'routes.console.priceHint'
    : 'routes.console.requiredPriceHint';
}

export function ActivationSheet({ route, onClose }: { route: RouteRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const activateRoute = useActivateRoute(route.id);
  const nannies = useStaff('nannies').data?.filter((nanny) => !nanny.isBlocked) ?? [];
  const [driverId, setDriverId] = useState(route.driverId);
  const [nannyId, setNannyId] = useState(route.nanny?.id ?? null);
  const [price, setPrice] = useState(route.isPriceApproved ? String(route.estimate) : '');
  const isNew = route.state === 'new';

  const form = useFormSubmit(
    routeActivationSchema,
    { driverId, nannyId, price: price.trim() || null },
    async (activation) => {
      await activateRoute.mutateAsync(activation);
      onClose();
      showToast(t(isNew ? 'routes.console.activated' : 'routes.console.saved'));
    },
  );

  return (
    <FormSheet
      form={form}
      title={t('routes.number', { number: route.number })}
      subtitle={route.passenger.name}
      submitLabel={t(isNew ? 'routes.console.activate' : 'common.save')}
      onClose={onClose}
    >
      <Section title={t('routes.console.driver')}>
        <FieldError message={form.getFieldError('driverId')} />
        <RouteDriverPicker route={route} value={driverId} onChange={setDriverId} />
      </Section>
      {findWish(route.wishes, 'nanny') && (
        <Select
          label={t('routes.detail.nanny')}
          value={nannyId ?? NO_NANNY}
          options={[
            { value: NO_NANNY, label: t('routes.console.nannyPerRide') },
            ...nannies.map((nanny) => ({ value: nanny.id, label: nanny.name })),
          ]}
          onChange={(value) => setNannyId(value === NO_NANNY ? null : value)}
        />
      )}
      <Field
        label={t('routes.console.price')}
        hint={t(getPriceHintKey(route))}
        inputMode="decimal"
        placeholder={formatNumber(route.estimate)}
        value={price}
        error={form.getFieldError('price')}
        onChangeText={setPrice}
      />
      {driverId && (
        <Section title={t('routes.console.week')}>
          <DriverWeek driverId={driverId} />
        </Section>
      )}
    </FormSheet>
  );
}
