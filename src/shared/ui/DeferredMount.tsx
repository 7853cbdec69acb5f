import type { ReactNode } from 'react';
import { useIsAfterFirstRender } from '../hooks/useIsAfterFirstRender';

/** Renders nothing at first and mounts `children` in a transition, so the layout must not depend on their size. */
export function DeferredMount({ children }: { children: ReactNode }) {
  return useIsAfterFirstRender() && children;
}
