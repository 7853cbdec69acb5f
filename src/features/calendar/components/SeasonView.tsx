import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listSeasonPlantings } from '../../../domain/calendar/seasonPlantings';
import { formatSeason, getSeasonRange } from '../../../domain/dates/season';
import type { Bed } from '../../../domain/records/bed';
import { groupBy } from '../../../domain/records/collections';
import type { Planting } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { listPhaseLegendItems } from '../../../shared/plantings/phaseSpans';
import { SeasonAxis, SeasonLegend } from '../../../shared/sowing/SeasonBar';
import { spacing } from '../../../shared/theme/metrics';
import { Card } from '../../../shared/ui/Card';
import { ScreenList } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';
import { StateCard } from '../../../shared/ui/StateCard';
import { selectGardenClimate } from '../../../store/climateSelectors';
import { selectCurrentSeason, selectHemisphere } from '../../../store/gardenSelectors';
import { selectTasksByPlantingId } from '../../../store/plantingSelectors';
import { PeriodStepper } from './PeriodStepper';
import { SeasonRow } from './SeasonRow';

type SeasonListRow = (Bed & { plantingCount: number }) | Planting;

function useSeasonRows(season: number) {
  const hemisphere = useAppState(selectHemisphere);
  const beds = useAppState((state) => state.records.beds);
  const plantings = useAppState((state) => state.records.plantings);
  const tasksByPlantingId = useAppState(selectTasksByPlantingId);
  const axis = useMemo(() => getSeasonRange(hemisphere, season), [hemisphere, season]);

  const rows = useMemo(() => {
    const plantingsByBedId = groupBy(
      listSeasonPlantings(plantings, tasksByPlantingId, season, axis),
      ({ bedId }) => bedId,
    );
    return beds.flatMap((bed): SeasonListRow[] => {
      const bedPlantings = plantingsByBedId.get(bed.id);
      return bedPlantings ? [{ ...bed, plantingCount: bedPlantings.length }, ...bedPlantings] : [];
    });
  }, [axis, beds, plantings, season, tasksByPlantingId]);

  return { axis, rows, seasonName: formatSeason(hemisphere, season) };
}

export function SeasonView() {
  const { t } = useTranslation('calendar');
  const climate = useAppState(selectGardenClimate);
  const [season, setSeason] = useState(useAppState(selectCurrentSeason));
  const { axis, rows, seasonName } = useSeasonRows(season);

  function renderRow({ item }: { item: SeasonListRow }) {
    if (!('plantingCount' in item)) {
      return <SeasonRow plantingId={item.id} axis={axis} />;
    }
    return (
      <Column gap="sm">
        <SectionHeading title={item.name} detail={t('plantingCount', { count: item.plantingCount })} />
        <View style={styles.axis}>
          <SeasonAxis axis={axis} />
        </View>
      </Column>
    );
  }

  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <Card style={styles.header}>
          <PeriodStepper
            title={t('seasonTitle', { season: seasonName })}
            previousLabel={t('previousSeason')}
            nextLabel={t('nextSeason')}
            onStep={(offset) => setSeason(season + offset)}
          />
          <View style={styles.legend}>
            <SeasonLegend items={listPhaseLegendItems()} climate={climate} />
          </View>
        </Card>
      }
      ListEmptyComponent={
        <StateCard icon="chart-timeline" title={t('emptySeason.title')} message={t('emptySeason.message')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, padding: spacing.sm },
  legend: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  // Matches the padding of the cards below, so that the month initials line up with their bars.
  axis: { paddingHorizontal: spacing.lg, marginBottom: -spacing.sm },
});
