import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fontScaleLimits, radii, sizes, spacing } from '../../../shared/theme/metrics';
import { usePlanColors } from '../../../shared/theme/planColors';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { IconButton } from '../../../shared/ui/IconButton';
import { Column, Row } from '../../../shared/ui/Stack';

const TRACK_HEIGHT = 10;
const THUMB_SIZE = 24;

interface RibbonSliderProps {
  label: string;
  value: number;
  maxValue: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  onChange(value: number): void;
  /** Spread evenly under the track. */
  captions: string[];
  playLabel: string;
  isPlaying: boolean;
  onTogglePlayback(): void;
  /** Fills the track. */
  children: ReactNode;
}

export function RibbonSlider(props: RibbonSliderProps) {
  const { label, value, maxValue, valueText, onChange, captions, playLabel, isPlaying } = props;
  const { t } = useTranslation('sunRibbon');
  const { colors } = useTheme();
  const planColors = usePlanColors();
  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        variant="primary"
        label={isPlaying ? t('pause') : playLabel}
        onPress={props.onTogglePlayback}
      />
      <Column isFlexible>
        <View style={[styles.track, { backgroundColor: planColors.shadedTrack }]}>{props.children}</View>
        <Row isSpread style={styles.captions}>
          {captions.map((caption, index) => (
            <AppText
              key={index}
              variant="micro"
              tone="secondary"
              maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
            >
              {caption}
            </AppText>
          ))}
        </Row>
        <Slider
          // React Native translates `aria-*` only on its own components, so the phone needs these two.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuemin={0}
          aria-valuemax={maxValue}
          aria-valuenow={value}
          value={value}
          maximumValue={maxValue}
          step={1}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          thumbSize={THUMB_SIZE}
          style={styles.slider}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  slider: { height: sizes.touchTarget },
  track: {
    position: 'absolute',
    top: (sizes.touchTarget - TRACK_HEIGHT) / 2,
    left: spacing.sm,
    right: spacing.sm,
    height: TRACK_HEIGHT,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  captions: {
    position: 'absolute',
    top: (sizes.touchTarget + THUMB_SIZE) / 2,
    left: spacing.sm,
    right: spacing.sm,
  },
});
