import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import type { Bed } from '../../../domain/records/bed';
import type { CropFit } from '../../../domain/sowing/cropOutlook';
import { MissingClimateCard } from '../../../shared/climate/MissingClimateCard';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import { useComputedState } from '../../../shared/hooks/useAppContext';
import { radii, sizes, spacing } from '../../../shared/theme/metrics';
import { createStyles } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Notice } from '../../../shared/ui/Notice';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';
import { Touchable } from '../../../shared/ui/Touchable';
import { selectBedCropFits } from '../../../store/sowingSelectors';
import { useCropNavigation } from '../hooks/useCropNavigation';

const MAX_TILE_COUNT = 12;
const VISIBLE_TILE_COUNT = 5;
const TILE_WIDTH = 96;
const TILE_GAP = spacing.sm;
const ILLUSTRATION_SIZE = 44;

const CropTile = memo(function CropTile({ fit }: { fit: CropFit }) {
  const { t } = useTranslation('sowing');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { openCrop, addAction } = useCropNavigation(fit);
  return (
    <Card style={[styles.tile, { width: TILE_WIDTH * fontScale }]}>
      <Touchable label={fit.crop.name} onPress={openCrop} style={styles.crop}>
        <CropIllustration cropId={fit.crop.id} size={ILLUSTRATION_SIZE} />
        <AppText variant="label" align="center" numberOfLines={2}>
          {fit.crop.name}
        </AppText>
      </Touchable>
      <Touchable {...addAction} style={styles.add}>
        <Icon name="plus" size={sizes.iconSmall} tone="green" />
        <AppText variant="label" tone="green">
          {t('growsWell.add')}
        </AppText>
      </Touchable>
    </Card>
  );
});

export function GrowsWellStrip({ bed }: { bed: Bed }) {
  const { t } = useTranslation('sowing');
  const styles = useStyles();
  const navigation = useNavigation();
  const fits = useComputedState((state) => selectBedCropFits(state, bed.id));
  if (!fits) {
    return <MissingClimateCard />;
  }
  const suitedFits = fits.filter((fit) => fit.verdict === 'suited');
  return (
    <Column gap="xs">
      <SectionHeading
        title={t('growsWell.title')}
        countText={t('cropCount', { count: suitedFits.length })}
        action={{
          label: t('growsWell.seeAll'),
          onPress: () => navigation.navigate('BedCrops', { bedId: bed.id }),
        }}
      />
      {suitedFits.length === 0 ? (
        <Notice message={t('growsWell.noneSuited')} />
      ) : (
        <FlatList
          horizontal
          data={suitedFits.slice(0, MAX_TILE_COUNT)}
          keyExtractor={(fit) => fit.crop.id}
          renderItem={({ item }) => <CropTile fit={item} />}
          initialNumToRender={VISIBLE_TILE_COUNT}
          maxToRenderPerBatch={VISIBLE_TILE_COUNT}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The strip scrolls across the page's gutters.
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { paddingLeft: spacing.lg, paddingRight: spacing.lg - TILE_GAP },
  tile: { flexGrow: 1, gap: 0, marginRight: TILE_GAP, padding: 0, borderRadius: radii.tile },
  crop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.inset,
  },
}));
