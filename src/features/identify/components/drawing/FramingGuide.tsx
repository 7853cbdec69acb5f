import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { framingColors } from '../../../../shared/theme/framingColors';
import { Backdrop, DistantLeaf, Flower } from './PlantShapes';

const WIDTH = 360;
const HEIGHT = 240;

/** The centre square is the part of a photo that the recognition models see. */
const FRAME_PATH =
  'M114 20H246A20 20 0 0 1 266 40V172A20 20 0 0 1 246 192H114A20 20 0 0 1 94 172V40A20 20 0 0 1 114 20Z';
const OUTSIDE_FRAME_PATH = `M0 0H${WIDTH}V${HEIGHT}H0Z${FRAME_PATH}`;
const CORNERS_PATH =
  'M94 56V40A20 20 0 0 1 114 20H130M230 20H246A20 20 0 0 1 266 40V56' +
  'M266 156V172A20 20 0 0 1 246 192H230M130 192H114A20 20 0 0 1 94 172V156';
const FOCUS_MARKS_PATH = 'M180 20V28M180 184V192M94 106H102M258 106H266';

const SUN_SPOTS = [
  { cx: 118, cy: 52, r: 20 },
  { cx: 140, cy: 30, r: 9 },
  { cx: 250, cy: 66, r: 13 },
  { cx: 238, cy: 40, r: 7 },
  { cx: 30, cy: 34, r: 26 },
  { cx: 322, cy: 28, r: 18 },
];

const DISTANT_LEAF_TRANSFORMS = [
  'translate(8 240) rotate(12) scale(2)',
  'translate(70 250) rotate(-14) scale(1.7)',
  'translate(120 250) rotate(-10) scale(1.6)',
  'translate(236 255) rotate(14) scale(1.8)',
  'translate(300 250) rotate(-8) scale(1.5)',
  'translate(356 240) rotate(-16) scale(2.1)',
];

export const FramingGuide = memo(function FramingGuide() {
  const { t } = useTranslation('identify');
  return (
    <View accessible role="img" aria-label={t('guide.drawing')} style={styles.guide}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
        <Backdrop width={WIDTH} height={HEIGHT} />
        {SUN_SPOTS.map((spot) => (
          <Circle key={spot.cx} {...spot} fill={framingColors.sunlight} opacity={0.16} />
        ))}
        {DISTANT_LEAF_TRANSFORMS.map((transform) => (
          <DistantLeaf key={transform} transform={transform} />
        ))}
        <Flower color="white" transform="translate(48 104) rotate(-10) scale(0.55)" />
        <Flower color="violet" transform="translate(16 176) rotate(8) scale(0.42)" />
        <Flower color="orange" transform="translate(316 132) rotate(9) scale(0.6)" />
        <Flower transform="translate(180 96) scale(1.08)" />

        <Path d={OUTSIDE_FRAME_PATH} fillRule="evenodd" fill={framingColors.shade} opacity={0.5} />
        <G fill="none" strokeLinecap="round">
          <Path d={FRAME_PATH} stroke={framingColors.viewfinder} opacity={0.35} />
          <Path d={CORNERS_PATH} stroke={framingColors.viewfinder} strokeWidth={4} />
          <Path d={FOCUS_MARKS_PATH} stroke={framingColors.focusMark} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ guide: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
