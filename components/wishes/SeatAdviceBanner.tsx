import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { ScrollAnchor } from '@/components/core/ScrollAnchor';
import { findSeatAdvice } from '@/domain/seat-advice';
import type { WishForm } from '@/lib/wish-form';
import { formatAge } from './use-wish-text';

interface SeatAdviceBannerProps {
  form: WishForm;
  onChange: (changes: Partial<WishForm>) => void;
}

/** Renders nothing unless a child's age suits none of the chosen seats. */
export function SeatAdviceBanner({ form: { nanny, seatCategories }, onChange }: SeatAdviceBannerProps) {
  const { t } = useTranslation();
  const ages = (nanny.children ?? []).slice(0, seatCategories.length).flatMap(({ age }) => age ?? []);
  const advice = findSeatAdvice(ages, seatCategories);
  if (!advice) return null;

  const { age, category, seatIndex } = advice;
  const advisedCategories = seatCategories.map((current, index) =>
    index === seatIndex ? category : current,
  );
  return (
    <Banner
      tone="warning"
      message={t('wishes.seat.advice', {
        age: formatAge(t, age),
        category,
        weight: t(`wishes.seat.weight.${category}`),
      })}
      action={{
        label: t('wishes.seat.applyAdvice', { category }),
        onPress: () => onChange({ seatCategories: advisedCategories }),
      }}
    >
      <ScrollAnchor />
    </Banner>
  );
}
