import { Circle, G, Path } from 'react-native-svg';
import { carColors } from '@/constants/vehicle-colors';
import { GROUND_Y, type WheelShape } from './car-shapes';

function createSpokesPath(spokeCount: number, length: number): string {
  return Array.from({ length: spokeCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / spokeCount;
    return `M0 0L${(Math.sin(angle) * length).toFixed(2)} ${(-Math.cos(angle) * length).toFixed(2)}`;
  }).join('');
}

export function CarWheel({
  axleX,
  radius,
  rimRatio,
  spokeCount,
  spokeWidth,
}: WheelShape & { axleX: number }) {
  const rimRadius = radius * rimRatio;
  return (
    <G transform={`translate(${axleX} ${GROUND_Y - radius})`}>
      <Circle r={radius - 0.4} fill={carColors.tire} stroke={carColors.tireEdge} strokeWidth={0.8} />
      <Circle r={rimRadius} fill={carColors.shadow} />
      <Circle r={rimRadius * 0.68} fill={carColors.tireEdge} />
      <Path d={createSpokesPath(spokeCount, rimRadius)} stroke={carColors.alloy} strokeWidth={spokeWidth} />
      <Path
        d={createSpokesPath(spokeCount, rimRadius)}
        stroke={carColors.chrome}
        strokeWidth={spokeWidth / 2}
      />
      <Circle r={rimRadius} fill="none" stroke={carColors.chrome} strokeWidth={1.1} />
      <Circle r={3.8} fill={carColors.chrome} />
      <Circle r={2} fill={carColors.plastic} />
    </G>
  );
}
