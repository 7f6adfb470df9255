import Svg, { Path } from 'react-native-svg';
import { MARKER_SIZE, type MarkerShape } from '@/components/map/marker-shapes';

const VIEW_BOX = `${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}`;

export function MarkerIcon({ shape }: { shape: MarkerShape }) {
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={VIEW_BOX}>
      {shape.map(({ path, fill }) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
