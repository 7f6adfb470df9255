import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Skeleton } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors, radii, space, tones } from '@/constants/theme';
import { SERVICE_CLASSES, type ServiceClass } from '@/domain/enums';
import { useFormat } from '@/hooks/use-format';
import { ClassCapacity } from './ClassCapacity';

const COMPACT_WINDOW_WIDTH = 360;

interface ClassOptionProps {
  serviceClass: ServiceClass;
  price: number | undefined;
  isSelected: boolean;
  isCompact: boolean;
  loading: boolean | undefined;
  onSelect: (serviceClass: ServiceClass) => void;
}

const ClassOption = memo(function ClassOption({
  serviceClass,
  price,
  isSelected,
  isCompact,
  loading,
  onSelect,
}: ClassOptionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(serviceClass)}
      style={[styles.option, isCompact && styles.compact, isSelected && styles.selected]}
    >
      <CarIllustration serviceClass={serviceClass} width={isCompact ? 76 : 112} />
      <View style={styles.texts}>
        <View>
          <Text variant="bodyStrong">{t(`catalog.class.${serviceClass}`)}</Text>
          <ClassCapacity serviceClass={serviceClass} />
        </View>
        {price !== undefined && (
          <Text variant="bodyStrong" color={isSelected ? colors.gold : colors.inkSecondary}>
            {formatMoney(price)}
          </Text>
        )}
        {loading && <Skeleton width={56} />}
      </View>
    </Touchable>
  );
});

interface ClassPickerProps {
  value: ServiceClass;
  onChange: (serviceClass: ServiceClass) => void;
  classes?: readonly ServiceClass[];
  /** Returns the price of one car. */
  getPrice?: (serviceClass: ServiceClass) => number;
  loading?: boolean;
}

export function ClassPicker({
  value,
  onChange,
  classes = SERVICE_CLASSES,
  getPrice,
  loading,
}: ClassPickerProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WINDOW_WIDTH;

  return (
    <View role="radiogroup" aria-label={t('booking.class.title')} aria-busy={loading} style={styles.group}>
      {classes.map((serviceClass) => (
        <ClassOption
          key={serviceClass}
          serviceClass={serviceClass}
          price={getPrice?.(serviceClass)}
          isSelected={serviceClass === value}
          isCompact={isCompact}
          loading={loading}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    padding: space.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radii.lg - space.xs,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  compact: { gap: space.sm, paddingLeft: space.xs },
  selected: { borderColor: tones.gold.line, backgroundColor: tones.gold.fill },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
