import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Hemisphere } from '../../../domain/dates/season';
import { getHardinessZone, getSeasonDayCount } from '../../../domain/frost/climateFigures';
import { HEAT_DAY_C } from '../../../domain/frost/climateHistory';
import type { GardenClimate } from '../../../domain/frost/gardenClimate';
import type { ClimateReport } from '../../../domain/frost/resolveGardenClimate';
import { getMidsummerMonthIndex } from '../../../domain/sun/lightClass';
import { formatMonth } from '../../../shared/format/dateText';
import { formatHours, formatTemperature } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { StatTile, TileGrid } from '../../../shared/ui/StatTile';

function SeasonTile({ climate }: { climate: GardenClimate }) {
  const { t } = useTranslation(['climate', 'common']);
  const dayCount = getSeasonDayCount(climate);
  const isHardFrost = climate.frostPattern === 'yearRound';
  const figure =
    dayCount === null
      ? { value: t('zone.allYear'), caption: t(isHardFrost ? 'zone.hardFrostIsRare' : 'zone.frostIsRare') }
      : {
          value: t('common:dayCount', { count: dayCount }),
          caption: t(isHardFrost ? 'zone.hardFrostSeasonCaption' : 'zone.seasonCaption'),
        };
  return <StatTile icon="sprout-outline" accent="green" title={t('zone.season')} {...figure} />;
}

function LightTile({ hemisphere }: { hemisphere: Hemisphere }) {
  const { t } = useTranslation('climate');
  const navigation = useNavigation();
  const beds = useAppState((state) => state.records.beds);
  const tileProps = {
    icon: 'white-balance-sunny',
    accent: 'yellow',
    title: t('zone.light'),
    captionTone: 'green',
  } as const;

  if (beds.length === 0) {
    return (
      <StatTile
        {...tileProps}
        value={t('zone.noBeds')}
        caption={t('zone.noBedsCaption')}
        onPress={() => navigation.navigate('BedEditor')}
      />
    );
  }
  const monthIndex = getMidsummerMonthIndex(hemisphere);
  const hours = beds.map((bed) => bed.monthlyEffHours[monthIndex]);
  const minHours = Math.min(...hours);
  const maxText = formatHours(Math.max(...hours));
  return (
    <StatTile
      {...tileProps}
      value={
        formatHours(minHours) === maxText
          ? maxText
          : t('zone.lightRange', { min: minHours.toFixed(1), max: maxText })
      }
      caption={t('zone.lightCaption', { count: beds.length, month: formatMonth(monthIndex) })}
      onPress={() => navigation.navigate('GardenTab', { screen: 'Garden', pop: true })}
    />
  );
}

export function ZoneTiles({ report: { climate, summary } }: { report: ClimateReport }) {
  const { t } = useTranslation(['climate', 'common']);
  const units = useAppState((state) => state.settings.units);
  return (
    <TileGrid>
      <StatTile
        icon="snowflake-thermometer"
        accent="blue"
        title={t('zone.winterMin')}
        value={formatTemperature(climate.winterMinC, units)}
        caption={t('zone.winterMinCaption', { zone: getHardinessZone(climate.winterMinC) })}
      />
      <StatTile
        icon="sun-thermometer-outline"
        accent="orange"
        title={t('zone.heatDays')}
        value={t('common:dayCount', { count: summary.heatDays })}
        caption={t('zone.heatDaysCaption', { temperature: formatTemperature(HEAT_DAY_C, units) })}
      />
      <SeasonTile climate={climate} />
      <LightTile hemisphere={climate.hemisphere} />
    </TileGrid>
  );
}
