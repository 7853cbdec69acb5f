import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingClimateCard } from '../../../shared/climate/MissingClimateCard';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { Screen, ScreenList, ScreenScrollView } from '../../../shared/ui/Screen';
import { selectClimateReport } from '../../../store/climateSelectors';
import { FrostHelpSheet } from '../components/FrostHelpSheet';
import { FrostLogRow } from '../components/FrostLogRow';
import { FrostOverview } from '../components/FrostOverview';

export function FrostPage() {
  const { t } = useTranslation('climate');
  const garden = useAppState((state) => state.records.gardens.at(0));
  const report = useAppState(selectClimateReport);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <Screen
      title={t('frost.title')}
      subtitle={garden?.name}
      headerAction={{
        icon: 'information-outline',
        label: t('help.title'),
        onPress: () => setIsHelpOpen(true),
      }}
    >
      {garden && report ? (
        <ScreenList
          data={report.logs}
          keyExtractor={({ log }) => log.id}
          renderItem={({ item }) => <FrostLogRow baseline={report.baseline} entry={item} />}
          ListHeaderComponent={<FrostOverview garden={garden} report={report} />}
          ListEmptyComponent={
            <AppText variant="caption" tone="secondary" align="center">
              {t('logs.empty')}
            </AppText>
          }
        />
      ) : (
        <ScreenScrollView>
          <MissingClimateCard />
        </ScreenScrollView>
      )}
      {isHelpOpen && <FrostHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}
