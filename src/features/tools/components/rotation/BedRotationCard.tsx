import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AvoidedFamily } from '../../../../domain/tools/rotationGrid';
import { CropIllustration } from '../../../../shared/crops/CropIllustration';
import { formatFamily } from '../../../../shared/crops/familyText';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { sizes } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { Card } from '../../../../shared/ui/Card';
import { Notice } from '../../../../shared/ui/Notice';
import { Column, Row } from '../../../../shared/ui/Stack';
import { selectCurrentSeason } from '../../../../store/gardenSelectors';
import type { RotationRow } from '../../../../store/toolSelectors';
import { useRecordText } from '../../hooks/useRecordText';
import { BedHeading } from '../BedHeading';
import { SeasonCells } from './SeasonCells';

function AvoidedFamilyRow({ family, cropId, clearSeason }: AvoidedFamily) {
  const { t } = useTranslation('tools');
  const { getSeasonName } = useRecordText();
  return (
    <Row>
      <CropIllustration cropId={cropId} size={sizes.iconLarge} />
      <Row isFlexible isSpread isWrapping style={styles.familyText}>
        <AppText>{formatFamily(family)}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('rotation.clearFrom', { season: getSeasonName(clearSeason) })}
        </AppText>
      </Row>
    </Row>
  );
}

export const BedRotationCard = memo(function BedRotationCard({ row }: { row: RotationRow }) {
  const { t } = useTranslation('tools');
  const { getSeasonName, formatConflict } = useRecordText();
  const currentSeason = useAppState(selectCurrentSeason);
  const { bed, cells, activeConflicts, avoidedFamilies } = row;
  const season = getSeasonName(currentSeason + 1);
  const conflictTexts = activeConflicts.flatMap((item) =>
    item.conflict ? formatConflict(item, item.conflict) : [],
  );
  const hasConflicts = conflictTexts.length > 0;

  return (
    <Card>
      <BedHeading
        name={bed.name}
        badge={
          <Badge
            label={t('rotation.repeatCount', { count: conflictTexts.length })}
            accent={hasConflicts ? 'orange' : 'green'}
            icon={hasConflicts ? 'alert-outline' : 'check-circle-outline'}
          />
        }
      />
      <SeasonCells cells={cells} currentSeason={currentSeason} />
      {hasConflicts && <Notice kind="warning" message={conflictTexts.join('\n')} />}
      <Column gap="xs">
        <AppText variant="label" tone="secondary">
          {t(avoidedFamilies.length > 0 ? 'rotation.avoid' : 'rotation.nothingToAvoid', { season })}
        </AppText>
        {avoidedFamilies.map((avoidedFamily) => (
          <AvoidedFamilyRow key={avoidedFamily.family} {...avoidedFamily} />
        ))}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({ familyText: { rowGap: 0 } });
