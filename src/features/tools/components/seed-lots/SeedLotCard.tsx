import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeedLot } from '../../../../domain/records/crop';
import {
  computeGerminationRate,
  countSeedsToSow,
  gradeGerminationRate,
  type GerminationGrade,
} from '../../../../domain/tools/seedLots';
import type { AccentName } from '../../../../shared/theme/colors';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { PressableCard } from '../../../../shared/ui/Card';
import { Row } from '../../../../shared/ui/Stack';
import { useRecordText } from '../../hooks/useRecordText';
import { formatPercent } from '../../toolText';
import { CropHeading } from '../CropHeading';
import { ValueBar } from '../ValueBar';

const GRADE_ACCENTS: Record<GerminationGrade, AccentName> = { good: 'green', fair: 'yellow', poor: 'red' };

interface SeedLotCardProps {
  seedLot: SeedLot;
  /** Undefined while the field's text is invalid. */
  plantCount: number | undefined;
  onPress(seedLot: SeedLot): void;
}

export const SeedLotCard = memo(function SeedLotCard({ seedLot, plantCount, onPress }: SeedLotCardProps) {
  const { t } = useTranslation('tools');
  const { getCropName } = useRecordText();
  const { cropId, label, sown, germinated } = seedLot;
  const rate = computeGerminationRate(seedLot);
  const grade = gradeGerminationRate(rate);
  const seedCount = plantCount === undefined ? null : countSeedsToSow(seedLot, plantCount);
  const texts = {
    crop: getCropName(cropId),
    label,
    counts: t('seedLots.counts', { germinated, sown }),
    rate: formatPercent(rate),
    advice: seedCount === null ? null : t('seedLots.seedsToSow', { seedCount, count: plantCount }),
    grade: t(`seedLots.grades.${grade}`),
  };

  return (
    <PressableCard label={Object.values(texts).filter(Boolean).join(', ')} onPress={() => onPress(seedLot)}>
      <CropHeading cropId={cropId} title={texts.crop} subtitle={label} />
      <ValueBar label={texts.counts} valueText={texts.rate} fraction={rate} accent={GRADE_ACCENTS[grade]} />
      <Row isSpread isWrapping>
        {texts.advice !== null && <AppText variant="heading">{texts.advice}</AppText>}
        <Badge label={texts.grade} accent={GRADE_ACCENTS[grade]} />
      </Row>
    </PressableCard>
  );
});
