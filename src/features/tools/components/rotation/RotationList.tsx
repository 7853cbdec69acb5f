import { useTranslation } from 'react-i18next';
import { useAppState, useComputedState } from '../../../../shared/hooks/useAppContext';
import { EntryAnimation } from '../../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../../shared/ui/Screen';
import { StatTile, TileGrid } from '../../../../shared/ui/StatTile';
import {
  selectRotationConflictCount,
  selectRotationRows,
  type RotationRow,
} from '../../../../store/toolSelectors';
import { ToolEmptyState } from '../ToolEmptyState';
import { BedRotationCard } from './BedRotationCard';

function renderRow({ item, index }: { item: RotationRow; index: number }) {
  return (
    <EntryAnimation index={index}>
      <BedRotationCard row={item} />
    </EntryAnimation>
  );
}

export function RotationList() {
  const { t } = useTranslation('tools');
  const rows = useComputedState(selectRotationRows);
  const count = useComputedState(selectRotationConflictCount);
  const hasPlantings = useAppState((state) => state.records.plantings.length > 0);
  if (!hasPlantings) {
    return (
      <ToolEmptyState
        feature="rotationGuard"
        title={t('rotation.empty.title')}
        message={t('rotation.empty.message')}
      />
    );
  }
  const clearCount = rows.filter((row) => row.activeConflicts.length === 0).length;
  return (
    <ScreenList
      hasTallRows
      data={rows}
      keyExtractor={(row) => row.bed.id}
      renderItem={renderRow}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      ListHeaderComponent={
        <TileGrid>
          <StatTile
            icon="autorenew"
            accent={count > 0 ? 'orange' : 'green'}
            title={t('rotation.repeatsTitle')}
            value={t('rotation.repeatCount', { count })}
            caption={t('rotation.repeatCaption', { count })}
          />
          <StatTile
            icon="check-circle-outline"
            title={t('rotation.clearBedsTitle')}
            value={t('rotation.clearBeds', { clearCount, bedCount: rows.length })}
            caption={t('rotation.clearBedsCaption')}
          />
        </TileGrid>
      }
    />
  );
}
