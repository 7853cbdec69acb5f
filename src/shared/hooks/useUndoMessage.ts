import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Commit } from '../../store/commitChanges';
import { useSnackbar } from '../overlays/snackbar';

/** Returns a function that shows `text` with an Undo action for `commit`. */
export function useUndoMessage(): (text: string, commit: Pick<Commit, 'undoChanges'>) => void {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  return useCallback(
    (text, commit) =>
      showMessage(text, {
        label: t('undo'),
        onPress: () => commit.undoChanges().catch(() => showError(t('undoFailed'))),
      }),
    [showError, showMessage, t],
  );
}
