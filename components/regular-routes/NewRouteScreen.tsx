import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassPicker } from '@/components/booking/ClassPicker';
import { PaymentPicker } from '@/components/booking/PaymentPicker';
import { RiderFields } from '@/components/booking/RiderFields';
import { RouteSection } from '@/components/booking/RouteSection';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Field } from '@/components/core/Field';
import { Form } from '@/components/core/Form';
import { FormFooter } from '@/components/core/FormSheet';
import { Header } from '@/components/core/Header';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { Section } from '@/components/core/Section';
import { Switch } from '@/components/core/Switch';
import { Text } from '@/components/core/Text';
import { TimePicker } from '@/components/core/TimePicker';
import { WishesCard } from '@/components/wishes/WishesCard';
import { WishesSheet } from '@/components/wishes/WishesSheet';
import { colors } from '@/constants/theme';
import { PASSENGER_CLASSES } from '@/domain/enums';
import { useFavorites } from '@/hooks/favorites';
import { useRecentPlaces } from '@/hooks/orders';
import { usePastDrivers } from '@/hooks/past-drivers';
import { useQuote } from '@/hooks/quotes';
import { useTariffs } from '@/hooks/tariffs';
import { useFormat } from '@/hooks/use-format';
import { estimateClassFare } from '@/lib/order-request';
import { useRouteForm } from './use-route-form';
import { WeekdayPicker } from './WeekdayPicker';

export function NewRouteScreen() {
  const { t } = useTranslation();
  const { formatMoney, isMoscowTimeZone } = useFormat();
  const { draft, updateDraft, form, getFieldError, paymentMethodsQuery, paymentMethodId } = useRouteForm();
  const { serviceClass, wishes } = draft;
  const [isEditingWishes, setIsEditingWishes] = useState(false);
  const favorites = useFavorites().data;
  const recentPlaces = useRecentPlaces().data;
  const pastDrivers = usePastDrivers().data;
  const tariff = useTariffs().data?.find((candidate) => candidate.class === serviceClass);
  const { data: quote, isLoading: isQuoteLoading } = useQuote(draft.origin, draft.destination);

  const footer = (
    <>
      {quote && (
        <Text variant="caption" color={colors.inkSecondary} align="center">
          {quote.isInServiceArea
            ? t('routes.form.priceHint', {
                price: formatMoney(estimateClassFare(quote, serviceClass, wishes)),
              })
            : t('routes.form.priceOnRequest')}
        </Text>
      )}
      <FormFooter form={form} submitLabel={t('routes.form.send')} />
    </>
  );

  return (
    <Screen header={<Header title={t('routes.create')} backTo="/routes" />} footer={footer}>
      <Form submitCount={form.submitCount} onSubmit={form.submit}>
        <RouteSection
          canSaveFavorite
          origin={draft.origin}
          destination={draft.destination}
          favorites={favorites}
          recentPlaces={recentPlaces}
          getFieldError={getFieldError}
          onChange={updateDraft}
        />
        <Section title={t('routes.form.schedule')}>
          <Card>
            <WeekdayPicker
              value={draft.weekdays}
              error={getFieldError('weekdays') && t('routes.form.weekdaysRequired')}
              onChange={(weekdays) => updateDraft({ weekdays })}
            />
            <TimePicker
              label={t(isMoscowTimeZone ? 'routes.form.time' : 'routes.form.moscowTime')}
              value={draft.time}
              onChange={(time) => updateDraft({ time })}
            />
            <Divider />
            <Switch
              label={t('routes.form.permanentDriver')}
              description={t('routes.form.permanentDriverHint')}
              checked={draft.permanentDriver}
              onChange={(permanentDriver) => updateDraft({ permanentDriver })}
            />
          </Card>
        </Section>
        <Section title={t('routes.form.class')}>
          <ClassPicker
            classes={PASSENGER_CLASSES}
            value={serviceClass}
            loading={isQuoteLoading}
            getPrice={quote && ((pricedClass) => estimateClassFare(quote, pricedClass, wishes))}
            onChange={(newClass) => updateDraft({ serviceClass: newClass })}
          />
        </Section>
        <WishesCard
          wishes={wishes}
          serviceClass={serviceClass}
          error={getFieldError('wishes')}
          onEdit={() => setIsEditingWishes(true)}
        />
        <Section title={t('booking.payment.title')}>
          <QueryState query={paymentMethodsQuery}>
            {(methods) => (
              <PaymentPicker
                methods={methods}
                value={paymentMethodId}
                error={getFieldError('paymentMethodId')}
                costCenter={{
                  value: draft.costCenter,
                  error: getFieldError('costCenter'),
                  onChangeText: (costCenter) => updateDraft({ costCenter }),
                }}
                onChange={(id) => updateDraft({ paymentMethodId: id })}
              />
            )}
          </QueryState>
        </Section>
        <Section title={t('booking.details.title')}>
          <Card>
            <RiderFields
              value={draft.rider}
              getFieldError={getFieldError}
              onChange={(rider) => updateDraft({ rider })}
            />
            <Divider />
            <Field
              multiline
              label={t('booking.details.note')}
              placeholder={t('booking.details.notePlaceholder')}
              value={draft.note}
              error={getFieldError('note')}
              onChangeText={(note) => updateDraft({ note })}
            />
          </Card>
        </Section>
      </Form>
      <WishesSheet
        visible={isEditingWishes}
        wishes={wishes}
        serviceClass={serviceClass}
        tariff={tariff}
        pastDrivers={pastDrivers}
        getEstimate={quote && ((newWishes) => estimateClassFare(quote, serviceClass, newWishes))}
        onChooseMinivan={() => updateDraft({ serviceClass: 'minivan' })}
        onSave={(newWishes) => void updateDraft({ wishes: newWishes })}
        onClose={() => setIsEditingWishes(false)}
      />
    </Screen>
  );
}
