import { createContext, memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import type { IsoDate } from '../../../domain/dates/isoDate';
import type { TaskKind } from '../../../domain/records/planting';
import { formatFullDate } from '../../../shared/format/dateText';
import { TASK_ACCENTS } from '../../../shared/theme/accents';
import { fontScaleLimits, radii, spacing } from '../../../shared/theme/metrics';
import { createStyles, useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Touchable } from '../../../shared/ui/Touchable';

const DISC_SIZE = 34;
const DOT_SIZE = 6;
const MAX_DOT_COUNT = 4;

export interface DayMarking {
  today?: boolean;
  taskCount?: number;
  kinds?: TaskKind[];
}

/** The selection bypasses the library's markings, whose change makes it compare the props of every cell. */
export const SelectedDateContext = createContext<IsoDate | null>(null);

interface DayCellProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
}

const DayButton = memo(function DayButton({
  date,
  marking = {},
  onPress,
  isSelected,
}: DayCellProps & { isSelected: boolean }) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const styles = useStyles();
  const { today, taskCount = 0, kinds = [] } = marking;
  if (!date) {
    return null;
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatFullDate(date.dateString)}, ${t('taskCount', { count: taskCount })}`}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.disc, today && styles.todayDisc, isSelected && styles.selectedDisc]}>
        <AppText
          variant={isSelected || today ? 'heading' : 'body'}
          tone={isSelected ? 'onPrimary' : 'default'}
          maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {kinds.slice(0, MAX_DOT_COUNT).map((kind) => (
          <View
            key={kind}
            style={[styles.dot, { backgroundColor: colors.accents[TASK_ACCENTS[kind]].fill }]}
          />
        ))}
      </View>
    </Touchable>
  );
});

export function DayCell({ date, marking, onPress }: DayCellProps) {
  const isSelected = useContext(SelectedDateContext) === date?.dateString;
  return <DayButton date={date} marking={marking} onPress={onPress} isSelected={isSelected} />;
}

const useStyles = createStyles(({ colors }) => ({
  // Seven columns of 44 dp do not fit a 320 dp phone, so a cell takes its column's whole width.
  cell: { alignSelf: 'stretch', minWidth: 0, alignItems: 'center', gap: spacing.xxs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  todayDisc: { backgroundColor: colors.control },
  selectedDisc: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: spacing.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round },
}));
