import { View } from 'react-native';
import { fontScaleLimits, radii, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from './AppText';
import { SlidingPill } from './SlidingPill';
import { Touchable } from './Touchable';

const PILL_INSET = 4;

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `tabs` switches the view below it; `radio` sets a value. */
  kind?: 'tabs' | 'radio';
}

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
  kind = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedIndex = choices.findIndex((choice) => choice.value === value);
  return (
    <View role={kind === 'tabs' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <SlidingPill selectedIndex={selectedIndex} itemCount={choices.length} style={styles.pill} />
      )}
      {choices.map((choice, index) => {
        const isSelected = index === selectedIndex;
        const stateProps =
          kind === 'tabs'
            ? ({ role: 'tab', 'aria-selected': isSelected } as const)
            : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={choice.label}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
            {...stateProps}
          >
            <AppText
              variant="label"
              tone={isSelected ? 'onPrimary' : 'default'}
              align="center"
              maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.tile, backgroundColor: colors.segmentTrack },
  pill: { margin: PILL_INSET, borderRadius: radii.tile - PILL_INSET, backgroundColor: colors.primary },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
}));
