import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string | null;
  size?: number;
  tone?: Tone;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

export function Avatar({ name, size = 44, tone = 'info' }: AvatarProps) {
  const { ink, fill, line } = tones[tone];
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: fill, borderColor: line }]}
    >
      {initials ? (
        <Text
          variant="bodyStrong"
          color={ink}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 1 },
});
