import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BedRotation, RotationItem } from '../../../../domain/tools/rotationGrid';
import { CropIllustration } from '../../../../shared/crops/CropIllustration';
import { fontScaleLimits, radii, sizes, spacing } from '../../../../shared/theme/metrics';
import { createStyles } from '../../../../shared/theme/theme';
import { AppText } from '../../../../shared/ui/AppText';
import { DeferredMount } from '../../../../shared/ui/DeferredMount';
import { Icon } from '../../../../shared/ui/Icon';
import { useRecordText } from '../../hooks/useRecordText';

const ILLUSTRATION_SIZE = 26;
const RING_WIDTH = 2;
const RING_SIZE = ILLUSTRATION_SIZE + 2 * (spacing.xxs + RING_WIDTH);
const MARKER_SIZE = 14;

function FamilyMarker({ item }: { item: RotationItem }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, item.conflict && styles.conflictItem]}>
      {/* A card holds dozens of these, and its list mounts it in one task. */}
      <DeferredMount>
        <CropIllustration cropId={item.cropId} size={ILLUSTRATION_SIZE} />
      </DeferredMount>
      {item.conflict && (
        <View style={styles.marker}>
          <Icon name="alert-circle" size={MARKER_SIZE} tone="orange" />
        </View>
      )}
    </View>
  );
}

/** One bed's row of the grid: a cell a season, with one illustration a family. */
export function SeasonCells({
  cells,
  currentSeason,
}: Pick<BedRotation, 'cells'> & { currentSeason: number }) {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const { getCropName, getSeasonName } = useRecordText();
  const formatItem = ({ cropId, conflict }: RotationItem) =>
    conflict ? t('rotation.cellRepeat', { crop: getCropName(cropId) }) : getCropName(cropId);
  const summaries = cells.map(({ season, items }) =>
    t('rotation.cellSummary', {
      season: getSeasonName(season),
      crops: items.map(formatItem).join('; ') || t('rotation.cellEmpty'),
    }),
  );

  return (
    <View accessible role="img" aria-label={summaries.join(' ')} style={styles.row}>
      {cells.map(({ season, items }) => (
        <View key={season} style={[styles.cell, season === currentSeason && styles.currentCell]}>
          <AppText
            variant="micro"
            tone={season === currentSeason ? 'default' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
          >
            {getSeasonName(season)}
          </AppText>
          <View style={styles.items}>
            {items.map((item) => (
              <FamilyMarker key={item.plantingId} item={item} />
            ))}
            {items.length === 0 && <Icon name="minus" size={sizes.iconSmall} tone="secondary" />}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  currentCell: { backgroundColor: colors.control },
  items: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  item: {
    width: RING_SIZE,
    height: RING_SIZE,
    padding: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  conflictItem: { borderColor: colors.accents.orange.fill, backgroundColor: colors.accents.orange.tint },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.cardGradient[1],
  },
}));
