import type { AppContext } from '../../store/appContext';
import type { Commit } from '../../store/commitChanges';
import { useActionRunner } from './useActionRunner';
import { useUndoMessage } from './useUndoMessage';

/** Returns a function that runs an action, shows `message` with Undo, and resolves with whether it was saved. */
export function useUndoableAction() {
  const { runAction } = useActionRunner();
  const showUndoMessage = useUndoMessage();
  return async (action: (context: AppContext) => Promise<Commit>, message: string): Promise<boolean> => {
    const result = await runAction(action);
    if (result.isOk) {
      showUndoMessage(message, result.value);
    }
    return result.isOk;
  };
}
