import { createSelector } from 'reselect';
import { mean } from 'simple-statistics';
import { formatSeason } from '../../domain/dates/season';
import { countFittingBeds } from '../../domain/tools/fitCheck';
import { computeGerminationRate } from '../../domain/tools/seedLots';
import { DEFAULT_INTERVAL_DAYS, planLadder } from '../../domain/tools/successionLadder';
import { i18n } from '../../i18n/i18n';
import type { AppState } from '../../store/appContext';
import { selectGardenClimate } from '../../store/climateSelectors';
import { selectCropsById } from '../../store/cropSelectors';
import { selectSeedLots } from '../../store/seedLotSelectors';
import {
  selectDtmComparisons,
  selectFitCheck,
  selectLeaderboards,
  selectRotationConflictCount,
  selectSuggestedLadderCrops,
} from '../../store/toolSelectors';
import { formatPercent, formatYield } from './toolText';

/** A tool's headline on the Tools tab. Each selector below returns null until its tool has data. */
export interface ToolFigure {
  value: string;
  caption: string;
  cropId?: string;
  isWarning?: boolean;
}

const t = i18n.getFixedT(null, 'tools');

export const selectFitFigure = createSelector(
  [(state: AppState) => selectFitCheck(state, { tagRating: 'full', crop: null, plantingDate: state.today })],
  (fitCheck): ToolFigure | null =>
    fitCheck && fitCheck.bedFits.length > 0
      ? { value: t('fit.bedCount', { count: countFittingBeds(fitCheck) }), caption: t('fit.overviewCaption') }
      : null,
);

export const selectLadderFigure = createSelector(
  [selectGardenClimate, selectSuggestedLadderCrops, (state: AppState) => state.today],
  (climate, [crop], today): ToolFigure | null => {
    const intervalDays = DEFAULT_INTERVAL_DAYS;
    const ladder = climate && planLadder({ climate, crop, intervalDays, today });
    if (!ladder) {
      return null;
    }
    const season = formatSeason(climate.hemisphere, ladder.season);
    return {
      value: t('ladder.sowingCount', { count: ladder.outdoorDates.length }),
      caption: t('ladder.overviewCaption', { crop: crop.name, intervalDays, season }),
      cropId: crop.id,
    };
  },
);

export const selectRotationFigure = createSelector(
  [selectRotationConflictCount, (state: AppState) => state.records.plantings.length > 0],
  (count, hasPlantings): ToolFigure | null =>
    hasPlantings
      ? {
          value: t('rotation.repeatCount', { count }),
          caption: t('rotation.repeatCaption', { count }),
          isWarning: count > 0,
        }
      : null,
);

export const selectLeaderboardFigure = createSelector(
  [selectLeaderboards, selectCropsById, (state: AppState) => state.settings.units],
  ([leaderboard], cropsById, units): ToolFigure | null => {
    const crop = leaderboard && cropsById.get(leaderboard.cropId);
    if (!crop) {
      return null;
    }
    const [{ variety, yieldPerPlanting }] = leaderboard.results;
    const amount = formatYield(yieldPerPlanting, leaderboard.unit, units);
    return {
      value: variety ?? crop.name,
      caption: t('leaderboard.overviewCaption', { crop: crop.name, amount }),
      cropId: crop.id,
    };
  },
);

export const selectLearnedDtmFigure = createSelector(
  [selectDtmComparisons],
  ({ length: count }): ToolFigure | null =>
    count > 0 ? { value: t('learned.varietyCount', { count }), caption: t('learned.overviewCaption') } : null,
);

export const selectSeedLotFigure = createSelector([selectSeedLots], (seedLots): ToolFigure | null =>
  seedLots.length > 0
    ? {
        value: formatPercent(mean(seedLots.map(computeGerminationRate))),
        caption: t('seedLots.overviewCaption', { count: seedLots.length }),
      }
    : null,
);
