import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Select } from '@/components/core/Select';
import { Column, Row } from '@/components/core/Stack';
import { Stepper } from '@/components/core/Stepper';
import { Text } from '@/components/core/Text';
import { colors, radii, space } from '@/constants/theme';
import { SEAT_CATEGORIES, type SeatCategory } from '@/domain/enums';
import { MAX_CHILD_SEATS } from '@/domain/wishes';
import { DEFAULT_SEAT_CATEGORY } from '@/lib/wish-form';

interface ChildSeatDetailsProps {
  categories: SeatCategory[];
  onChange: (categories: SeatCategory[]) => void;
}

export function ChildSeatDetails({ categories, onChange }: ChildSeatDetailsProps) {
  const { t } = useTranslation();
  const options = SEAT_CATEGORIES.map((category) => ({
    value: category,
    label: `${t(`catalog.seatCategory.${category}`)} · ${t(`wishes.seat.weight.${category}`)}`,
  }));

  function setSeatCount(length: number) {
    onChange(Array.from({ length }, (_, index) => categories[index] ?? DEFAULT_SEAT_CATEGORY));
  }

  function setCategory(seatIndex: number, newCategory: SeatCategory) {
    onChange(categories.map((category, index) => (index === seatIndex ? newCategory : category)));
  }

  return (
    <>
      <Stepper
        label={t('wishes.seat.count')}
        value={categories.length}
        min={1}
        max={MAX_CHILD_SEATS}
        onChange={setSeatCount}
      />
      {categories.map((category, index) => (
        <Select
          key={index}
          label={
            categories.length > 1
              ? t('wishes.seat.numbered', { number: index + 1 })
              : t('wishes.seat.category')
          }
          value={category}
          options={options}
          testID="seat-category"
          onChange={(newCategory) => setCategory(index, newCategory)}
        />
      ))}
      <SeatGuide selectedCategories={categories} />
    </>
  );
}

function SeatGuide({ selectedCategories }: { selectedCategories: SeatCategory[] }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.guide}>
      <Text variant="label" color={colors.inkMuted}>
        {t('wishes.seat.guide')}
      </Text>
      {SEAT_CATEGORIES.map((category) => {
        const color = selectedCategories.includes(category) ? colors.gold : colors.inkSecondary;
        return (
          <Row key={category} accessible gap="sm">
            <Text variant="captionStrong" color={color} style={styles.category}>
              {category}
            </Text>
            <Text variant="caption" color={color}>
              {t(`wishes.seat.weight.${category}`)}
            </Text>
            <Text variant="caption" color={color} align="right" style={styles.age}>
              {t(`wishes.seat.age.${category}`)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  guide: { padding: space.md, borderRadius: radii.md, backgroundColor: colors.panel },
  category: { minWidth: 24 },
  age: { flex: 1 },
});
