import { HARD_FROST_C } from '../../domain/frost/estimateClimate';
import type { GardenClimate } from '../../domain/frost/gardenClimate';
import type { UnitSystem } from '../../domain/settings/settings';
import { getSowingBasis } from '../../domain/sowing/sowingBasis';
import { i18n } from '../../i18n/i18n';
import { formatDay } from '../../shared/format/dateText';
import { formatTemperature } from '../../shared/format/measureText';

/** Names what the sowing dates follow. */
export function formatSowingBasis(climate: GardenClimate, units: UnitSystem): string {
  const { frostDates, frostPattern } = climate;
  if (frostPattern === 'yearRound') {
    return i18n.t('sowing:basis.yearRound', { temperature: formatTemperature(HARD_FROST_C, units) });
  }
  if (!frostDates || getSowingBasis(climate) === 'temperature') {
    return i18n.t('sowing:basis.temperature');
  }
  return i18n.t('sowing:basis.frost', {
    spring: formatDay(frostDates.springMedian),
    autumn: formatDay(frostDates.autumnMedian),
  });
}
