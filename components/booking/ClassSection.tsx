import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Section } from '@/components/core/Section';
import { CapacityBanner } from '@/components/wishes/CapacityBanner';
import { space } from '@/constants/theme';
import type { Quote } from '@/domain/contracts/orders';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import type { ServiceClass } from '@/domain/enums';
import { useFormat } from '@/hooks/use-format';
import type { OrderDraft } from '@/lib/order-draft';
import { estimateClassFare, filterWishesForClass } from '@/lib/order-request';
import { ClassPicker } from './ClassPicker';
import { ClassSheet } from './ClassSheet';
import type { SectionProps } from './section-props';

interface ClassSectionProps extends Pick<OrderDraft, 'serviceClass' | 'wishes' | 'carCount'> {
  onChange: SectionProps['onChange'];
  quote: Quote | undefined;
  isQuoteLoading: boolean;
  tariff: BookedTariff | undefined;
}

export const ClassSection = memo(function ClassSection({
  serviceClass,
  wishes,
  carCount,
  onChange,
  quote,
  isQuoteLoading,
  tariff,
}: ClassSectionProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chooseClass = useCallback(
    (newClass: ServiceClass) => onChange({ serviceClass: newClass }),
    [onChange],
  );
  const heading = t(carCount > 1 ? 'booking.class.titlePerCar' : 'booking.class.title');
  const routeLength = quote ? [formatDistance(quote.km), formatDuration(quote.minutes)] : [];
  const aboutButton = (
    <Button
      variant="ghost"
      size="small"
      label={t('booking.class.details')}
      accessibilityLabel={t('booking.class.about', { className: t(`catalog.class.${serviceClass}`) })}
      onPress={() => setIsSheetOpen(true)}
      style={styles.aboutButton}
    />
  );

  return (
    <Section title={[heading, ...routeLength].join(' · ')} action={aboutButton}>
      <ClassPicker
        value={serviceClass}
        onChange={chooseClass}
        getPrice={quote && ((pricedClass) => estimateClassFare(quote, pricedClass, wishes))}
        loading={isQuoteLoading}
      />
      <CapacityBanner
        serviceClass={serviceClass}
        wishes={filterWishesForClass(wishes, serviceClass)}
        onChooseMinivan={() => chooseClass('minivan')}
      />
      <ClassSheet
        visible={isSheetOpen}
        serviceClass={serviceClass}
        tariff={tariff}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  aboutButton: { marginVertical: -space.sm, paddingHorizontal: space.xs },
});
