import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { PlantingPlan } from '../../../domain/plantings/plantingPlan';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { selectPlantingPlan } from '../../../store/plantingSelectors';
import { buildDraft, scheduleFormSchema } from '../forms/plantingForm';
import type { PlantingForm } from './usePlantingForm';

const SCHEDULE_FIELD_NAMES = scheduleFormSchema.keyof().options;

/**
 * Returns what Save would write, or null without a crop. While a timing is invalid it returns the last
 * valid plan, so that the preview does not collapse and move the field that is being typed in.
 */
export function usePlanPreview({ control }: PlantingForm, plantingId?: string): PlantingPlan | null {
  const state = useAppState((appState) => appState);
  // The field answers first, and the plan follows in a transition.
  const cropId = useDeferredValue(useWatch({ control, name: 'cropId' }));
  const scheduleValues = useDeferredValue(useWatch({ control, name: SCHEDULE_FIELD_NAMES }));

  const plan = useMemo(() => {
    const entries = SCHEDULE_FIELD_NAMES.map((name, index) => [name, scheduleValues[index]]);
    const { data } = scheduleFormSchema.safeParse(Object.fromEntries(entries));
    if (!data) {
      return null;
    }
    const draft = buildDraft({ ...data, cropId, bedId: '', variety: null, seedLotId: null, notes: '' });
    return selectPlantingPlan(state, draft, plantingId);
  }, [cropId, plantingId, scheduleValues, state]);

  const lastValidPlan = useRef(plan);
  useEffect(() => {
    lastValidPlan.current = plan ?? lastValidPlan.current;
  }, [plan]);
  return plan ?? lastValidPlan.current;
}
