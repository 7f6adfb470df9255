import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Badge } from '@/components/core/Badge';
import { fontFamilies } from '@/constants/typography';
import { plateColors } from '@/constants/vehicle-colors';
import { parsePlate, type PlateParts } from '@/domain/plate';

// The view box is a real plate's size in millimeters.
const PLATE_WIDTH = 520;
const PLATE_HEIGHT = 112;
/** Narrows Inter to the proportions of the plate typeface. Text coordinates are before this scale. */
const TEXT_TRANSFORM = 'scale(0.85 1)';
const HEIGHTS = { small: 24, medium: 30, large: 38 };

/** The center of each character of the number, from left to right. */
const CHARACTER_XS: Record<PlateParts['format'], number[]> = {
  standard: [56, 130, 192, 254, 331, 402],
  taxi: [70, 140, 240, 305, 370],
};

interface LicensePlateProps {
  plate: string;
  size?: keyof typeof HEIGHTS;
}

/** A white standard or yellow taxi plate. Any other format is shown as plain text. */
export function LicensePlate({ plate, size = 'medium' }: LicensePlateProps) {
  const parts = parsePlate(plate);
  if (!parts) return <Badge label={plate} />;

  const { format, prefix, digits, suffix, region } = parts;
  const height = HEIGHTS[size];
  return (
    <View accessible role="img" aria-label={[prefix, digits, suffix, region].filter(Boolean).join(' ')}>
      <Svg
        width={(height * PLATE_WIDTH) / PLATE_HEIGHT}
        height={height}
        viewBox={`0 0 ${PLATE_WIDTH} ${PLATE_HEIGHT}`}
      >
        <Rect width={PLATE_WIDTH} height={PLATE_HEIGHT} rx={16} fill={plateColors[format]} />
        <G fill="none" stroke={plateColors.ink} strokeWidth={4}>
          <Rect x={6} y={6} width={PLATE_WIDTH - 12} height={PLATE_HEIGHT - 12} rx={11} />
          <Path d="M382 6V106" />
          <Rect x={462} y={78} width={33} height={18} strokeWidth={2} />
        </G>
        {plateColors.flagStripes.map((color, index) => (
          <Rect key={color} x={462} y={78 + index * 6} width={33} height={6} fill={color} />
        ))}
        <G
          fill={plateColors.ink}
          fontFamily={fontFamilies.strong}
          textAnchor="middle"
          transform={TEXT_TRANSFORM}
        >
          {[...prefix, ...digits, ...suffix].map((character, index) => (
            <SvgText
              key={index}
              x={CHARACTER_XS[format][index]}
              y={90}
              fontSize={/\d/.test(character) ? 94 : 76}
            >
              {character}
            </SvgText>
          ))}
          <SvgText x={527} y={66} fontSize={62}>
            {region}
          </SvgText>
          <SvgText x={503} y={96} fontSize={25}>
            RUS
          </SvgText>
        </G>
      </Svg>
    </View>
  );
}
