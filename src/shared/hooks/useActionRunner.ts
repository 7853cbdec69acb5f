import { startTransition, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '../../store/appContext';
import { useSnackbar } from '../overlays/snackbar';
import { useAppContext } from './useAppContext';

export type ActionResult<Value> = { isOk: true; value: Value } | { isOk: false };

/** Runs a store action and shows its failure. A call made while another runs, as on a double tap, is ignored. */
export function useActionRunner() {
  const { t } = useTranslation();
  const context = useAppContext();
  const { showError } = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    async <Value>(
      action: (context: AppContext) => Promise<Value>,
      errorMessage: string = t('saveFailed'),
    ): Promise<ActionResult<Value>> => {
      if (isRunningRef.current) {
        return { isOk: false };
      }
      isRunningRef.current = true;
      // `isRunningRef` already blocks a second tap, so the page need not render in the task of the write.
      startTransition(() => setIsRunning(true));
      try {
        return { isOk: true, value: await action(context) };
      } catch {
        showError(errorMessage);
        return { isOk: false };
      } finally {
        isRunningRef.current = false;
        startTransition(() => setIsRunning(false));
      }
    },
    [context, showError, t],
  );

  return { runAction, isRunning };
}
