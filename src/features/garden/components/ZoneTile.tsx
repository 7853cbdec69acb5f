import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { findFrostCountdown } from '../../../domain/frost/frostCountdown';
import type { GardenClimate } from '../../../domain/frost/gardenClimate';
import { i18n } from '../../../i18n/i18n';
import { formatShortDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { StatTile } from '../../../shared/ui/StatTile';
import { selectGardenClimate } from '../../../store/climateSelectors';

function formatStateText(state: 'missing' | 'rare' | 'yearRound' | 'autumnRisk', date = '') {
  return {
    value: i18n.t(`garden:zone.${state}.value`),
    caption: i18n.t(`garden:zone.${state}.caption`, { date }),
  };
}

function formatZoneText(climate: GardenClimate | null, today: IsoDate): { value: string; caption: string } {
  if (!climate) {
    return formatStateText('missing');
  }
  if (climate.frostPattern === 'yearRound') {
    return formatStateText('yearRound');
  }
  const countdown = findFrostCountdown(climate, today);
  if (!countdown) {
    return formatStateText('rare');
  }
  const { milestone, date, dayCount } = countdown;
  if (milestone === 'autumnMedian') {
    return formatStateText('autumnRisk', formatShortDay(date));
  }
  return dayCount === 0
    ? { value: i18n.t('garden:zone.today'), caption: i18n.t(`garden:zone.${milestone}Today`) }
    : { value: i18n.t('dayCount', { count: dayCount }), caption: i18n.t(`garden:zone.${milestone}`) };
}

export const ZoneTile = memo(function ZoneTile() {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const climate = useAppState(selectGardenClimate);
  const today = useAppState((state) => state.today);
  return (
    <StatTile
      icon="snowflake-thermometer"
      accent="blue"
      title={t('zone.title')}
      {...formatZoneText(climate, today)}
      onPress={() => navigation.navigate('ZoneCard')}
    />
  );
});
