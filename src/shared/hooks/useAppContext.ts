import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppContext, AppState } from '../../store/appContext';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppReactContext);
  if (!context) {
    throw new Error('useAppContext requires an AppReactContext provider');
  }
  return context;
}

/** `selector` must return the same reference for the same state: a stored value or a memoised selector's. */
export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppContext().store, selector);
}
