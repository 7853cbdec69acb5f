import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/overlays/confirmation';
import { useUndoableAction } from '../../../shared/hooks/useUndoableAction';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { deletePlanting, finishPlanting, reopenPlanting } from '../../../store/plantingActions';
import type { PlantingDetails } from '../../../store/plantingSelectors';
import { formatPlantingName } from '../../../store/plantingText';
import { ToolLinkRow } from './ToolLinkRow';

export function PlantingActionsCard({
  harvestCount,
  ...details
}: PlantingDetails & { harvestCount: number }) {
  const { t } = useTranslation(['plantings', 'common']);
  const navigation = useNavigation();
  const runUndoable = useUndoableAction();
  const confirm = useConfirm();
  const { planting, crop, bed } = details;
  const name = formatPlantingName(details);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name }),
      message:
        harvestCount === 0
          ? t('deletion.message')
          : t('deletion.messageWithHarvests', { count: harvestCount }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runUndoable((context) => deletePlanting(context, planting.id), t('messages.deleted', { name })))
    ) {
      navigation.goBack();
    }
  }

  return (
    <Card>
      <ListRow
        icon="camera-outline"
        accent="blue"
        title={t('actions.addJournalEntry')}
        onPress={() => navigation.navigate('JournalEntryEditor', { bedId: bed.id, cropId: crop.id })}
      />
      <ListRow
        icon="repeat"
        title={t('actions.repeat')}
        subtitle={t('actions.repeatHint')}
        onPress={() => navigation.navigate('PlantingEditor', { repeatPlantingId: planting.id })}
      />
      {crop.lifecycle === 'annual' && (
        <ToolLinkRow
          feature="successionLadder"
          onPress={() => navigation.navigate('SuccessionLadder', { bedId: bed.id, cropId: crop.id })}
        />
      )}
      {planting.finishedDate === null ? (
        <ListRow
          icon="flag-checkered"
          accent="yellow"
          title={t('actions.finish')}
          subtitle={t('actions.finishHint')}
          trailing={null}
          onPress={() =>
            runUndoable((context) => finishPlanting(context, planting.id), t('messages.finished', { name }))
          }
        />
      ) : (
        <ListRow
          icon="restore"
          accent="yellow"
          title={t('actions.reopen')}
          subtitle={t('actions.reopenHint')}
          trailing={null}
          onPress={() =>
            runUndoable((context) => reopenPlanting(context, planting.id), t('messages.reopened', { name }))
          }
        />
      )}
      <ListRow
        icon="trash-can-outline"
        accent="red"
        title={t('actions.delete')}
        trailing={null}
        onPress={confirmDeletion}
      />
    </Card>
  );
}
