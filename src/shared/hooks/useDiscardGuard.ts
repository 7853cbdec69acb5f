import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirmDiscard } from '../overlays/confirmation';

/**
 * Asks before a page with unsaved edits closes, by any route: button, swipe or Android's back button.
 * Call the returned function after a successful save, just before navigating away.
 */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleased = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isReleased.current = true;
  }, []);
}
