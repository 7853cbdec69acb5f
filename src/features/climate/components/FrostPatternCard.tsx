import { useTranslation } from 'react-i18next';
import { HARD_FROST_C } from '../../../domain/frost/estimateClimate';
import type { GardenClimate } from '../../../domain/frost/gardenClimate';
import { formatDay } from '../../../shared/format/dateText';
import { formatTemperature } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { StateCard } from '../../../shared/ui/StateCard';

/** Explains a rare or year-round pattern. Regular frost needs no explanation. */
export function FrostPatternCard({ climate: { frostPattern, frostPeriod } }: { climate: GardenClimate }) {
  const { t } = useTranslation('climate');
  const units = useAppState((state) => state.settings.units);

  if (frostPattern === 'regular') {
    return null;
  }
  if (frostPattern === 'yearRound') {
    const message = t('frost.yearRound.message', { temperature: formatTemperature(HARD_FROST_C, units) });
    return (
      <StateCard icon="snowflake-alert" accent="blue" title={t('frost.yearRound.title')} message={message} />
    );
  }
  const message = frostPeriod
    ? t('frost.rare.withPeriod', { start: formatDay(frostPeriod.start), end: formatDay(frostPeriod.end) })
    : t('frost.rare.withoutPeriod');
  return <StateCard icon="snowflake-off" accent="yellow" title={t('frost.rare.title')} message={message} />;
}
