import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { DateRange } from '../../../domain/dates/season';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { buildPhaseSpans, formatPhaseSummary } from '../../../shared/plantings/phaseSpans';
import { SeasonBar } from '../../../shared/sowing/SeasonBar';
import { radii, sizes, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { PressableCard } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Stack';
import { selectGardenClimate } from '../../../store/climateSelectors';
import { selectPlantingDetails, selectPlantingTasks } from '../../../store/plantingSelectors';
import { formatPlantingName } from '../../../store/plantingText';

export const SeasonRow = memo(function SeasonRow({
  plantingId,
  axis,
}: {
  plantingId: string;
  axis: DateRange;
}) {
  const navigation = useNavigation();
  const details = useAppState(useShallow((state) => selectPlantingDetails(state, plantingId)));
  const tasks = useAppState((state) => selectPlantingTasks(state, plantingId));
  const climate = useAppState(selectGardenClimate);
  const today = useAppState((state) => state.today);
  if (!details) {
    return null;
  }
  const name = formatPlantingName(details);
  const spans = buildPhaseSpans(details.planting.harvestWindowDays, tasks);
  return (
    <PressableCard
      label={`${name}, ${formatPhaseSummary(spans)}`}
      onPress={() => navigation.navigate('Planting', { plantingId })}
      style={styles.card}
    >
      <Row>
        <CropIllustration cropId={details.crop.id} size={sizes.iconLarge} />
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
      </Row>
      <SeasonBar axis={axis} lanes={[spans]} climate={climate} today={today} />
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, borderRadius: radii.tile },
});
