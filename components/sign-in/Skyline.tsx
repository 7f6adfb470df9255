import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '@/constants/theme';

const WIDTH = 350;
const HEIGHT = 170;

const BUILDINGS = {
  university:
    'M4 170v-52h6v-12l3-7 3 7v12h10V98h6V80h6V64h5V54h3l2-34 2 34h3v10h5v16h6v18h6v20h10v-12l3-7 3 7v12h6v52z',
  kremlinWall: 'M92 170v-48h4v4h4v-4h4v4h4v-4h4v4h4v44zM144 170v-44h4v-4h4v4h4v-4h4v48z',
  spasskayaTower: 'M116 170V96l2-8 2 8h2V74l2-4v-8l6-30 6 30v8l2 4v22h2l2-8 2 8v74z',
  cathedral:
    'M160 170v-52h4v-18c-7-8 1-13 5-21 4 8 12 13 5 21v12h5V88l6-24c-4-5 0-7 2-13 2 6 6 8 2 13l6 24v24h5v-16c-7-8 1-13 5-21 4 8 12 13 5 21v22h5v52z',
  televisionTower: 'M215 170l13-40 2-62h-2V56h3l.5-16 1-38 1 38 .5 16h3v12h-2l2 62 13 40z',
  businessCenter:
    'M250 170V92l16-8v86zM269 170V66h5V54h12v116zM289 170V60l19-24v134zM311 170c5-30-4-62 1-96h15c-5 34 4 66-1 96zM330 170v-68h16v68z',
};

const STARS = [
  [22, 40],
  [84, 30],
  [100, 62],
  [166, 22],
  [206, 38],
  [266, 20],
  [334, 44],
];

/** Moscow's landmarks at night. */
export function Skyline({ width }: { width: number }) {
  const gradientId = useId();
  return (
    <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={HEIGHT} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.link} stopOpacity={0.55} />
          <Stop offset={0.65} stopColor={colors.cobalt} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.cobalt} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={Object.values(BUILDINGS).join('')} fill={`url(#${gradientId})`} />
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={0.9} fill={colors.link} opacity={0.5} />
      ))}
      <Path d="M130 22l1.5 3.6 3.9.3-3 2.5 1 3.8-3.4-2-3.4 2 1-3.8-3-2.5 3.9-.3z" fill={colors.gold} />
    </Svg>
  );
}
