import type { ReactNode } from 'react';
import { useIsAfterFirstRender } from '../../shared/hooks/useIsAfterFirstRender';

/** React Navigation renders a change of page in one task, so the page itself mounts in a transition after it. */
export function DeferredPage({ children }: { children: ReactNode }) {
  return useIsAfterFirstRender() && children;
}
