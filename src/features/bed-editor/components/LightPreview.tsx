import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeMonthlyEffectiveHours, computeOpenSkyHours } from '../../../domain/sun/effectiveHours';
import { classifyLight, getMidsummerMonthIndex } from '../../../domain/sun/lightClass';
import { formatMonth } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { HoursFigure } from '../../../shared/light/HoursFigure';
import { LightBadge } from '../../../shared/light/LightBadge';
import { MonthlyLightBars } from '../../../shared/light/MonthlyLightBars';
import { Column, Row } from '../../../shared/ui/Stack';
import { selectGarden, selectHemisphere } from '../../../store/gardenSelectors';
import type { BedLayout } from '../bedForm';

const PLOT_HEIGHT = 52;

/** The twelve months of `layout`, in front of those of a bed that nothing shades. */
export const LightPreview = memo(function LightPreview({ layout }: { layout: BedLayout }) {
  const { t } = useTranslation('bedEditor');
  const garden = useAppState(selectGarden);
  const monthIndex = getMidsummerMonthIndex(useAppState(selectHemisphere));
  const openSkyHours = useMemo(() => computeOpenSkyHours(garden), [garden]);
  const monthlyHours = computeMonthlyEffectiveHours(garden, layout, layout.obstacles);

  return (
    <Column>
      <Row isSpread isWrapping gap="xs">
        <HoursFigure
          variant="title"
          hours={monthlyHours[monthIndex]}
          caption={t('shade.hoursCaption', { month: formatMonth(monthIndex) })}
        />
        <LightBadge lightClass={classifyLight(monthlyHours[monthIndex])} />
      </Row>
      <MonthlyLightBars monthlyHours={monthlyHours} openSkyHours={openSkyHours} plotHeight={PLOT_HEIGHT} />
    </Column>
  );
});
