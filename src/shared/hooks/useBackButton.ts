import { useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `isEnabled`. Of several callers, the one enabled last gets it. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);

  useLayoutEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
