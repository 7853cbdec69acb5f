import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { mean } from 'simple-statistics';
import { useShallow } from 'zustand/react/shallow';
import type { Bed } from '../../../domain/records/bed';
import { classifyLight, getMidsummerMonthIndex } from '../../../domain/sun/lightClass';
import { formatMonth } from '../../../shared/format/dateText';
import { formatHours } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { BedPlanThumbnail } from '../../../shared/light/BedPlanThumbnail';
import { HoursFigure } from '../../../shared/light/HoursFigure';
import { LightBadge } from '../../../shared/light/LightBadge';
import { MonthlyLightSparkline } from '../../../shared/light/MonthlyLightSparkline';
import { sizes, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { PressableCard } from '../../../shared/ui/Card';
import { Column, Row } from '../../../shared/ui/Stack';
import { selectBedObstacles } from '../../../store/bedSelectors';
import { selectHemisphere } from '../../../store/gardenSelectors';
import { selectBedPlantings } from '../../../store/plantingSelectors';
import { CropIllustrationRow } from './CropIllustrationRow';

const THUMBNAIL_SIZE = 92;
const COMPACT_THUMBNAIL_SIZE = 64;
const COMPACT_MAX_WINDOW_WIDTH = 359;

export const BedCard = memo(function BedCard({ bed }: { bed: Bed }) {
  const { t } = useTranslation(['garden', 'light']);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().width <= COMPACT_MAX_WINDOW_WIDTH || isLargeText;
  const obstacles = useAppState(useShallow((state) => selectBedObstacles(state, bed.id)));
  const cropIds = useAppState(
    useShallow((state) => selectBedPlantings(state, bed.id).current.map((planting) => planting.cropId)),
  );
  const monthIndex = getMidsummerMonthIndex(useAppState(selectHemisphere));
  const lightClass = classifyLight(bed.monthlyEffHours[monthIndex]);
  const text = {
    name: bed.name,
    hours: formatHours(bed.monthlyEffHours[monthIndex]),
    month: formatMonth(monthIndex),
    lightClass: t(`light:classes.${lightClass}`),
    annual: t('beds.annual', { hours: formatHours(mean(bed.monthlyEffHours)) }),
    plantings:
      cropIds.length > 0 ? t('beds.plantingCount', { count: cropIds.length }) : t('beds.noPlantings'),
  };

  return (
    <PressableCard
      label={t('beds.summary', text)}
      onPress={() => navigation.navigate('BedDetail', { bedId: bed.id })}
      style={styles.card}
    >
      <Row gap="md">
        <BedPlanThumbnail
          bed={bed}
          obstacles={obstacles}
          size={isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
        />
        <Column isFlexible gap="xxs">
          <Row isSpread isWrapping={isLargeText} gap="xs">
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {bed.name}
            </AppText>
            <LightBadge lightClass={lightClass} />
          </Row>
          <Row gap="xs">
            <Column isFlexible>
              <HoursFigure hours={bed.monthlyEffHours[monthIndex]} caption={t('beds.inMonth', text)} />
              <AppText variant="caption" tone="secondary">
                {text.annual}
              </AppText>
            </Column>
            {!isLargeText && <MonthlyLightSparkline monthlyHours={bed.monthlyEffHours} />}
          </Row>
          <Row gap="xs" isWrapping>
            {cropIds.length > 0 && <CropIllustrationRow cropIds={cropIds} size={sizes.icon} />}
            <AppText variant="caption" tone="secondary">
              {text.plantings}
            </AppText>
          </Row>
        </Column>
      </Row>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  name: { flexShrink: 1 },
});
