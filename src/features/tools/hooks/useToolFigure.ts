import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import type { AppState } from '../../../store/appContext';
import { TOOLS, type ToolName } from '../toolDefinitions';
import type { ToolFigure } from '../toolFigures';

/**
 * Follows the store in transitions, and only while the page is focused, so that neither opening the tab nor
 * a write on another page waits for a figure. Null until the first transition.
 */
function useDeferredAppState(): AppState | null {
  const { store } = useAppContext();
  const [state, setState] = useState<AppState | null>(null);
  useFocusEffect(
    useCallback(() => {
      const updateState = () => startTransition(() => setState(store.getState()));
      updateState();
      return store.subscribe(updateState);
    }, [store]),
  );
  return state;
}

/** `figure` is null while loading, for a locked tool and for a tool without data. */
export function useToolFigure(
  toolName: ToolName,
  isLocked: boolean,
): { figure: ToolFigure | null; isLoading: boolean } {
  const state = useDeferredAppState();
  const figure = useMemo(
    () => (state && !isLocked ? TOOLS[toolName].selectFigure(state) : null),
    [isLocked, state, toolName],
  );
  return { figure, isLoading: state === null && !isLocked };
}
