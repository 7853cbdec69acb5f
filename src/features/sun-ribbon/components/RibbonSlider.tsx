import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { clampValue } from '../../../domain/units/measures';
import { fontScaleLimits, radii, sizes, spacing, typography } from '../../../shared/theme/metrics';
import { usePlanColors } from '../../../shared/theme/planColors';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { IconButton } from '../../../shared/ui/IconButton';
import { Column, Row } from '../../../shared/ui/Stack';

const TRACK_HEIGHT = 10;
const THUMB_SIZE = 24;
/** The number of VoiceOver swipes from one end of a slider to the other. */
const VOICE_OVER_STEP_COUNT = 24;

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

/** On iOS, the library's container hides its slider from VoiceOver and forwards no adjustment to it. */
function buildVoiceOverProps({ label, value, maxValue, valueText, onChange }: RibbonSliderProps): ViewProps {
  const step = Math.round(maxValue / VOICE_OVER_STEP_COUNT);
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: valueText },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onChange(clampValue(value + (actionName === 'increment' ? step : -step), 0, maxValue)),
  };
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
      <Column isFlexible {...(Platform.OS === 'ios' && buildVoiceOverProps(props))}>
        <View style={[styles.track, { backgroundColor: planColors.shadedTrack }]}>{props.children}</View>
        <Slider
          // React Native translates `aria-*` only on its own components, so Android needs these two.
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
        <Row isSpread gap="xxs" style={styles.captions}>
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
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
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
  // The captions tuck under the thumb, inside the slider's touch target, and keep their height when empty.
  captions: {
    minHeight: typography.micro.lineHeight,
    marginTop: (THUMB_SIZE - sizes.touchTarget) / 2,
    marginHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
});
