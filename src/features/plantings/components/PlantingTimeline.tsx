import { getSeasonRange } from '../../../domain/dates/season';
import type { Task } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { buildPhaseSpans, formatPhaseSummary } from '../../../shared/plantings/phaseSpans';
import { SeasonAxis, SeasonBar, SeasonLegend } from '../../../shared/sowing/SeasonBar';
import { fitAxis } from '../../../shared/sowing/seasonBarLayout';
import { Column } from '../../../shared/ui/Stack';
import { selectGardenClimate } from '../../../store/climateSelectors';
import { selectHemisphere } from '../../../store/gardenSelectors';

interface PlantingTimelineProps {
  season: number;
  harvestWindowDays: number;
  tasks: readonly Task[];
}

export function PlantingTimeline({ season, harvestWindowDays, tasks }: PlantingTimelineProps) {
  const climate = useAppState(selectGardenClimate);
  const hemisphere = useAppState(selectHemisphere);
  const today = useAppState((state) => state.today);
  const spans = buildPhaseSpans(harvestWindowDays, tasks);
  const [firstPhase, lastPhase] = [spans.at(0), spans.at(-1)];
  if (!firstPhase || !lastPhase) {
    return null;
  }
  const dates = { startDate: firstPhase.startDate, endDate: lastPhase.endDate };
  const axis = fitAxis(getSeasonRange(hemisphere, season), dates);
  return (
    <Column gap="xs">
      <SeasonBar
        axis={axis}
        lanes={[spans]}
        climate={climate}
        today={today}
        label={formatPhaseSummary(spans)}
      />
      <SeasonAxis axis={axis} />
      <SeasonLegend items={spans} climate={climate} />
    </Column>
  );
}
