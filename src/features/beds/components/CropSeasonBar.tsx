import { getSeasonRange } from '../../../domain/dates/season';
import type { Crop } from '../../../domain/records/crop';
import { getCropWindows, type SowingContext } from '../../../domain/sowing/cropOutlook';
import { computeLastHarvestDate } from '../../../domain/sowing/sowingDates';
import { getOutdoorMethod } from '../../../domain/sowing/sowingOpportunity';
import { getSowingTraits } from '../../../domain/sowing/sowingTraits';
import { i18n } from '../../../i18n/i18n';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { SeasonAxis, SeasonBar, SeasonLegend } from '../../../shared/sowing/SeasonBar';
import { TASK_ACCENTS } from '../../../shared/theme/accents';
import { Column } from '../../../shared/ui/Stack';
import { METHOD_ACCENTS } from '../windowDates';

/** The neighbouring seasons' windows fill in what crosses the ends of the axis, as on a seed packet. */
function buildLanes({ climate, season }: SowingContext, crop: Crop) {
  const traits = getSowingTraits(crop);
  const method = getOutdoorMethod(traits);
  const windows = getCropWindows(climate, crop, season).map(({ window }) => window);
  const indoorLane = {
    label: i18n.t('sowing:methods.startIndoors'),
    accent: METHOD_ACCENTS.startIndoors,
    ranges: windows.flatMap(({ indoorStartDate: startDate, lastIndoorStartDate: endDate }) =>
      startDate && endDate ? [{ startDate, endDate }] : [],
    ),
  };
  const outdoorLane = {
    label: i18n.t(`sowing:methods.${method}`),
    accent: METHOD_ACCENTS[method],
    ranges: windows.map((window) => ({ startDate: window.outdoorDate, endDate: window.lastSafeSowDate })),
  };
  const harvestLane = {
    label: i18n.t('sowing:legend.harvest'),
    accent: TASK_ACCENTS.harvestStart,
    ranges: (crop.lifecycle === 'perennial' ? [] : windows).map((window) => ({
      startDate: window.harvestStartDate,
      endDate: computeLastHarvestDate(traits, window),
    })),
  };
  return [indoorLane, outdoorLane, harvestLane].filter((lane) => lane.ranges.length > 0);
}

interface CropSeasonBarProps {
  context: SowingContext;
  crop: Crop;
  /** The spoken summary. */
  label: string;
  hasLegend?: boolean;
}

export function CropSeasonBar({ context, crop, label, hasLegend }: CropSeasonBarProps) {
  const today = useAppState((state) => state.today);
  const { climate, season } = context;
  const axis = getSeasonRange(climate.hemisphere, season);
  const lanes = buildLanes(context, crop);
  const spans = lanes.map(({ accent, ranges }) => ranges.map((range) => ({ ...range, accent })));
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <SeasonBar axis={axis} lanes={spans} climate={climate} today={today} label={label} />
        <SeasonAxis axis={axis} />
      </Column>
      {hasLegend && <SeasonLegend items={lanes} climate={climate} />}
    </Column>
  );
}
