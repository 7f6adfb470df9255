import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** The carriage mark. The images in assets/ are renders of it. */
export function Logo({ size = 64, color = colors.gold }: { size?: number; color?: string }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G fill="none" stroke={color} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M18 24Q21 27.5 26 26Q46 16 66 26Q71 27.5 74 24" />
          <Path d="M24 26.5Q20.5 37 23 47.5M68 26.5Q72.5 42 66.5 55M41.5 66Q51 67 58 63.5" />
          <Path d="M70 46H77Q81 46 82 50Q83 54 87 53Q90.5 52 89.5 48.5" />
          <Circle cx={22} cy={67} r={15} />
          <Circle cx={73} cy={70.5} r={11.5} />
          <Path
            strokeWidth={1.3}
            d="M22 52V82M7 67H37M11.4 56.4 32.6 77.6M32.6 56.4 11.4 77.6M73 59V82M61.5 70.5H84.5M64.9 62.4 81.1 78.6M81.1 62.4 64.9 78.6"
          />
        </G>
        <G fill={color}>
          <Path d="M39.5 46V34.5A6.5 6.5 0 0 1 52.5 34.5V46ZM35.5 46H28.5Q26.5 34 35.5 31ZM56.5 46H63.5Q65.5 34 56.5 31Z" />
          <Path d="M46 10.5 49 15 46 19.5 43 15ZM46 51 48.5 55 46 59 43.5 55Z" />
          <Circle cx={22} cy={67} r={3} />
          <Circle cx={73} cy={70.5} r={2.6} />
        </G>
      </Svg>
    </View>
  );
}
