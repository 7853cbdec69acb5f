import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../services/photoPicker';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { addJournalPhoto, deleteUnusedPhotos } from '../../../store/journalActions';

/** When the form closes, the photos that were added but not saved are deleted. */
export function usePhotoAdder(onAdded: (fileName: string) => void) {
  const { t } = useTranslation('journal');
  const appContext = useAppContext();
  const { runAction, isRunning } = useActionRunner();
  const [problem, setProblem] = useState<'permissionDenied' | 'cameraUnavailable' | null>(null);
  const [addedNames] = useState<string[]>([]);

  useEffect(() => () => void deleteUnusedPhotos(appContext, addedNames), [addedNames, appContext]);

  async function addPhoto(source: PhotoSource) {
    setProblem(null);
    const result = await runAction((context) => addJournalPhoto(context, source), t('editor.photoFailed'));
    if (!result.isOk || result.value.status === 'cancelled') {
      return;
    }
    if (result.value.status === 'stored') {
      addedNames.push(result.value.fileName);
      onAdded(result.value.fileName);
    } else {
      setProblem(result.value.status);
    }
  }

  return { addPhoto, isAdding: isRunning, problem };
}
