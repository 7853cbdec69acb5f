import { createContext, startTransition, useContext, useEffect, useReducer } from 'react';
import type { AppContext, AppState } from '../../store/appContext';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppReactContext);
  if (!context) {
    throw new Error('useAppContext requires an AppReactContext provider');
  }
  return context;
}

function hasSelectionChanged<Selected>(
  selector: (state: AppState) => Selected,
  state: AppState,
  selected: Selected,
): boolean {
  try {
    return !Object.is(selector(state), selected);
  } catch {
    // The record that `selector` requires was deleted, and a parent is about to unmount this component.
    return true;
  }
}

/**
 * Reads the current state, and renders a change to it in a transition. zustand's `useStore` would render
 * every subscriber in one task, because `useSyncExternalStore` never yields.
 *
 * `selector` must return the same reference for the same state: a stored value or a memoised selector's.
 */
export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  const { store } = useAppContext();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const selected = selector(store.getState());

  useEffect(() => {
    function renderIfChanged(state: AppState) {
      if (hasSelectionChanged(selector, state, selected)) {
        startTransition(requestRender);
      }
    }
    // The state can change between the render and this effect.
    renderIfChanged(store.getState());
    return store.subscribe(renderIfChanged);
  }, [selected, selector, store]);

  return selected;
}

/**
 * For a slow selector. `useAppState` runs its selector in the task that changes the store; this one renders
 * on every change and runs it there, in a slice of the transition.
 */
export function useComputedState<Computed>(selector: (state: AppState) => Computed): Computed {
  return selector(useAppState((state) => state));
}
