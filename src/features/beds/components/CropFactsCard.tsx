import { useTranslation } from 'react-i18next';
import type { Crop } from '../../../domain/records/crop';
import { formatFamily } from '../../../shared/crops/familyText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { Column } from '../../../shared/ui/Stack';
import { ValueRow } from './ValueRow';

export function CropFactsCard({ crop }: { crop: Crop }) {
  const { t } = useTranslation('sowing', { keyPrefix: 'crop.facts' });
  const counts = [
    { label: t('germDays'), count: crop.germDays },
    { label: t('weeksIndoors'), count: crop.weeksIndoors },
    // An overwintered crop's DTM counts from spring, so it is not the time to harvest.
    { label: t('dtm'), count: crop.lifecycle === 'overwintered' ? 0 : crop.defaultDtm },
    { label: t('harvestWindowDays'), count: crop.harvestWindowDays },
  ];
  return (
    <Card>
      <CardTitle icon="seed-outline" title={t('title')} />
      <Column gap="sm">
        {counts.map(
          ({ label, count }) => count > 0 && <ValueRow key={label} label={label} value={String(count)} />,
        )}
        <ValueRow label={t('frost')} value={t(crop.frostTender ? 'tender' : 'hardy')} />
        {crop.family !== null && <ValueRow label={t('family')} value={formatFamily(crop.family)} />}
      </Column>
    </Card>
  );
}
