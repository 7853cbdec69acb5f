import { useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useBackButton } from '../hooks/useBackButton';
import { useOverlayStore } from './overlayStore';

/** Adds the calling sheet to the stack, gives it Android's back button, and returns whether it is on top. */
export function useSheetRegistration(onBackPress: () => void): boolean {
  const sheetId = useId();
  const store = useOverlayStore();
  useBackButton(onBackPress);

  useLayoutEffect(() => {
    store.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => store.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId, store]);

  return useStore(store, ({ sheetIds }) => sheetIds.at(-1) === sheetId);
}
