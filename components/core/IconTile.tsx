import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({ icon, tone = 'neutral', size = 36 }: IconTileProps) {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
