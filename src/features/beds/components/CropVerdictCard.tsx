import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CropFit } from '../../../domain/sowing/cropOutlook';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import { formatSuitabilityReason } from '../../../shared/sowing/suitabilityText';
import { VerdictBadge } from '../../../shared/sowing/VerdictBadge';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { IconDisc } from '../../../shared/ui/IconDisc';
import { Column, Row } from '../../../shared/ui/Stack';
import { useCropNavigation } from '../hooks/useCropNavigation';

const DISC_SIZE = 88;
const ILLUSTRATION_SIZE = 60;

export function CropVerdictCard({ fit }: { fit: CropFit }) {
  const { t } = useTranslation('sowing');
  const { addAction } = useCropNavigation(fit);
  const { crop, verdict } = fit;
  return (
    <Card>
      <Row gap="lg">
        <IconDisc size={DISC_SIZE}>
          <CropIllustration cropId={crop.id} size={ILLUSTRATION_SIZE} />
        </IconDisc>
        <Column isFlexible gap="xs">
          <Row>
            <VerdictBadge verdict={verdict} />
          </Row>
          <AppText variant="bodyStrong">{formatSuitabilityReason(fit)}</AppText>
          {crop.scientificName !== null && (
            <AppText variant="caption" tone="secondary" style={styles.scientificName}>
              {crop.scientificName}
            </AppText>
          )}
        </Column>
      </Row>
      <Button
        icon="plus"
        variant={verdict === 'unsuited' ? 'secondary' : 'primary'}
        label={t('crop.addToBed')}
        onPress={addAction.onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ scientificName: { fontStyle: 'italic' } });
