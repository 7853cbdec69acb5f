import { useMemo } from 'react';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import type { DetailedChoice } from '../../../shared/forms/ChoiceSheet';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { sizes } from '../../../shared/theme/metrics';
import { selectCrops } from '../../../store/cropSelectors';

export type SubjectChoice = DetailedChoice<string | null>;

export function useBedChoices(noneLabel: string): SubjectChoice[] {
  const beds = useAppState((state) => state.records.beds);
  return useMemo(
    () => [{ value: null, label: noneLabel }, ...beds.map(({ id, name }) => ({ value: id, label: name }))],
    [beds, noneLabel],
  );
}

/** The crops that the gardener has grown or written about. */
export function useCropChoices(noneLabel: string): SubjectChoice[] {
  const crops = useAppState(selectCrops);
  const plantings = useAppState((state) => state.records.plantings);
  const entries = useAppState((state) => state.records.journalEntries);
  return useMemo(() => {
    const usedIds = new Set([...plantings, ...entries].map(({ cropId }) => cropId));
    const choices = crops
      .filter(({ id }) => usedIds.has(id))
      .sort((first, second) => (first.name < second.name ? -1 : 1))
      .map(({ id, name }) => ({
        value: id,
        label: name,
        leading: <CropIllustration cropId={id} size={sizes.iconLarge} />,
      }));
    return [{ value: null, label: noneLabel }, ...choices];
  }, [crops, entries, noneLabel, plantings]);
}
