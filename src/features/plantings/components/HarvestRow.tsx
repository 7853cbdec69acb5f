import { StyleSheet } from 'react-native';
import type { Harvest } from '../../../domain/records/planting';
import { formatDayOrFullDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { formatHarvestAmount } from '../../../shared/plantings/harvestText';
import { spacing } from '../../../shared/theme/metrics';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';

export function HarvestRow({ harvest, onPress }: { harvest: Harvest; onPress(): void }) {
  const today = useAppState((state) => state.today);
  const units = useAppState((state) => state.settings.units);
  return (
    <Card style={styles.card}>
      <ListRow
        icon="basket-outline"
        accent="yellow"
        title={formatHarvestAmount(harvest, units)}
        subtitle={formatDayOrFullDate(harvest.date, today)}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
