import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Records } from '../../../domain/records/records';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { radii, spacing } from '../../../shared/theme/metrics';
import { createStyles } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Row } from '../../../shared/ui/Stack';
import { listPhotoFileNames } from '../../../store/photoFiles';

export function RecordCounts({ records }: { records: Records }) {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const counts = [
    { label: t('counts.beds'), count: records.beds.length },
    { label: t('counts.plantings'), count: records.plantings.length },
    { label: t('counts.tasks'), count: records.tasks.length },
    { label: t('counts.harvests'), count: records.harvests.length },
    { label: t('counts.notes'), count: records.journalEntries.length },
    { label: t('counts.photos'), count: listPhotoFileNames(records).length },
  ];
  return (
    <Row isWrapping>
      {counts.map(({ label, count }) => (
        <View key={label} accessible style={[styles.cell, isLargeText && styles.wideCell]}>
          <AppText variant="title">{count}</AppText>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  wideCell: { flexBasis: '45%' },
}));
