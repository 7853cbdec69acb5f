import { useId } from 'react';

/** Returns an id that is unique to the component and valid inside `url(#...)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
