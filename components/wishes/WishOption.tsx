import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/core/Card';
import { CheckMark } from '@/components/core/CheckMark';
import { FadeIn } from '@/components/core/FadeIn';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';
import type { WishCode } from '@/domain/enums';
import { WISH_ICONS } from './wish-icons';

interface WishOptionProps {
  code: WishCode;
  priceText: string | undefined;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Details and notices, shown under the checkbox. */
  children?: ReactNode;
}

export function WishOption({ code, priceText, checked, onChange, children }: WishOptionProps) {
  const { t } = useTranslation();
  return (
    <Card padded={false} style={checked && styles.checked}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.header}
      >
        <IconTile icon={WISH_ICONS[code]} tone={checked ? 'gold' : 'neutral'} size={40} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`catalog.wish.${code}`)}</Text>
          {priceText ? (
            <Text variant="caption" color={checked ? colors.gold : colors.inkMuted}>
              {priceText}
            </Text>
          ) : null}
        </View>
        <CheckMark checked={checked} />
      </Touchable>
      {children ? <FadeIn style={styles.details}>{children}</FadeIn> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  checked: { borderColor: tones.gold.line },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.lg,
  },
  texts: { flex: 1 },
  details: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
