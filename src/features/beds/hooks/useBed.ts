import type { Bed } from '../../../domain/records/bed';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { selectBedsById } from '../../../store/gardenSelectors';

/** Undefined once the bed has been deleted. */
export function useBed(bedId: string): Bed | undefined {
  return useAppState((state) => selectBedsById(state).get(bedId));
}
