import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { CapacityBanner } from '@/components/wishes/CapacityBanner';
import { colors } from '@/constants/theme';
import type { Quote } from '@/domain/contracts/orders';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import { useFormat } from '@/hooks/use-format';
import { estimateClassFare, filterWishesForClass } from '@/lib/order-request';
import { ClassPicker } from './ClassPicker';
import { ClassSheet } from './ClassSheet';
import type { SectionProps } from './section-props';

interface ClassSectionProps extends SectionProps {
  quote: Quote | undefined;
  isQuoteLoading: boolean;
  tariff: BookedTariff | undefined;
}

export function ClassSection({ draft, onChange, quote, isQuoteLoading, tariff }: ClassSectionProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { serviceClass, wishes } = draft;
  const routeLength = quote && (
    <Text
      variant="caption"
      color={colors.inkMuted}
    >{`${formatDistance(quote.km)} · ${formatDuration(quote.minutes)}`}</Text>
  );

  return (
    <Section
      title={t(draft.carCount > 1 ? 'booking.class.titlePerCar' : 'booking.class.title')}
      action={routeLength}
    >
      <ClassPicker
        value={serviceClass}
        onChange={(newClass) => onChange({ serviceClass: newClass })}
        getPrice={quote && ((pricedClass) => estimateClassFare(quote, pricedClass, wishes))}
        loading={isQuoteLoading}
      />
      <CapacityBanner
        serviceClass={serviceClass}
        wishes={filterWishesForClass(wishes, serviceClass)}
        onChooseMinivan={() => onChange({ serviceClass: 'minivan' })}
      />
      <ListGroup>
        <ListRow
          icon="information-circle"
          title={t('booking.class.about', { className: t(`catalog.class.${serviceClass}`) })}
          subtitle={
            tariff && t('booking.class.freeWaiting', { duration: formatDuration(tariff.freeWaitingMinutes) })
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <ClassSheet
        visible={isSheetOpen}
        serviceClass={serviceClass}
        tariff={tariff}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
