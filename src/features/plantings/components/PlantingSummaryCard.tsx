import { useTranslation } from 'react-i18next';
import { formatSeason } from '../../../domain/dates/season';
import type { Task } from '../../../domain/records/planting';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import { formatFullDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { IconDisc } from '../../../shared/ui/IconDisc';
import { Column, Row } from '../../../shared/ui/Stack';
import { selectHemisphere } from '../../../store/gardenSelectors';
import type { PlantingDetails } from '../../../store/plantingSelectors';
import { PlantingTimeline } from './PlantingTimeline';

const DISC_SIZE = 72;
const ILLUSTRATION_SIZE = 48;

export function PlantingSummaryCard({ planting, crop, tasks }: PlantingDetails & { tasks: readonly Task[] }) {
  const { t } = useTranslation('plantings');
  const season = formatSeason(useAppState(selectHemisphere), planting.season);
  const seedLot = useAppState((state) => state.records.seedLots.find((lot) => lot.id === planting.seedLotId));
  const isPerennial = crop.lifecycle === 'perennial';
  return (
    <Card>
      <Row gap="md">
        <IconDisc size={DISC_SIZE}>
          <CropIllustration cropId={crop.id} size={ILLUSTRATION_SIZE} />
        </IconDisc>
        <Column isFlexible gap="xxs">
          <AppText variant="title" numberOfLines={3}>
            {planting.variety ?? crop.name}
          </AppText>
          <AppText tone="secondary">
            {isPerennial
              ? t('page.perennialSummary', { season })
              : t('page.annualSummary', { season, count: planting.dtm })}
          </AppText>
        </Column>
      </Row>
      <PlantingTimeline
        season={planting.season}
        harvestWindowDays={planting.harvestWindowDays}
        tasks={tasks}
      />
      <Row isWrapping>
        {planting.finishedDate !== null && (
          <Badge
            accent="yellow"
            icon="flag-checkered"
            label={t('page.finishedOn', { date: formatFullDate(planting.finishedDate) })}
          />
        )}
        <Badge
          accent={planting.frostTender ? 'orange' : 'slate'}
          icon="snowflake"
          label={t(planting.frostTender ? 'page.tender' : 'page.hardy')}
        />
        {planting.startMethod === 'boughtPlants' && (
          <Badge accent="green" icon="flower-tulip-outline" label={t('editor.starts.boughtPlants')} />
        )}
        {seedLot && <Badge accent="green" icon="seed-outline" label={seedLot.label} />}
      </Row>
    </Card>
  );
}
