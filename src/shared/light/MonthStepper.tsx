import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMidsummerMonthIndex } from '../../domain/sun/lightClass';
import { MONTH_INDEXES } from '../../domain/sun/sunSamples';
import { selectHemisphere } from '../../store/gardenSelectors';
import { formatMonth } from '../format/dateText';
import { useAppState } from '../hooks/useAppContext';
import { radii } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

const MONTH_COUNT = MONTH_INDEXES.length;

/** The state of a `MonthStepper`, starting at midsummer. */
export function useMonthIndex() {
  return useState(getMidsummerMonthIndex(useAppState(selectHemisphere)));
}

interface MonthStepperProps {
  /** Tells a screen reader what the month applies to. */
  subject: string;
  monthIndex: number;
  onChange(monthIndex: number): void;
}

export function MonthStepper({ subject, monthIndex, onChange }: MonthStepperProps) {
  const { t } = useTranslation('light');
  const styles = useStyles();
  const stepMonth = (step: number) => onChange((monthIndex + step + MONTH_COUNT) % MONTH_COUNT);
  return (
    <Row isSpread style={styles.track}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('monthStepper.previous', { subject })}
        onPress={() => stepMonth(-1)}
      />
      <AppText variant="bodyStrong" aria-live="polite">
        {formatMonth(monthIndex)}
      </AppText>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('monthStepper.next', { subject })}
        onPress={() => stepMonth(1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.tile, backgroundColor: colors.inset },
}));
