import type { PaidFeature } from '../../shared/billing/paidFeatures';
import type { PageName } from '../../shared/navigation/routes';
import type { AppState } from '../../store/appContext';
import {
  selectFitFigure,
  selectLadderFigure,
  selectLeaderboardFigure,
  selectLearnedDtmFigure,
  selectRotationFigure,
  selectSeedLotFigure,
  type ToolFigure,
} from './toolFigures';

interface ToolDefinition {
  pageName: PageName;
  /** The tool's section of the `tools` namespace. */
  textKey: string;
  /** Illustrates the tile when the figure names no crop. */
  cropId: string;
  selectFigure(state: AppState): ToolFigure | null;
}

/** In the order of the Tools tab. */
// prettier-ignore
export const TOOLS = {
  fitCheck:         { pageName: 'FitCheck',         textKey: 'fit',         cropId: 'sunflower', selectFigure: selectFitFigure },
  successionLadder: { pageName: 'SuccessionLadder', textKey: 'ladder',      cropId: 'lettuce',   selectFigure: selectLadderFigure },
  rotationGuard:    { pageName: 'RotationGuard',    textKey: 'rotation',    cropId: 'beetroot',  selectFigure: selectRotationFigure },
  leaderboard:      { pageName: 'Leaderboard',      textKey: 'leaderboard', cropId: 'tomato',    selectFigure: selectLeaderboardFigure },
  learnedDtm:       { pageName: 'LearnedDtm',       textKey: 'learned',     cropId: 'carrot',    selectFigure: selectLearnedDtmFigure },
  seedLots:         { pageName: 'SeedLots',         textKey: 'seedLots',    cropId: 'pea',       selectFigure: selectSeedLotFigure },
} as const satisfies Partial<Record<PaidFeature, ToolDefinition>>;

export type ToolName = keyof typeof TOOLS;

export const TOOL_NAMES = Object.keys(TOOLS) as ToolName[];
