import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Logo } from '@/components/core/Logo';
import { ModalLayer } from '@/components/core/ModalLayer';
import { Text } from '@/components/core/Text';
import { colors, layout, space } from '@/constants/theme';

const LOGO_SIZE = 40;
const SIDE_MARGIN = 56;
const LINE_HEIGHT_EM = 1.15;
/** Widths in Inter SemiBold, rounded up for Cyrillic. */
const CAPITAL_WIDTH_EM = 0.82;
const LOWERCASE_WIDTH_EM = 0.64;

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (width, letter) => width + (letter === letter.toLowerCase() ? LOWERCASE_WIDTH_EM : CAPITAL_WIDTH_EM),
    0,
  );
}

/** The largest size at which no word breaks and the text, with room lost to wrapping, fits the area. */
function getFontSize(text: string, width: number, height: number): number {
  const longestWordEm = Math.max(...text.split(/[\s-]/).map(estimateWidthEm));
  const wrappedAreaEm = 1.8 * estimateWidthEm(text) * LINE_HEIGHT_EM;
  return Math.min(
    width / longestWordEm,
    Math.sqrt((width * height) / wrappedAreaEm),
    height / (2 * LINE_HEIGHT_EM),
  );
}

function Sign({ text, onClose }: { text: string; onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const width = Math.max(screen.width, screen.height) - 2 * SIDE_MARGIN;
  const height = Math.min(screen.width, screen.height) - LOGO_SIZE - 2 * space.lg;
  const fontSize = getFontSize(text, width, height);
  // The app is locked to portrait, and a sign is held sideways.
  const rotate = screen.height > screen.width ? '90deg' : '0deg';

  return (
    <ModalLayer label={t('catalog.wish.sign_meet')} onClose={onClose}>
      <StatusBar hidden />
      <View style={styles.screen}>
        <View style={[styles.sign, { width, transform: [{ rotate }] }]}>
          <Logo size={LOGO_SIZE} />
          <Text
            testID="sign-text"
            variant="display"
            align="center"
            allowFontScaling={false}
            style={{ width, fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }}
          >
            {text}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t('kit.close')}
          onPress={onClose}
          style={[styles.close, { top: insets.top + space.md }]}
        />
      </View>
    </ModalLayer>
  );
}

export function SignButton({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('driver.showSign')} icon="easel" variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && <Sign text={text} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  sign: { alignItems: 'center', gap: space.xs },
  close: { position: 'absolute', right: layout.margin },
});
