import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convertToMetric, LENGTH_UNITS } from '../../../domain/units/measures';
import { formatLength } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { fontScaleLimits, spacing } from '../../../shared/theme/metrics';
import { createStyles } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';

const MAX_BAR_WIDTH = 56;

/** Returns the largest 1, 2 or 5 times a power of ten that is at most `limit`. */
function roundDownToNiceNumber(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return ([5, 2].find((digit) => digit * magnitude <= limit) ?? 1) * magnitude;
}

export function ScaleBar({ dpPerMeter }: { dpPerMeter: number }) {
  const { t } = useTranslation('sunRibbon');
  const styles = useStyles();
  const units = useAppState((state) => state.settings.units);
  const unit = LENGTH_UNITS[units];
  const lengthM = convertToMetric(
    roundDownToNiceNumber(MAX_BAR_WIDTH / dpPerMeter / unit.metricPerUnit),
    unit,
  );
  const length = formatLength(lengthM, units);
  return (
    <View accessible role="img" aria-label={t('scale', { length })}>
      <AppText variant="micro" tone="secondary" maxFontSizeMultiplier={fontScaleLimits.fixedWidth}>
        {length}
      </AppText>
      <View style={[styles.bar, { width: lengthM * dpPerMeter }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { height: spacing.xs + 1, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
