import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { rankBedsForCrop, type CropFit, type SowingContext } from '../../../domain/sowing/cropOutlook';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { formatSuitabilityReason } from '../../../shared/sowing/suitabilityText';
import { VERDICT_APPEARANCES } from '../../../shared/sowing/VerdictBadge';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { ListRow } from '../../../shared/ui/ListRow';

const MAX_BED_COUNT = 5;

interface OtherBedsCardProps {
  context: SowingContext;
  fit: CropFit;
  onSelectBed(bedId: string): void;
}

/** Renders nothing when there is no other bed, or when the climate rules the crop out in all of them. */
export function OtherBedsCard({
  context,
  fit: { crop, bed, light, reason },
  onSelectBed,
}: OtherBedsCardProps) {
  const { t } = useTranslation('sowing');
  const beds = useAppState((state) => state.records.beds);
  const otherFits = useMemo(
    () => rankBedsForCrop(context, crop, beds).filter((fit) => fit.bed !== bed),
    [bed, beds, context, crop],
  );
  if (!light || reason === 'coldSummer' || otherFits.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardTitle icon="view-grid-outline" title={t('crop.otherBeds')} />
      {otherFits.slice(0, MAX_BED_COUNT).map((fit) => (
        <ListRow
          key={fit.bed.id}
          title={fit.bed.name}
          subtitle={`${t(`verdicts.${fit.verdict}`)} · ${formatSuitabilityReason(fit)}`}
          {...VERDICT_APPEARANCES[fit.verdict]}
          onPress={() => onSelectBed(fit.bed.id)}
        />
      ))}
    </Card>
  );
}
