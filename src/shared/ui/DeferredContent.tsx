import { useDeferredValue, type ReactNode } from 'react';

/**
 * Keeps the previous `children` in the render that answers a touch, and renders the new ones in a transition.
 * A text input inside must not take its value from outside, or it would lag behind the keyboard.
 */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}
