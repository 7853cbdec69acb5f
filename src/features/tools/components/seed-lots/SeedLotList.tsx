import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeedLot } from '../../../../domain/records/crop';
import { PLANT_COUNT_RANGE } from '../../../../domain/tools/seedLots';
import { createNumberSchema } from '../../../../shared/forms/fieldSchemas';
import { TextField } from '../../../../shared/forms/TextField';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { Card } from '../../../../shared/ui/Card';
import { EntryAnimation } from '../../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../../shared/ui/Screen';
import { selectSeedLots } from '../../../../store/seedLotSelectors';
import { ToolEmptyState } from '../ToolEmptyState';
import { SeedLotCard } from './SeedLotCard';

const DEFAULT_PLANT_COUNT = 12;
const plantCountSchema = createNumberSchema(PLANT_COUNT_RANGE, { isInteger: true });

export function SeedLotList({ onOpenEditor }: { onOpenEditor(seedLot?: SeedLot): void }) {
  const { t } = useTranslation('tools');
  const seedLots = useAppState(selectSeedLots);
  const [plantCountText, setPlantCountText] = useState(String(DEFAULT_PLANT_COUNT));
  const { data: plantCount, error } = plantCountSchema.safeParse(plantCountText);

  if (seedLots.length === 0) {
    return (
      <ToolEmptyState
        feature="seedLots"
        title={t('seedLots.empty.title')}
        message={t('seedLots.empty.message')}
        action={{ label: t('seedLots.add'), icon: 'plus', onPress: onOpenEditor }}
      />
    );
  }
  return (
    <ScreenList
      initialNumToRender={4}
      data={seedLots}
      extraData={plantCount}
      keyExtractor={(seedLot) => seedLot.id}
      renderItem={({ item, index }) => (
        <EntryAnimation index={index}>
          <SeedLotCard seedLot={item} plantCount={plantCount} onPress={onOpenEditor} />
        </EntryAnimation>
      )}
      ListHeaderComponent={
        <Card>
          <TextField
            label={t('seedLots.plantCount')}
            suffix={t('seedLots.plantCountUnit')}
            value={plantCountText}
            onChangeText={setPlantCountText}
            error={error?.issues[0].message}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
          />
        </Card>
      }
    />
  );
}
