import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenList } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { StateCard } from '../../../shared/ui/StateCard';
import { selectSowingContext, selectSowNowPlan } from '../../../store/sowingSelectors';
import { NoClimateScreen } from '../components/NoClimateScreen';
import { SowNowEntryCard } from '../components/SowNowEntryCard';
import { listSowNowRows, type SowNowGroup } from '../sowNowRows';

function GroupHeading({ group, entryCount }: { group: SowNowGroup; entryCount: number }) {
  const { t } = useTranslation('sowing');
  if (group === 'upcoming') {
    return <SectionHeading title={t('sowNow.upcoming')} />;
  }
  const detail = t('cropCount', { count: entryCount });
  return group === 'lastChance' ? (
    <SectionHeading icon="timer-sand" tone="orange" title={t('sowNow.lastChance')} detail={detail} />
  ) : (
    <SectionHeading title={t(`methods.${group}`)} detail={detail} />
  );
}

export function SowNowPage({ navigation }: PageProps<'SowNow'>) {
  const { t } = useTranslation('sowing', { keyPrefix: 'sowNow' });
  const today = useAppState((state) => state.today);
  const context = useAppState(selectSowingContext);
  const plan = useAppState(selectSowNowPlan);
  const emptyState = useAppState((state) => (state.records.beds.length > 0 ? 'nothingSuited' : 'noBeds'));
  const rows = useMemo(() => (plan ? listSowNowRows(plan) : []), [plan]);

  if (!context || !plan) {
    return <NoClimateScreen title={t('title')} />;
  }
  const nextEntry = plan.open.length === 0 ? plan.upcoming.at(0) : undefined;
  return (
    <Screen title={t('title')} subtitle={t('subtitle', { date: formatDay(today) })}>
      <ScreenList
        data={rows}
        renderItem={({ item, index }) => (
          <EntryAnimation index={index}>
            {item.kind === 'heading' ? (
              <GroupHeading group={item.group} entryCount={item.entryCount} />
            ) : (
              <SowNowEntryCard context={context} entry={item.entry} />
            )}
          </EntryAnimation>
        )}
        ListHeaderComponent={
          nextEntry && (
            <StateCard
              icon="timer-sand"
              title={t('nothingOpen.title')}
              message={t('nothingOpen.message', { date: formatDay(nextEntry.startDate) })}
            />
          )
        }
        ListEmptyComponent={
          <StateCard
            icon="sprout-outline"
            title={t(`${emptyState}.title`)}
            message={t(`${emptyState}.message`)}
            action={{ label: t('addBed'), icon: 'plus', onPress: () => navigation.navigate('BedEditor') }}
          />
        }
      />
    </Screen>
  );
}
