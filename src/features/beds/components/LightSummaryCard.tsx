import { useTranslation } from 'react-i18next';
import type { MonthlyLight } from '../../../domain/sun/effectiveHours';
import { classifyLight, getMidsummerMonthIndex } from '../../../domain/sun/lightClass';
import { formatMonth } from '../../../shared/format/dateText';
import { formatHours } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { HoursFigure } from '../../../shared/light/HoursFigure';
import { LightBadge } from '../../../shared/light/LightBadge';
import { MonthlyLightChart } from '../../../shared/light/MonthlyLightChart';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Column, Row } from '../../../shared/ui/Stack';
import { selectHemisphere } from '../../../store/gardenSelectors';

export function LightSummaryCard({ effectiveHours, plainHours }: MonthlyLight) {
  const { t } = useTranslation('bedDetail');
  const monthIndex = getMidsummerMonthIndex(useAppState(selectHemisphere));
  return (
    <Card>
      <Row isSpread>
        <Column isFlexible>
          <HoursFigure
            hours={effectiveHours[monthIndex]}
            caption={t('light.effectiveInMonth', { month: formatMonth(monthIndex) })}
          />
          <AppText variant="caption" tone="secondary">
            {t('light.plainHours', { hours: formatHours(plainHours[monthIndex]) })}
          </AppText>
        </Column>
        <LightBadge lightClass={classifyLight(effectiveHours[monthIndex])} />
      </Row>
      <MonthlyLightChart monthlyHours={effectiveHours} />
    </Card>
  );
}
