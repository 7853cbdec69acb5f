import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `width` is `estimatedWidth` until the element that receives `onLayout` is measured. */
export function useElementWidth(estimatedWidth: number) {
  const [width, setWidth] = useState(estimatedWidth);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A page behind another can be laid out with no size.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }, []);
  return { width, onLayout };
}
