import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { carColors, carPaints } from '@/constants/vehicle-colors';
import type { ServiceClass } from '@/domain/enums';
import { CAR_SHAPES, CAR_VIEW_BOX, GROUND_Y } from './car-shapes';
import { CarWheel } from './CarWheel';

const PAINT_OFFSETS = [0, 0.42, 0.62, 1];
const GLASS_GLARE = 'M128 0h20l-34 70h-20ZM186 0h9l-34 70h-9ZM199 0h3l-34 70h-3Z';

interface CarIllustrationProps {
  serviceClass: ServiceClass;
  width?: number;
}

export const CarIllustration = memo(function CarIllustration({
  serviceClass,
  width = 120,
}: CarIllustrationProps) {
  // On the web, SVG ids are global to the document.
  const idPrefix = useId();
  const getUrl = (name: string) => `url(#${idPrefix}${name})`;
  const shape = CAR_SHAPES[serviceClass];
  const paint = carPaints[serviceClass];
  const { radius } = shape.wheel;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * CAR_VIEW_BOX.height) / CAR_VIEW_BOX.width}
        viewBox={`0 0 ${CAR_VIEW_BOX.width} ${CAR_VIEW_BOX.height}`}
      >
        <Defs>
          <LinearGradient id={`${idPrefix}paint`} x1={0} y1={0} x2={0} y2={1}>
            {paint.map((color, index) => (
              <Stop key={color} offset={PAINT_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
          <LinearGradient id={`${idPrefix}twoTone`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.35} stopColor={carColors.twoToneTop} />
            <Stop offset={1} stopColor={carColors.twoToneBottom} />
          </LinearGradient>
          <LinearGradient id={`${idPrefix}glass`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={carColors.glassTop} />
            <Stop offset={1} stopColor={carColors.glassBottom} />
          </LinearGradient>
          <RadialGradient id={`${idPrefix}shadow`}>
            <Stop offset={0.6} stopColor={carColors.shadow} stopOpacity={0.85} />
            <Stop offset={1} stopColor={carColors.shadow} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${idPrefix}body`}>
            <Path d={shape.body} />
          </ClipPath>
          <ClipPath id={`${idPrefix}windows`}>
            <Path d={shape.windows} />
          </ClipPath>
        </Defs>

        <Ellipse cx={160} cy={GROUND_Y - 2} rx={160} ry={9} fill={getUrl('shadow')} />
        <Path d={shape.body} fill={getUrl('paint')} />
        <G clipPath={getUrl('body')} fill="none">
          {shape.twoTone ? <Path d={shape.twoTone} fill={getUrl('twoTone')} /> : null}
          <Path d={shape.reflection} fill={carColors.highlight} opacity={0.1} />
          <Path d={shape.shoulder} stroke={carColors.highlight} strokeWidth={0.9} opacity={0.5} />
          <Path d={shape.seams} stroke={carColors.shadow} strokeWidth={0.7} opacity={0.5} />
          <Path d={shape.windshields} fill={getUrl('glass')} />
          <Path d={shape.plastic} fill={carColors.plastic} />
          <Path d={shape.body} stroke={carColors.highlight} strokeWidth={1.6} opacity={0.3} />
          <Path d={shape.headlight} fill={carColors.headlight} stroke={carColors.plastic} strokeWidth={0.9} />
          <Path d={shape.taillight} fill={carColors.taillight} />
          {shape.axleXs.map((axleX) => (
            <Circle key={axleX} cx={axleX} cy={GROUND_Y - radius} r={radius + 2.6} fill={carColors.shadow} />
          ))}
        </G>

        <Path d={shape.windows} fill={getUrl('glass')} />
        <G clipPath={getUrl('windows')}>
          <Path d={GLASS_GLARE} fill={carColors.highlight} opacity={0.09} />
          <Path d={shape.pillars} fill={carColors.shadow} />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={shape.windows}
            stroke={shape.hasChromeFrame ? carColors.chrome : carColors.plastic}
            strokeWidth={1.1}
          />
          <Path d={shape.chrome} stroke={carColors.chrome} strokeWidth={1.7} />
        </G>
        <Path d={shape.mirror} fill={paint[1]} stroke={paint[3]} strokeWidth={0.6} />
        {shape.axleXs.map((axleX) => (
          <CarWheel key={axleX} axleX={axleX} {...shape.wheel} />
        ))}
      </Svg>
    </View>
  );
});
