import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PAID_FEATURES } from '../../../../shared/billing/paidFeatures';
import { CropIllustration } from '../../../../shared/crops/CropIllustration';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { spacing } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { PressableCard } from '../../../../shared/ui/Card';
import { IconDisc } from '../../../../shared/ui/IconDisc';
import { Column, Row } from '../../../../shared/ui/Stack';
import { TOOLS, type ToolName } from '../../toolDefinitions';
import type { ToolFigure } from '../../toolFigures';

const MIN_TILE_WIDTH = 150;
const ILLUSTRATION_SIZE = 48;

/** The tab stays mounted behind other pages, where its figure is not recomputed on every write. */
function useToolFigure(toolName: ToolName, isLocked: boolean): ToolFigure | null {
  const isFocused = useIsFocused();
  const lastFigure = useRef<ToolFigure | null>(null);
  const figure = useAppState((state) =>
    isFocused && !isLocked ? TOOLS[toolName].selectFigure(state) : lastFigure.current,
  );
  lastFigure.current = figure;
  return isLocked ? null : figure;
}

export function ToolTile({ toolName, isLocked }: { toolName: ToolName; isLocked: boolean }) {
  const { t } = useTranslation(['tools', 'paywall']);
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const figure = useToolFigure(toolName, isLocked);
  const { pageName, textKey, cropId } = TOOLS[toolName];
  const { icon, accent } = PAID_FEATURES[toolName];
  const title = t(`${textKey}.title`);
  const caption = isLocked
    ? t(`paywall:features.${toolName}.description`)
    : (figure?.caption ?? t(`${textKey}.hint`));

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
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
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
        <AppText variant={figure ? 'bodyStrong' : 'heading'}>{title}</AppText>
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

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: spacing.md } });
