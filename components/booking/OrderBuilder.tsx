import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredContent } from '@/components/core/DeferredContent';
import { Form } from '@/components/core/Form';
import { ScreenBody } from '@/components/core/ScreenBody';
import { ScrollAnchor } from '@/components/core/ScrollAnchor';
import { Section } from '@/components/core/Section';
import { WishesCard } from '@/components/wishes/WishesCard';
import { WishesSheet } from '@/components/wishes/WishesSheet';
import type { PastDriver } from '@/domain/contracts/orders';
import type { Place } from '@/domain/contracts/place';
import type { WishCode } from '@/domain/enums';
import { estimateClassFare, filterWishesForClass } from '@/lib/order-request';
import { ClassSection } from './ClassSection';
import { DeliverySection } from './DeliverySection';
import { DetailsSection } from './DetailsSection';
import { EstimateSection } from './EstimateSection';
import { OrderSummaryLine, type SummarySection } from './OrderSummaryLine';
import { PaymentPicker } from './PaymentPicker';
import { PickupTimePicker } from './PickupTimePicker';
import { RouteSection } from './RouteSection';
import { SubmitBar } from './SubmitBar';
import { TransferSection } from './TransferSection';
import { useBuilderState, type BuilderInput } from './use-builder-state';

interface OrderBuilderProps extends BuilderInput {
  favorites?: Place[];
  recentPlaces?: Place[];
  pastDrivers?: readonly PastDriver[];
  canSaveFavorite?: boolean;
  /** Shown under the payment methods, such as a link that adds one. */
  paymentAction?: ReactNode;
}

/** The order form of a passenger or of a dispatcher's caller. It fills its parent. */
export function OrderBuilder({
  favorites,
  recentPlaces,
  pastDrivers,
  canSaveFavorite,
  paymentAction,
  ...input
}: OrderBuilderProps) {
  const { t } = useTranslation();
  const [wishesSheet, setWishesSheet] = useState<{ suggestedCode?: WishCode } | null>(null);
  const {
    draft,
    isInServiceArea,
    quoteQuery,
    tariff,
    estimate,
    paymentMethod,
    paymentError,
    submission,
    getFieldError,
  } = useBuilderState(input);
  const { onChange, paymentMethods } = input;
  const { serviceClass, carCount } = draft;
  const isDelivery = serviceClass === 'delivery';
  const quote = quoteQuery.data;
  const wishes = useMemo(
    () => filterWishesForClass(draft.wishes, serviceClass),
    [draft.wishes, serviceClass],
  );
  const changePickupTime = useCallback((scheduledAt: string | null) => onChange({ scheduledAt }), [onChange]);
  const [revealCounts, setRevealCounts] = useState({ time: 0, payment: 0 });
  const revealSection = useCallback(
    (section: SummarySection) => setRevealCounts((counts) => ({ ...counts, [section]: counts[section] + 1 })),
    [],
  );
  const sectionProps = { draft, onChange, getFieldError };

  const footer = (
    <>
      <OrderSummaryLine
        scheduledAt={draft.scheduledAt}
        paymentMethod={paymentMethod}
        onRevealSection={revealSection}
      />
      <SubmitBar draft={draft} estimate={estimate} quoteQuery={quoteQuery} submission={submission} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Form submitCount={submission.submitCount} onSubmit={submission.submit}>
        <RouteSection
          origin={draft.origin}
          destination={draft.destination}
          onChange={onChange}
          getFieldError={getFieldError}
          favorites={favorites}
          recentPlaces={recentPlaces}
          canSaveFavorite={canSaveFavorite}
        />
        <ClassSection
          serviceClass={serviceClass}
          wishes={draft.wishes}
          carCount={carCount}
          onChange={onChange}
          quote={quote}
          isQuoteLoading={quoteQuery.isLoading}
          tariff={tariff}
        />
        <DeferredContent>
          {isDelivery && <DeliverySection {...sectionProps} />}
          <Section title={t('booking.time.title')}>
            {revealCounts.time > 0 && <ScrollAnchor key={revealCounts.time} />}
            <PickupTimePicker
              value={draft.scheduledAt}
              onChange={changePickupTime}
              error={getFieldError('scheduledAt')}
              preorderOnly={!isInServiceArea}
            />
          </Section>
          <TransferSection
            {...sectionProps}
            onAddWish={(suggestedCode) => setWishesSheet({ suggestedCode })}
          />
          <WishesCard
            wishes={wishes}
            serviceClass={serviceClass}
            error={getFieldError('wishes')}
            onEdit={() => setWishesSheet({})}
          />
          <Section title={t('booking.payment.title')}>
            {revealCounts.payment > 0 && <ScrollAnchor key={revealCounts.payment} />}
            <PaymentPicker
              methods={paymentMethods}
              value={paymentMethod?.id ?? null}
              onChange={(paymentMethodId) => onChange({ paymentMethodId })}
              error={paymentError}
              costCenter={{
                value: draft.costCenter,
                onChangeText: (costCenter) => onChange({ costCenter }),
                error: getFieldError('costCenter'),
              }}
            />
            {paymentAction}
          </Section>
          <DetailsSection {...sectionProps} />
          {tariff && estimate !== undefined && (
            <EstimateSection
              estimate={estimate}
              tariff={tariff}
              wishes={wishes}
              carCount={carCount}
              isDelivery={isDelivery}
              isInServiceArea={isInServiceArea}
            />
          )}
        </DeferredContent>
      </Form>
      <WishesSheet
        visible={wishesSheet !== null}
        suggestedCode={wishesSheet?.suggestedCode}
        wishes={wishes}
        serviceClass={serviceClass}
        tariff={tariff}
        carCount={carCount}
        pastDrivers={pastDrivers}
        getEstimate={quote && ((newWishes) => estimateClassFare(quote, serviceClass, newWishes))}
        onChooseMinivan={() => onChange({ serviceClass: 'minivan' })}
        onSave={(newWishes) => void onChange({ wishes: newWishes })}
        onClose={() => setWishesSheet(null)}
      />
    </ScreenBody>
  );
}
