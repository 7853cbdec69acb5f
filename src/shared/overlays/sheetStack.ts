import { useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useOverlayStore } from './overlayStore';

/** Adds the calling sheet to the stack, gives it Android's back button, and returns whether it is on top. */
export function useSheetRegistration(onBackPress: () => void): boolean {
  const sheetId = useId();
  const store = useOverlayStore();
  const handleBackPress = useEffectEvent(onBackPress);

  // A page that is frozen in the background removes its portals and layout effects, but keeps passive effects.
  useLayoutEffect(() => {
    store.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => store.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId, store]);

  useLayoutEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    // The latest subscription is called first, which is the top sheet's.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return useStore(store, ({ sheetIds }) => sheetIds.at(-1) === sheetId);
}
