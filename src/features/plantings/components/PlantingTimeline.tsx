import { useTranslation } from 'react-i18next';
import { getSeasonRange } from '../../../domain/dates/season';
import { listPlantingPhases, type PlantingPhase } from '../../../domain/plantings/plantingPhases';
import type { Task } from '../../../domain/records/planting';
import { formatDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { SeasonAxis, SeasonBar, SeasonLegend } from '../../../shared/sowing/SeasonBar';
import { fitAxis } from '../../../shared/sowing/seasonBarLayout';
import type { AccentName } from '../../../shared/theme/colors';
import { Column } from '../../../shared/ui/Stack';
import { selectGardenClimate } from '../../../store/climateSelectors';
import { selectHemisphere } from '../../../store/gardenSelectors';

const PHASE_ACCENTS: Record<PlantingPhase['name'], AccentName> = {
  indoors: 'purple',
  growing: 'green',
  harvest: 'yellow',
};

interface PlantingTimelineProps {
  season: number;
  harvestWindowDays: number;
  tasks: readonly Task[];
}

export function PlantingTimeline({ season, harvestWindowDays, tasks }: PlantingTimelineProps) {
  const { t } = useTranslation('plantings');
  const climate = useAppState(selectGardenClimate);
  const hemisphere = useAppState(selectHemisphere);
  const today = useAppState((state) => state.today);
  const phases = listPlantingPhases(harvestWindowDays, tasks);
  const [firstPhase, lastPhase] = [phases.at(0), phases.at(-1)];
  if (!firstPhase || !lastPhase) {
    return null;
  }
  const dates = { startDate: firstPhase.startDate, endDate: lastPhase.endDate };
  const axis = fitAxis(getSeasonRange(hemisphere, season), dates);
  const spans = phases.map((phase) => ({
    ...phase,
    accent: PHASE_ACCENTS[phase.name],
    label: t(`phases.${phase.name}`),
  }));
  const summary = spans
    .map(({ label, startDate, endDate }) =>
      t('phases.summary', { label, start: formatDay(startDate), end: formatDay(endDate) }),
    )
    .join(' ');
  return (
    <Column gap="xs">
      <SeasonBar axis={axis} lanes={[spans]} climate={climate} today={today} label={summary} />
      <SeasonAxis axis={axis} />
      <SeasonLegend items={spans} climate={climate} />
    </Column>
  );
}
