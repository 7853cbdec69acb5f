import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { getDefaultBedShape } from '../../../domain/beds/bedDefaults';
import { LENGTH_UNITS } from '../../../domain/units/measures';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import type { AppState } from '../../../store/appContext';
import { selectBedObstacles } from '../../../store/bedSelectors';
import { selectBedsById, selectHemisphere } from '../../../store/gardenSelectors';
import { createBedFormSchema, toFormValues, type BedLayout } from '../bedForm';

function buildInitialForm(state: AppState, bedId: string) {
  const { units } = state.settings;
  const unit = LENGTH_UNITS[units];
  const bed = selectBedsById(state).get(bedId);
  const initialLayout: BedLayout = {
    ...(bed ?? getDefaultBedShape(selectHemisphere(state), units)),
    obstacles: selectBedObstacles(state, bedId),
  };
  return {
    units,
    unit,
    initialLayout,
    schema: createBedFormSchema(unit, initialLayout),
    defaultValues: toFormValues(bed?.name ?? '', initialLayout, unit),
  };
}

/** The form's text and the selected obstacle. `bedId` may be that of a new bed. */
export function useBedForm(bedId: string) {
  const { store } = useAppContext();
  const [{ units, unit, initialLayout, schema, defaultValues }] = useState(() =>
    buildInitialForm(store.getState(), bedId),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const [selectedIndex, selectObstacle] = useState(0);
  return { form, schema, initialLayout, units, unit, selectedIndex, selectObstacle };
}

export type BedForm = ReturnType<typeof useBedForm>;
