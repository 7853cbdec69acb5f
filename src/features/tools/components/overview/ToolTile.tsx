import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PAID_FEATURES } from '../../../../shared/billing/paidFeatures';
import { CropIllustration } from '../../../../shared/crops/CropIllustration';
import { spacing } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { PressableCard } from '../../../../shared/ui/Card';
import { IconDisc } from '../../../../shared/ui/IconDisc';
import { Column, Row } from '../../../../shared/ui/Stack';
import { useToolFigure } from '../../hooks/useToolFigure';
import { TOOLS, type ToolName } from '../../toolDefinitions';

const MIN_TILE_WIDTH = 150;
const ILLUSTRATION_SIZE = 48;
/** The height of a tile with a figure and a two-line caption, so that the grid holds still while they load. */
const LOADING_TILE_HEIGHT = 178;

export function ToolTile({ toolName, isLocked }: { toolName: ToolName; isLocked: boolean }) {
  const { t } = useTranslation(['tools', 'paywall']);
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { figure, isLoading } = useToolFigure(toolName, isLocked);
  const { pageName, textKey, cropId } = TOOLS[toolName];
  const { icon, accent } = PAID_FEATURES[toolName];
  const title = t(`${textKey}.title`);
  const caption = isLocked
    ? t(`paywall:features.${toolName}.description`)
    : (figure?.caption ?? (isLoading ? '' : t(`${textKey}.hint`)));

  return (
    <PressableCard
      label={[
        isLocked && t('overview.lockedBadge'),
        title,
        figure?.value,
        caption,
        isLocked && t('overview.locked'),
      ]
        .filter(Boolean)
        .join(', ')}
      accent={accent}
      onPress={() => navigation.navigate(pageName)}
      style={[styles.tile, isLoading && styles.loadingTile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Row isSpread>
        <IconDisc icon={icon} accent={accent} />
        {isLocked ? (
          <Badge label={t('overview.lockedBadge')} icon="lock-outline" accent="yellow" />
        ) : (
          <CropIllustration cropId={figure?.cropId ?? cropId} size={ILLUSTRATION_SIZE} />
        )}
      </Row>
      <Column gap="xxs">
        <AppText variant={figure || isLoading ? 'bodyStrong' : 'heading'}>{title}</AppText>
        {figure && (
          <AppText variant="figure" tone={figure.isWarning ? 'orange' : accent} numberOfLines={2}>
            {figure.value}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary" numberOfLines={figure ? 3 : undefined}>
          {caption}
        </AppText>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: spacing.md },
  loadingTile: { minHeight: LOADING_TILE_HEIGHT },
});
