import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { MAX_STARS } from '@/domain/feedback';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

interface StarsProps {
  value: number;
  /** Makes the stars an input. */
  onChange?: (value: number) => void;
  size?: number;
}

export function Stars({ value, onChange, size = onChange ? 34 : 16 }: StarsProps) {
  const { t } = useTranslation();
  const starCount = Math.round(value);

  function renderStar(star: number) {
    const isFilled = star <= starCount;
    return (
      <Icon
        key={star}
        name={isFilled ? 'star-filled' : 'star'}
        size={size}
        color={isFilled ? colors.gold : colors.inkMuted}
      />
    );
  }

  if (!onChange) {
    return (
      <View accessible role="img" aria-label={t('kit.stars', { count: starCount })} style={styles.stars}>
        {STAR_VALUES.map(renderStar)}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('kit.rating')} style={styles.stars}>
      {STAR_VALUES.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t('kit.stars', { count: star })}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          {renderStar(star)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: space.xxs },
  target: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
