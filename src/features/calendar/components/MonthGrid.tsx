import { memo, useCallback, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { addMonths, getMonthBounds, type IsoDate } from '../../../domain/dates/isoDate';
import { getTaskDate } from '../../../domain/plantings/taskStatus';
import { groupBy } from '../../../domain/records/collections';
import { TASK_KINDS, type Task } from '../../../domain/records/planting';
import { formatMonthYear, formatWeekdayInitial } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { fontScaleLimits, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { selectUnsortedTasksInRange } from '../../../store/taskSelectors';
import { DayCell, SelectedDateContext, type DayMarking } from './DayCell';
import { PeriodStepper } from './PeriodStepper';

const SUNDAY = 0;
const MONDAY = 1;
const DAYS_IN_WEEK = 7;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's header has no screen-reader buttons, so the card draws its own above the grid. */
function WeekdayHeader({ firstDay }: { firstDay: number }) {
  return (
    <View style={styles.weekdays} aria-hidden>
      {Array.from({ length: DAYS_IN_WEEK }, (_, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
          style={styles.weekday}
        >
          {formatWeekdayInitial(firstDay + index)}
        </AppText>
      ))}
    </View>
  );
}

function buildMarkings(tasks: readonly Task[], today: IsoDate) {
  const markings: Record<IsoDate, DayMarking> = {};
  for (const [date, dayTasks] of groupBy(tasks, getTaskDate)) {
    const kinds = dayTasks.filter((task) => !task.isSkipped).map((task) => task.kind);
    markings[date] = { taskCount: kinds.length, kinds: TASK_KINDS.filter((kind) => kinds.includes(kind)) };
  }
  markings[today] = { ...markings[today], today: true };
  return markings;
}

interface DayCellsProps {
  /** The first day of the month. */
  startDate: IsoDate;
  onSelect(date: IsoDate): void;
}

const DayCells = memo(function DayCells({ startDate, onSelect }: DayCellsProps) {
  const today = useAppState((state) => state.today);
  // The countries that use feet start the week on Sunday.
  const firstDay = useAppState((state) => (state.settings.units === 'imperial' ? SUNDAY : MONDAY));
  const { endDate } = useMemo(() => getMonthBounds(startDate), [startDate]);
  const tasks = useAppState((state) => selectUnsortedTasksInRange(state, startDate, endDate));
  // A stable callback lets the library skip the cells whose marking has not changed.
  const selectDay = useCallback(({ dateString }: DateData) => onSelect(dateString), [onSelect]);

  // With `initialDate` in place of `key` and `current`, the library renders every cell twice.
  return (
    <Calendar
      key={startDate}
      current={startDate}
      firstDay={firstDay}
      hideExtraDays
      theme={CALENDAR_THEME}
      customHeader={WeekdayHeader}
      dayComponent={DayCell}
      markedDates={buildMarkings(tasks, today)}
      onDayPress={selectDay}
    />
  );
});

interface MonthGridProps {
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function MonthGrid({ selectedDate, onSelect }: MonthGridProps) {
  const { t } = useTranslation('calendar');
  const today = useAppState((state) => state.today);
  const selectedMonthStart = getMonthBounds(selectedDate).startDate;
  // The title changes at once, and another month's cells follow in a transition.
  const startDate = useDeferredValue(selectedMonthStart);

  function stepMonth(offset: number) {
    const month = getMonthBounds(addMonths(selectedMonthStart, offset));
    onSelect(month.startDate <= today && today <= month.endDate ? today : month.startDate);
    AccessibilityInfo.announceForAccessibility(formatMonthYear(month.startDate));
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={formatMonthYear(selectedMonthStart)}
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        onStep={stepMonth}
      />
      <View role="radiogroup" aria-label={formatMonthYear(startDate)}>
        <SelectedDateContext value={selectedDate}>
          <DayCells startDate={startDate} onSelect={onSelect} />
        </SelectedDateContext>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  weekdays: { flexDirection: 'row', marginBottom: spacing.sm },
  weekday: { flex: 1 },
});
