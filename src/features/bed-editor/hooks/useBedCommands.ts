import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buildBedDeletion } from '../../../domain/plantings/deletions';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useUndoMessage } from '../../../shared/hooks/useUndoMessage';
import type { PageProps } from '../../../shared/navigation/routes';
import { useConfirm } from '../../../shared/overlays/confirmation';
import { deleteBed, saveBed } from '../../../store/bedActions';
import { selectBedsById } from '../../../store/gardenSelectors';
import type { ParsedBedForm } from '../bedForm';

/** Saving, deleting, and the navigation that follows each. */
export function useBedCommands(bedId: string, isNewBed: boolean, hasEdits: boolean) {
  const { t } = useTranslation('bedEditor');
  const navigation = useNavigation<PageProps<'BedEditor'>['navigation']>();
  const { store } = useAppContext();
  const { runAction, isRunning } = useActionRunner();
  const releaseDiscardGuard = useDiscardGuard(hasEdits);
  const confirm = useConfirm();
  const showUndoMessage = useUndoMessage();

  async function submitBed(values: ParsedBedForm) {
    const result = await runAction((context) => saveBed(context, { ...values, id: bedId }));
    if (!result.isOk) return;
    releaseDiscardGuard();
    if (isNewBed) {
      navigation.replace('BedDetail', { bedId });
    } else {
      navigation.goBack();
    }
  }

  function describeDeletion(): string {
    const {
      plantings = [],
      tasks = [],
      harvests = [],
    } = buildBedDeletion(store.getState().records, bedId).deleted ?? {};
    if (plantings.length === 0) return t('delete.emptyMessage');
    return t('delete.message', {
      plantings: t('delete.plantings', { count: plantings.length }),
      tasks: t('delete.tasks', { count: tasks.length }),
      harvests: t('delete.harvests', { count: harvests.length }),
    });
  }

  async function requestDeletion() {
    const isConfirmed = await confirm({
      title: t('delete.title', { name: selectBedsById(store.getState()).get(bedId)?.name ?? '' }),
      message: describeDeletion(),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await runAction((context) => deleteBed(context, bedId));
    if (!result.isOk) return;
    releaseDiscardGuard();
    navigation.popToTop();
    showUndoMessage(t('delete.done'), result.value);
  }

  return { submitBed, requestDeletion, isRunning };
}
