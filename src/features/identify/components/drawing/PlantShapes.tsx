import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../../../shared/hooks/useSvgId';
import { framingColors, type PetalColorName } from '../../../../shared/theme/framingColors';

// Each shape is drawn around its own origin, pointing up, and placed with `transform`.

/** Repeats a path of absolute `x,y` points at four right angles. One path is one native view, not four. */
function repeatAtRightAngles(path: string): string {
  const rotatePath = (source: string) => source.replace(/(-?\d+),(-?\d+)/g, (_, x, y) => `${-y},${x}`);
  const halfPath = path + rotatePath(path);
  return halfPath + rotatePath(rotatePath(halfPath));
}

const BLOSSOM_RADIUS = 55;
const PETAL_LAYER_ANGLES_DEG = [12, 57];
const PETALS_PATH = repeatAtRightAngles(
  'M0,0C-9,-10 -19,-28 -16,-44Q-14,-52 -8,-51Q-5,-57 0,-54Q5,-57 8,-51Q14,-52 16,-44C19,-28 9,-10 0,0Z',
);
const PETAL_VEINS_PATH = repeatAtRightAngles('M0,-14L0,-47M-3,-16Q-8,-32 -8,-45M3,-16Q8,-32 8,-45');
const LEAF_PATH = 'M0 0C-20-10-24-42 0-70C24-42 20-10 0 0Z';
const LEAF_HALF_PATH = 'M0 0C-20-10-24-42 0-70Z';
const LEAF_VEIN_PATH = 'M0 0V-60M0-12L-11-24M0-12L11-24M0-26L-10-38M0-26L10-38M0-40L-6-49M0-40L6-49';

const DISC_RADIUS = 14;
const FLORET_COUNT = 55;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
/** A sunflower spiral of zero-length segments, which round line caps draw as dots. */
const FLORET_PATH = Array.from({ length: FLORET_COUNT }, (_, index) => {
  const radius = (DISC_RADIUS - 2) * Math.sqrt((index + 0.5) / FLORET_COUNT);
  const angleRad = index * GOLDEN_ANGLE_RAD;
  return `M${(radius * Math.cos(angleRad)).toFixed(1)} ${(radius * Math.sin(angleRad)).toFixed(1)}h0.1`;
}).join('');

interface ShapeProps {
  transform?: string;
}

interface FlowerProps extends ShapeProps {
  color?: PetalColorName;
}

function renderStops(colors: string[]) {
  return colors.map((color, index) => (
    <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
  ));
}

export function Backdrop({ width, height }: { width: number; height: number }) {
  const gradientId = useSvgId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {renderStops(framingColors.backdrop)}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </G>
  );
}

export function Leaf({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path d={LEAF_PATH} fill={framingColors.leaf} />
      <Path d={LEAF_HALF_PATH} fill={framingColors.leafLight} />
      <Path
        d={LEAF_VEIN_PATH}
        fill="none"
        stroke={framingColors.leafVein}
        strokeLinecap="round"
        opacity={0.7}
      />
    </G>
  );
}

export function DistantLeaf({ transform }: ShapeProps) {
  return <Path transform={transform} d={LEAF_PATH} fill={framingColors.distantLeaf} opacity={0.7} />;
}

export function Stem({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path
        d="M0 0C6 50-6 90 2 150Q6 200 2 260"
        fill="none"
        stroke={framingColors.stem}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Leaf transform="translate(1 82) rotate(-66) scale(0.92)" />
      <Leaf transform="translate(0 92) rotate(62)" />
    </G>
  );
}

function Blossom({ color }: { color: PetalColorName }) {
  const gradientId = useSvgId();
  const petalColors = framingColors.petals[color];
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={BLOSSOM_RADIUS}>
          {renderStops(petalColors)}
        </RadialGradient>
      </Defs>
      {PETAL_LAYER_ANGLES_DEG.map((angleDeg) => (
        <G
          key={angleDeg}
          transform={`rotate(${angleDeg})`}
          stroke={petalColors[0]}
          strokeWidth={0.6}
          strokeOpacity={0.35}
        >
          <Path d={PETALS_PATH} fill={`url(#${gradientId})`} />
          <Path d={PETAL_VEINS_PATH} fill="none" />
        </G>
      ))}
      <Circle r={DISC_RADIUS} fill={framingColors.disc} stroke={framingColors.discRim} />
      <Path d={FLORET_PATH} stroke={framingColors.floret} strokeWidth={2} strokeLinecap="round" />
    </G>
  );
}

/** The origin is the centre of the blossom. */
export function Flower({ transform, color = 'pink' }: FlowerProps) {
  return (
    <G transform={transform}>
      <Stem />
      <Blossom color={color} />
    </G>
  );
}
