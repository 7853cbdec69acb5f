import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePlanColors } from '../../../shared/theme/planColors';
import { useTheme } from '../../../shared/theme/theme';

const WIDTH = 240;
const HEIGHT = 150;

const SUN_ARC = 'M14 112C26 4 214 4 226 112';
const SUN_RAYS = 'M0-20v-6M0 20v6M-20 0h-6M20 0h6M14-14l4-4M-14 14l-4 4M14 14l4 4M-14-14l-4-4';
const SOIL = 'M62 92h116l20 22H42Z';
const SEEDLING_STEM = 'M0 0v-18';
const SEEDLING_LEAVES = 'M0-14C-3-25-12-28-19-26C-18-17-9-12 0-14ZM0-18C2-30 11-35 20-33C20-23 10-16 0-18Z';
const SEEDLING_TRANSFORMS = [
  'translate(80 106) scale(0.7)',
  'translate(120 107) scale(1.15)',
  'translate(160 106) scale(0.85)',
];

/** A raised bed with three seedlings under the sun's arc. */
export function EmptyBedDrawing() {
  const { accents, inset } = useTheme().colors;
  const { soil, timber } = usePlanColors();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Ellipse cx={120} cy={138} rx={104} ry={10} fill={inset} />
        <Path
          d={SUN_ARC}
          fill="none"
          stroke={accents.yellow.fill}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <G transform="translate(176 44)">
          <Circle r={33} fill={accents.yellow.tint} />
          <Circle r={14} fill={accents.yellow.fill} />
          <Path d={SUN_RAYS} stroke={accents.yellow.fill} strokeWidth={3} strokeLinecap="round" />
        </G>
        <Path d={SOIL} fill={soil} stroke={timber} strokeWidth={4} strokeLinejoin="round" />
        <Rect x={40} y={113} width={160} height={12} rx={3} fill={timber} />
        <Rect x={40} y={126} width={160} height={12} rx={3} fill={timber} />
        {SEEDLING_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d={SEEDLING_STEM} stroke={accents.green.fill} strokeWidth={3} strokeLinecap="round" />
            <Path d={SEEDLING_LEAVES} fill={accents.green.fill} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
