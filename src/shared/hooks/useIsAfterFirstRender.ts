import { startTransition, useEffect, useState } from 'react';

/** False on the first render, then true in a transition, which React renders in slices between frames. */
export function useIsAfterFirstRender(): boolean {
  const [isAfterFirstRender, setIsAfterFirstRender] = useState(false);
  useEffect(() => startTransition(() => setIsAfterFirstRender(true)), []);
  return isAfterFirstRender;
}
