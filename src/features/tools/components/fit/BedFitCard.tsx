import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FULL_SUN_MIN_HOURS, PART_SUN_MIN_HOURS, type LightClass } from '../../../../domain/sun/lightClass';
import type { BedFit, FitCheck } from '../../../../domain/tools/fitCheck';
import { formatHours } from '../../../../shared/format/measureText';
import { LIGHT_ACCENTS } from '../../../../shared/theme/accents';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { Card } from '../../../../shared/ui/Card';
import { Column } from '../../../../shared/ui/Stack';
import { formatPeriodMonths } from '../../toolText';
import { BedHeading } from '../BedHeading';
import { ValueBar } from '../ValueBar';
import { MonthCells } from './MonthCells';
import { FIT_APPEARANCES } from './verdictAppearances';

interface BedFitCardProps {
  fit: BedFit;
  fitCheck: FitCheck;
  tagRating: LightClass;
}

export const BedFitCard = memo(function BedFitCard({
  fit,
  fitCheck: { period, openSkyFit },
  tagRating,
}: BedFitCardProps) {
  const { t } = useTranslation('tools');
  const { bed, verdict, meanEffHours, lightClass } = fit;
  const scaleHours = Math.max(openSkyFit.meanEffHours, meanEffHours, FULL_SUN_MIN_HOURS);
  const needText = t(`fit.needs.${tagRating}`, {
    fullHours: FULL_SUN_MIN_HOURS,
    partHours: PART_SUN_MIN_HOURS,
  });
  return (
    <Card>
      <BedHeading
        name={bed.name}
        badge={<Badge label={t(`fit.verdicts.${verdict}`)} {...FIT_APPEARANCES[verdict]} />}
      />
      <Column gap="xs">
        <ValueBar
          label={t('fit.hoursLabel', { months: formatPeriodMonths(period) })}
          valueText={formatHours(meanEffHours)}
          fraction={meanEffHours / scaleHours}
          accent={LIGHT_ACCENTS[lightClass]}
        />
        <AppText variant="caption" tone="secondary" align="right">
          {t('fit.openBed', { hours: formatHours(openSkyFit.meanEffHours) })}
        </AppText>
      </Column>
      <MonthCells period={period} monthlyHours={bed.monthlyEffHours} />
      <AppText tone="secondary">{`${t(`fit.bedClass.${lightClass}`)} ${needText}`}</AppText>
    </Card>
  );
});
