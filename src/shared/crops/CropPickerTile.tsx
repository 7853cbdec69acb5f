import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Crop } from '../../domain/records/crop';
import { radii, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { CropIllustration } from './CropIllustration';

const ILLUSTRATION_SIZE = 56;

interface CropPickerTileProps {
  crop: Crop;
  /** The name that the search matched, shown in place of the days to harvest. */
  otherName: string | null;
  columnCount: number;
  isSelected: boolean;
  onChoose(crop: Crop): void;
  /** Given for a custom crop. */
  onEdit?(crop: Crop): void;
}

export const CropPickerTile = memo(function CropPickerTile({
  crop,
  otherName,
  columnCount,
  isSelected,
  onChoose,
  onEdit,
}: CropPickerTileProps) {
  const { t } = useTranslation(['crops', 'common']);
  const styles = useStyles();
  const timing =
    crop.lifecycle === 'annual'
      ? t('common:dayCount', { count: crop.defaultDtm })
      : t(`lifecycle.${crop.lifecycle}`);

  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Touchable
        role="radio"
        label={otherName === null ? crop.name : `${crop.name}, ${otherName}`}
        accessibilityHint={timing}
        aria-checked={isSelected}
        onPress={() => onChoose(crop)}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <CropIllustration cropId={crop.id} size={ILLUSTRATION_SIZE} />
        <AppText variant="label" align="center" numberOfLines={2} style={styles.name}>
          {crop.name}
        </AppText>
        <AppText variant="micro" tone="secondary" align="center" numberOfLines={2}>
          {otherName ?? timing}
        </AppText>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check-circle" tone="green" />
          </View>
        )}
      </Touchable>
      {onEdit && (
        <View style={styles.editButton}>
          <IconButton
            icon="pencil-outline"
            variant="primary"
            label={t('picker.editOwn', { name: crop.name })}
            onPress={() => onEdit(crop)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  selectedTile: { borderColor: colors.accents.green.fill },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  checkMark: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  editButton: { position: 'absolute', top: 0, right: 0 },
}));
