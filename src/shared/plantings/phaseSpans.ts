import { listPlantingPhases, type PlantingPhase } from '../../domain/plantings/plantingPhases';
import type { Task } from '../../domain/records/planting';
import { i18n } from '../../i18n/i18n';
import { formatDay } from '../format/dateText';
import type { SeasonSpan } from '../sowing/SeasonBar';
import type { AccentName } from '../theme/colors';

const PHASE_ACCENTS: Record<PlantingPhase['name'], AccentName> = {
  indoors: 'purple',
  growing: 'green',
  harvest: 'yellow',
};

type PhaseSpan = SeasonSpan & { label: string };

function getPhaseAppearance(name: PlantingPhase['name']) {
  return { accent: PHASE_ACCENTS[name], label: i18n.t(`plantings:phases.${name}`) };
}

export function listPhaseLegendItems() {
  return (['indoors', 'growing', 'harvest'] as const).map(getPhaseAppearance);
}

export function buildPhaseSpans(harvestWindowDays: number, tasks: readonly Task[]): PhaseSpan[] {
  return listPlantingPhases(harvestWindowDays, tasks).map((phase) => ({
    ...phase,
    ...getPhaseAppearance(phase.name),
  }));
}

/** The spoken summary of a planting's bar. */
export function formatPhaseSummary(spans: readonly PhaseSpan[]): string {
  return spans
    .map(({ label, startDate, endDate }) =>
      i18n.t('plantings:phases.summary', { label, start: formatDay(startDate), end: formatDay(endDate) }),
    )
    .join(' ');
}
