import { useTranslation } from 'react-i18next';
import { MissingClimateCard } from '../../../shared/climate/MissingClimateCard';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { selectClimateReport } from '../../../store/climateSelectors';
import { FrostLinkCard } from '../components/FrostLinkCard';
import { TemperatureChartCard } from '../components/TemperatureChartCard';
import { ZoneLimitsCard } from '../components/ZoneLimitsCard';
import { ZoneTiles } from '../components/ZoneTiles';

export function ZoneCardPage() {
  const { t } = useTranslation('climate');
  const gardenName = useAppState((state) => state.records.gardens.at(0)?.name);
  const report = useAppState(selectClimateReport);

  return (
    <Screen title={t('zone.title')} subtitle={gardenName}>
      <ScreenScrollView>
        {report ? (
          <>
            <EntryAnimation>
              <ZoneTiles report={report} />
            </EntryAnimation>
            <EntryAnimation index={1}>
              <FrostLinkCard climate={report.climate} />
            </EntryAnimation>
            <EntryAnimation index={2}>
              <TemperatureChartCard climate={report.climate} />
            </EntryAnimation>
            <AppText variant="caption" tone="secondary" align="center">
              {t('source.undated')}
            </AppText>
          </>
        ) : (
          <MissingClimateCard />
        )}
        <ZoneLimitsCard />
      </ScreenScrollView>
    </Screen>
  );
}
