import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SOW_NOW_FILTERS, type SowNowFilter } from '../../../domain/sowing/sowNow';
import { formatDay } from '../../../shared/format/dateText';
import { useAppState, useComputedState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenList } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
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
    <SectionHeading
      title={t(group === 'marginal' ? 'sowNow.marginal' : `methods.${group}`)}
      detail={detail}
    />
  );
}

export function SowNowPage({ navigation }: PageProps<'SowNow'>) {
  const { t } = useTranslation('sowing', { keyPrefix: 'sowNow' });
  const today = useAppState((state) => state.today);
  const context = useAppState(selectSowingContext);
  const [filter, setFilter] = useState<SowNowFilter>('all');
  // Deferred, so that the controls render before the list does.
  const listedFilter = useDeferredValue(filter);
  const plan = useComputedState((state) => selectSowNowPlan(state, listedFilter));
  const emptyState = useAppState((state) => (state.records.beds.length > 0 ? 'nothingSuited' : 'noBeds'));
  const [expandedGroups, setExpandedGroups] = useState<SowNowGroup[]>([]);
  const rows = useMemo(() => (plan ? listSowNowRows(plan, expandedGroups) : []), [plan, expandedGroups]);

  if (!context || !plan) {
    return <NoClimateScreen title={t('title')} />;
  }
  const nextEntry = plan.open.length === 0 ? plan.upcoming.at(0) : undefined;
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle', { date: formatDay(today) })}
      headerContent={
        <SegmentedControl
          kind="tabs"
          label={t('filters.label')}
          choices={SOW_NOW_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <ScreenList
        hasTallRows
        key={listedFilter}
        data={rows}
        renderItem={({ item, index }) => (
          <EntryAnimation index={index}>
            {item.kind === 'heading' && <GroupHeading group={item.group} entryCount={item.entryCount} />}
            {item.kind === 'entry' && <SowNowEntryCard context={context} entry={item.entry} />}
            {item.kind === 'expander' && (
              <Button
                variant="text"
                icon="chevron-down"
                label={t('showMore', { count: item.hiddenCount })}
                onPress={() => setExpandedGroups([...expandedGroups, item.group])}
              />
            )}
          </EntryAnimation>
        )}
        ListHeaderComponent={
          nextEntry && (
            <StateCard
              icon="timer-sand"
              title={t(`nothingOpen.title.${listedFilter}`)}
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
