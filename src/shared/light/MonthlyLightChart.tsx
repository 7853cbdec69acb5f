import { StyleSheet } from 'react-native';
import { LIGHT_CLASSES } from '../../domain/sun/lightClass';
import { Column, Row } from '../ui/Stack';
import { LightBadge } from './LightBadge';
import { MonthlyLightBars } from './MonthlyLightBars';

const PLOT_HEIGHT = 132;

/** Twelve bars of effective hours, coloured by light class, with their legend. */
export function MonthlyLightChart({ monthlyHours }: { monthlyHours: readonly number[] }) {
  return (
    <Column gap="md">
      <MonthlyLightBars monthlyHours={monthlyHours} plotHeight={PLOT_HEIGHT} />
      <Row aria-hidden isWrapping gap="xs" style={styles.legend}>
        {LIGHT_CLASSES.map((lightClass) => (
          <LightBadge key={lightClass} lightClass={lightClass} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: 'center' } });
