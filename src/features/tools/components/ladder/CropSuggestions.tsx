import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PAID_FEATURES } from '../../../../shared/billing/paidFeatures';
import { CropIllustration } from '../../../../shared/crops/CropIllustration';
import { useComputedState } from '../../../../shared/hooks/useAppContext';
import { radii, spacing } from '../../../../shared/theme/metrics';
import { createStyles } from '../../../../shared/theme/theme';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { CardTitle } from '../../../../shared/ui/CardTitle';
import { Row } from '../../../../shared/ui/Stack';
import { Touchable } from '../../../../shared/ui/Touchable';
import { selectSuggestedLadderCrops } from '../../../../store/toolSelectors';

const SUGGESTION_COUNT = 6;
const ILLUSTRATION_SIZE = 48;
const MIN_TILE_WIDTH = 78;

export function CropSuggestions({ onChoose }: { onChoose(cropId: string): void }) {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const crops = useComputedState(selectSuggestedLadderCrops).slice(0, SUGGESTION_COUNT);
  return (
    <Card>
      <CardTitle {...PAID_FEATURES.successionLadder} title={t('ladder.suggestions.title')} />
      <AppText tone="secondary">{t('ladder.suggestions.message')}</AppText>
      <Row isWrapping style={styles.grid}>
        {crops.map(({ id, name }) => (
          <Touchable
            key={id}
            label={name}
            onPress={() => onChoose(id)}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
          >
            <CropIllustration cropId={id} size={ILLUSTRATION_SIZE} />
            <AppText variant="label" align="center" numberOfLines={2}>
              {name}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
}));
