import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FadeIn } from '@/components/core/FadeIn';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors, layout, space } from '@/constants/theme';
import { Skyline } from './Skyline';

const MAX_SCENE_WIDTH = 440;
/** On a shorter window the picture would push the form below the fold. */
const MIN_WINDOW_HEIGHT_FOR_SCENE = 720;

export function BrandHero() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const sceneWidth = Math.min(width - 2 * layout.margin, MAX_SCENE_WIDTH);
  const hasScene = height >= MIN_WINDOW_HEIGHT_FOR_SCENE;
  return (
    <FadeIn style={styles.hero}>
      {hasScene && (
        <View aria-hidden style={styles.scene}>
          <Skyline width={sceneWidth} />
          <View style={styles.car}>
            <CarIllustration serviceClass="vip" width={sceneWidth * 0.8} />
          </View>
        </View>
      )}
      <Column gap="sm">
        <Text role="heading" variant={hasScene ? 'display' : 'title'} align="center">
          {t('signIn.headline')}
        </Text>
        <Text color={colors.inkSecondary} align="center">
          {t('signIn.tagline')}
        </Text>
      </Column>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.lg, paddingVertical: space.sm },
  scene: { alignItems: 'center', paddingBottom: 48 },
  car: { position: 'absolute', bottom: 0 },
});
