import { Circle, G, Path, Rect } from 'react-native-svg';
import type { WelcomeColors } from '../../../shared/theme/welcomeColors';

// Each plant is drawn upward from its own origin, on the soil.
const LEAF = 'M0 0C-7-7-7-19 0-27C7-19 7-7 0 0z';
const SOIL_Y = 358;

interface PlantProps {
  colors: WelcomeColors;
}

/** A part of `WelcomeScene`, in its coordinates. */
export function RaisedBed({ colors }: PlantProps) {
  return (
    <>
      <Path d="M84 384h222l-22 22H48z" fill={colors.shadow} opacity={0.22} />
      <Path d="M102 342h186l20 24H82z" fill={colors.timberShade} />
      <Path d="M106 346h178l14 18H92z" fill={colors.soil} />
      <G transform={`translate(120 ${SOIL_Y})`}>
        <Seedling colors={colors} />
      </G>
      <G transform={`translate(162 ${SOIL_Y})`}>
        <Lettuce colors={colors} />
      </G>
      <G transform={`translate(207 ${SOIL_Y})`}>
        <Carrot colors={colors} />
      </G>
      <G transform={`translate(256 ${SOIL_Y})`}>
        <TomatoPlant colors={colors} />
      </G>
      <Rect x={82} y={364} width={226} height={30} rx={3} fill={colors.timber} />
      <Path d="M82 378h226v2H82zM80 362h11v34H80zM299 362h11v34h-11z" fill={colors.timberShade} />
    </>
  );
}

function Seedling({ colors }: PlantProps) {
  return (
    <>
      <Path d="M0 0v-14" stroke={colors.leaf} strokeWidth={2.5} strokeLinecap="round" />
      <Path d={LEAF} transform="translate(0 -12) rotate(-55) scale(0.65)" fill={colors.leaf} />
      <Path d={LEAF} transform="translate(0 -13) rotate(48) scale(0.75)" fill={colors.leafLight} />
    </>
  );
}

function Lettuce({ colors }: PlantProps) {
  return (
    <>
      {[-66, -34, 0, 34, 66].map((angleDeg) => (
        <Path key={angleDeg} d={LEAF} transform={`rotate(${angleDeg}) scale(1.7 1.1)`} fill={colors.leaf} />
      ))}
      {[-32, 0, 32].map((angleDeg) => (
        <Path
          key={angleDeg}
          d={LEAF}
          transform={`rotate(${angleDeg}) scale(1.2 0.8)`}
          fill={colors.leafLight}
        />
      ))}
    </>
  );
}

function Carrot({ colors }: PlantProps) {
  return (
    <>
      {[-26, 26, 0].map((angleDeg) => (
        <Path
          key={angleDeg}
          d={LEAF}
          transform={`translate(0 -8) rotate(${angleDeg}) scale(0.9 1.55)`}
          fill={angleDeg === 0 ? colors.leafLight : colors.leaf}
        />
      ))}
      <Path d="M-7 1C-9-14 9-14 7 1z" fill={colors.carrot} />
    </>
  );
}

function TomatoPlant({ colors }: PlantProps) {
  return (
    <>
      <Path d="M4 0v-98" stroke={colors.timber} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M0 0q-5-22 0-40t0-38" fill="none" stroke={colors.leaf} strokeWidth={3} strokeLinecap="round" />
      {[-14, -40, -64].map((y) => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Path d={LEAF} transform="translate(-1 0) rotate(-62)" fill={colors.leaf} />
          <Path d={LEAF} transform="translate(0 -9) rotate(56)" fill={colors.leafLight} />
        </G>
      ))}
      <G fill={colors.tomato}>
        <Circle cx={11} cy={-16} r={7} />
        <Circle cx={-10} cy={-34} r={6.5} />
        <Circle cx={11} cy={-44} r={5.5} />
      </G>
    </>
  );
}
