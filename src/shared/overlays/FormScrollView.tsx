import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme/metrics';

/** Room for the label above a field, and for its hint or error below. */
const FIELD_MARGIN = spacing.xxl;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'> {
  ref?: Ref<ScrollView>;
}

/** Scrolls to the focused field once the keyboard is up, which iOS does not do for a multiline field. */
export function FormScrollView({ ref, ...scrollViewProps }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  useEffect(() => {
    function revealField(_left: number, fieldTop: number, _width: number, fieldHeight: number) {
      const { top, height } = viewport.current;
      // A field taller than the viewport shows its start.
      const y = Math.min(fieldTop + fieldHeight + FIELD_MARGIN - height, fieldTop - FIELD_MARGIN);
      if (y > top) {
        scrollViewRef.current?.scrollTo({ y });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current?.getNativeScrollRef();
      if (scrollView) {
        // The result ignores the scroll offset. A field outside this view reports no result.
        TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView, revealField);
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      {...scrollViewProps}
    />
  );
}
