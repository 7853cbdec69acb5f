import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { StatTile } from '../../../shared/ui/StatTile';
import { selectOpenTasks, selectTaskCounts } from '../../../store/taskSelectors';

export const TodayTile = memo(function TodayTile() {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);
  const { dueCount, overdueCount } = useAppState(selectTaskCounts);
  const nextDate = useAppState((state) => selectOpenTasks(state).at(0)?.plannedDate);
  const taskCount = dueCount + overdueCount;

  function formatCaption(): string {
    if (taskCount > 0) {
      return overdueCount > 0 ? t('today.overdue', { count: overdueCount }) : t('today.onTime');
    }
    return nextDate ? t('today.next', { date: formatShortDay(nextDate) }) : t('today.nothingPlanned');
  }

  return (
    <StatTile
      icon="checkbox-marked-circle-outline"
      title={t('today.title')}
      value={taskCount > 0 ? t('today.taskCount', { count: taskCount }) : t('today.noTasks')}
      caption={formatCaption()}
      captionTone={overdueCount > 0 ? 'red' : 'secondary'}
      onPress={() =>
        navigation.navigate('CalendarTab', { screen: 'Calendar', params: { date: today }, pop: true })
      }
    />
  );
});
