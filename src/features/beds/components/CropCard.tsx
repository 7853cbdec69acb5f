import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { CropFit } from '../../../domain/sowing/cropOutlook';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import type { AccentName } from '../../../shared/theme/colors';
import { sizes, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { Column, Row } from '../../../shared/ui/Stack';
import { Touchable } from '../../../shared/ui/Touchable';
import { useCropNavigation } from '../hooks/useCropNavigation';

interface CropCardProps {
  fit: CropFit;
  /** The lines under the crop's name. */
  summary: ReactNode;
  /** What a screen reader says after the crop's name. */
  spokenSummary: string;
  accent?: AccentName;
  children?: ReactNode;
}

/** Opens the crop's page. The add button lies over the card, because controls must not nest. */
export function CropCard({ fit, summary, spokenSummary, accent, children }: CropCardProps) {
  const { openCrop, addAction } = useCropNavigation(fit);
  return (
    <Card accent={accent} style={styles.card}>
      <Touchable label={`${fit.crop.name}, ${spokenSummary}`} onPress={openCrop} style={styles.content}>
        <Row gap="md" style={styles.heading}>
          <CropIllustration cropId={fit.crop.id} size={sizes.iconDisc} />
          <Column isFlexible gap="xxs">
            <AppText variant="heading" numberOfLines={2}>
              {fit.crop.name}
            </AppText>
            {summary}
          </Column>
        </Row>
      </Touchable>
      {children && (
        // This widens the touch area only: a screen reader reaches the children themselves.
        <Pressable accessible={false} focusable={false} onPress={openCrop} style={styles.details}>
          {children}
        </Pressable>
      )}
      <View style={styles.addButton}>
        <IconButton icon="plus" variant="primary" {...addAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { minHeight: sizes.touchTarget, paddingRight: sizes.touchTarget },
  addButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
