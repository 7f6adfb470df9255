import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, space, tones, type Tone } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';
import { useLiveAnnouncement } from './use-live-announcement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; loading?: boolean };
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  children,
  style,
  testID,
}: BannerProps) {
  const { ink, fill, line } = tones[tone];
  useLiveAnnouncement(title ? `${title}. ${message}` : message, { isAlert: tone === 'danger' });
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: fill, borderColor: line }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={ink} />
      <Column fill gap="sm">
        <Column gap="xxs">
          {title ? (
            <Text variant="captionStrong" color={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={colors.ink}>
            {message}
          </Text>
        </Column>
        {children}
        {action && <Button {...action} variant="secondary" size="small" style={styles.action} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.md, borderWidth: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
