import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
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
  selected?: boolean;
  today?: boolean;
  taskCount?: number;
  kinds?: TaskKind[];
}

interface DayCellProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
}

export function DayCell({ date, marking = {}, onPress }: DayCellProps) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const styles = useStyles();
  const { selected = false, today, taskCount = 0, kinds = [] } = marking;
  if (!date) {
    return null;
  }
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={`${formatFullDate(date.dateString)}, ${t('taskCount', { count: taskCount })}`}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.disc, today && styles.todayDisc, selected && styles.selectedDisc]}>
        <AppText
          variant={selected || today ? 'heading' : 'body'}
          tone={selected ? 'onPrimary' : 'default'}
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
