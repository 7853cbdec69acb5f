import { useMovedTasksText } from '../../../shared/climate/useMovedTasksText';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useUndoMessage } from '../../../shared/hooks/useUndoMessage';
import type { AppContext } from '../../../store/appContext';
import type { ClimateCommit } from '../../../store/climateActions';

/** Runs an action that can move the frost dates, then shows `message`, the count of moved tasks and Undo. */
export function useClimateAction() {
  const { runAction, isRunning } = useActionRunner();
  const showUndoMessage = useUndoMessage();
  const appendMovedTasks = useMovedTasksText();

  async function runClimateAction(message: string, action: (context: AppContext) => Promise<ClimateCommit>) {
    const result = await runAction(action);
    if (result.isOk) {
      showUndoMessage(appendMovedTasks(message, result.value), result.value);
    }
    return result;
  }

  return { runClimateAction, isRunning };
}
