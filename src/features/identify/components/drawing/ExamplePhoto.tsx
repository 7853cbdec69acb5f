import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { framingColors } from '../../../../shared/theme/framingColors';
import { radii, spacing } from '../../../../shared/theme/metrics';
import { createStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { Backdrop, Flower, Leaf, Stem } from './PlantShapes';

const SIDE = 160;
const DISPLAY_SIDE = 56;

export const PHOTO_FAULTS = ['distant', 'crowded', 'leavesOnly', 'dark'] as const;
type SceneName = (typeof PHOTO_FAULTS)[number] | 'wellFramed';

const wellFramedFlower = <Flower transform="translate(80 72) scale(1.05)" />;

const SCENES: Record<SceneName, ReactNode> = {
  wellFramed: wellFramedFlower,
  distant: (
    <G>
      <Flower transform="translate(62 72) scale(0.3)" />
      <Rect y={112} width={SIDE} height={SIDE} fill={framingColors.distantLeaf} />
    </G>
  ),
  crowded: (
    <G>
      <Flower color="white" transform="translate(38 40) scale(0.6)" />
      <Flower color="orange" transform="translate(122 46) scale(0.62)" />
      <Flower transform="translate(84 86) scale(0.6)" />
      <Flower color="violet" transform="translate(34 118) scale(0.58)" />
    </G>
  ),
  leavesOnly: (
    <G transform="translate(80 60)">
      <Stem transform="scale(0.9)" />
      <Leaf transform="rotate(-36) scale(0.8)" />
      <Leaf transform="translate(1 14) rotate(40) scale(0.9)" />
    </G>
  ),
  dark: (
    <G>
      {wellFramedFlower}
      <Rect width={SIDE} height={SIDE} fill={framingColors.shade} opacity={0.74} />
    </G>
  ),
};

/** Decorative: the tip beside it says the same in words. */
export const ExamplePhoto = memo(function ExamplePhoto({ scene }: { scene: SceneName }) {
  const styles = useStyles();
  const isGood = scene === 'wellFramed';
  return (
    <View aria-hidden>
      <View style={styles.photo}>
        <Svg width={DISPLAY_SIDE} height={DISPLAY_SIDE} viewBox={`0 0 ${SIDE} ${SIDE}`}>
          <Backdrop width={SIDE} height={SIDE} />
          {SCENES[scene]}
        </Svg>
      </View>
      <View style={styles.mark}>
        <Icon name={isGood ? 'check-circle' : 'close-circle'} tone={isGood ? 'green' : 'red'} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  photo: { borderRadius: radii.chip, overflow: 'hidden' },
  mark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.cardGradient[1],
  },
}));
