import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import type { FrostKind } from '../../../domain/records/garden';
import type { AccentName } from '../../../shared/theme/colors';
import { fontScaleLimits, radii, spacing } from '../../../shared/theme/metrics';
import { createStyles, useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { GradientFill } from '../../../shared/ui/GradientFill';

const BAR_HEIGHT = 12;
const DATE_MARK_SIZE = 18;
const TODAY_LABEL_WIDTH = 56;
/** Where the card's earlier and later date sit along the bar. */
const START_FRACTION = 0.14;
const END_FRACTION = 0.86;
const GRADIENT_OFFSETS = [START_FRACTION, 0.5, END_FRACTION];

const GRADIENT_ACCENTS: Record<FrostKind, AccentName[]> = {
  spring: ['blue', 'yellow', 'green'],
  autumn: ['green', 'yellow', 'blue'],
};

function toPercent(progress: number): DimensionValue {
  return `${100 * (START_FRACTION + progress * (END_FRACTION - START_FRACTION))}%`;
}

interface FrostRangeBarProps {
  kind: FrostKind;
  /** 0 on the earlier date and 1 on the later one; null when today is outside them. */
  todayProgress: number | null;
}

export function FrostRangeBar({ kind, todayProgress }: FrostRangeBarProps) {
  const { t } = useTranslation('climate');
  const { colors } = useTheme();
  const styles = useStyles();
  const gradientColors = GRADIENT_ACCENTS[kind].map((accent) => colors.accents[accent].fill);
  return (
    <View>
      <View style={styles.bar}>
        <GradientFill colors={gradientColors} offsets={GRADIENT_OFFSETS} />
      </View>
      <View style={[styles.dateMark, { left: toPercent(0), backgroundColor: gradientColors.at(0) }]} />
      <View style={[styles.dateMark, { left: toPercent(1), backgroundColor: gradientColors.at(-1) }]} />
      {todayProgress !== null && (
        <View style={[styles.today, { left: toPercent(todayProgress) }]}>
          <View style={styles.todayMark} />
          <AppText variant="micro" maxFontSizeMultiplier={fontScaleLimits.fixedWidth}>
            {t('frost.today')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    height: BAR_HEIGHT,
    marginVertical: (DATE_MARK_SIZE - BAR_HEIGHT) / 2,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  dateMark: {
    position: 'absolute',
    width: DATE_MARK_SIZE,
    height: DATE_MARK_SIZE,
    marginLeft: -DATE_MARK_SIZE / 2,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.text,
  },
  today: {
    alignItems: 'center',
    width: TODAY_LABEL_WIDTH,
    marginLeft: -TODAY_LABEL_WIDTH / 2,
    marginTop: -DATE_MARK_SIZE,
    marginBottom: -spacing.xs,
  },
  todayMark: {
    width: 3,
    height: DATE_MARK_SIZE + spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
}));
