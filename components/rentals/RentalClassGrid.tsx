import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors, radii, space, tones } from '@/constants/theme';
import type { NewRentalRequest } from '@/domain/contracts/rentals';
import { PASSENGER_CLASSES } from '@/domain/enums';

type RentalClass = NewRentalRequest['class'];

export function RentalClassGrid({
  value,
  onChange,
}: {
  value: RentalClass;
  onChange: (value: RentalClass) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={t('profile.rentals.class')}>
      {PASSENGER_CLASSES.map((serviceClass) => {
        const isSelected = serviceClass === value;
        return (
          <Touchable
            key={serviceClass}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(serviceClass)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <CarIllustration serviceClass={serviceClass} width={108} />
            <Text variant="bodyStrong" color={isSelected ? colors.gold : colors.ink}>
              {t(`catalog.class.${serviceClass}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.gold, backgroundColor: tones.gold.fill },
});
