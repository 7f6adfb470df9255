import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/core/Button';
import { FieldError } from '@/components/core/FieldError';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, radii, space } from '@/constants/theme';
import type { Place } from '@/domain/contracts/place';
import { getPlaceSubtitle, getPlaceTitle } from '@/lib/place-text';
import { EntranceSheet } from './EntranceSheet';
import { PlaceDot, type RouteEnd } from './PlaceDot';

interface AddressFieldProps {
  target: RouteEnd;
  place: Place | null;
  onPress: () => void;
  /** Adds a button that edits the place's entrance. */
  onChange?: (place: Place) => void;
  label?: string;
  error?: string;
}

export function AddressField({ target, place, onPress, onChange, label, error }: AddressFieldProps) {
  const { t } = useTranslation();
  const [isEditingEntrance, setIsEditingEntrance] = useState(false);
  const fieldName = label ?? t(`map.field.${target}`);
  const title = place?.label ?? t(`map.prompt.${target}`);
  const subtitle = place && getPlaceSubtitle(place, t);
  const isPreorderOnly = place?.inServiceArea === false;
  const canEditEntrance = place && onChange && place.kind !== 'terminal';

  return (
    <Row gap="xxs">
      <Touchable
        aria-label={place ? `${fieldName}: ${title}` : title}
        // The label replaces the texts inside for a screen reader.
        accessibilityHint={[subtitle, isPreorderOnly && t('map.preorderOnly'), error]
          .filter(Boolean)
          .join('. ')}
        onPress={onPress}
        style={styles.field}
        testID={`${target}-field`}
      >
        <PlaceDot target={target} />
        <View style={styles.texts}>
          <Text variant={place ? 'bodyStrong' : 'heading'} color={place ? colors.ink : colors.inkSecondary}>
            {place ? getPlaceTitle(place) : title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={colors.inkMuted}>
              {subtitle}
            </Text>
          ) : null}
          {isPreorderOnly && (
            <Text variant="caption" color={colors.amber}>
              {t('map.preorderOnly')}
            </Text>
          )}
          <FieldError message={error} />
        </View>
        {!canEditEntrance && (
          <Icon name={place ? 'chevron-forward' : 'search'} size={18} color={colors.inkMuted} />
        )}
      </Touchable>
      {canEditEntrance && (
        <Button
          label={t('map.entrance')}
          variant="ghost"
          size="small"
          onPress={() => setIsEditingEntrance(true)}
          style={styles.entrance}
        />
      )}
      {canEditEntrance && isEditingEntrance && (
        <EntranceSheet place={place} onSave={onChange} onClose={() => setIsEditingEntrance(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
  },
  texts: { flex: 1 },
  entrance: { paddingLeft: space.xs },
});
