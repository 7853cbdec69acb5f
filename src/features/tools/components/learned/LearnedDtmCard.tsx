import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DtmComparison } from '../../../../domain/tools/dtmComparison';
import { Badge } from '../../../../shared/ui/Badge';
import { Card } from '../../../../shared/ui/Card';
import { Column } from '../../../../shared/ui/Stack';
import { formatDayDifference } from '../../toolText';
import { CropHeading } from '../CropHeading';
import { ValueBar } from '../ValueBar';

export const LearnedDtmCard = memo(function LearnedDtmCard({ comparison }: { comparison: DtmComparison }) {
  const { t } = useTranslation(['tools', 'common']);
  const { crop, variety, dtm, sampleCount, differenceDays } = comparison;
  const scaleDays = Math.max(dtm, crop.defaultDtm);
  const plantings = t('plantingCount', { count: sampleCount });
  return (
    <Card>
      <CropHeading
        cropId={crop.id}
        title={crop.name}
        subtitle={variety === null ? plantings : t('learned.caption', { variety, plantings })}
        trailing={
          <Badge
            label={formatDayDifference(differenceDays)}
            accent={differenceDays > 0 ? 'orange' : 'green'}
          />
        }
      />
      <Column gap="sm">
        <ValueBar
          label={t('learned.yours')}
          valueText={t('common:dayCount', { count: dtm })}
          fraction={dtm / scaleDays}
          accent="purple"
        />
        <ValueBar
          label={t('learned.catalog')}
          valueText={t('common:dayCount', { count: crop.defaultDtm })}
          fraction={crop.defaultDtm / scaleDays}
          accent="slate"
        />
      </Column>
    </Card>
  );
});
