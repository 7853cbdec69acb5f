import { zodResolver } from '@hookform/resolvers/zod';
import { startTransition, useEffect, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { getDefaultBedShape, getDefaultObstacle } from '../../../domain/beds/bedDefaults';
import type { ObstacleShape, ObstacleType } from '../../../domain/records/bed';
import { LENGTH_UNITS } from '../../../domain/units/measures';
import { formatMeasureInput } from '../../../shared/forms/fieldSchemas';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import type { AppState } from '../../../store/appContext';
import { selectBedObstacles } from '../../../store/bedSelectors';
import { selectBedsById, selectHemisphere } from '../../../store/gardenSelectors';
import { createBedFormSchema, parseLayout, toFormValues, toObstacleValues, type BedLayout } from '../bedForm';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export type ObstaclePosition = Pick<ObstacleShape, 'bearingDeg' | 'distanceM'>;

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

/** The form's text, and the layout that it currently describes. `bedId` may be that of a new bed. */
export function useBedForm(bedId: string) {
  const { store } = useAppContext();
  const [{ units, unit, initialLayout, schema, defaultValues }] = useState(() =>
    buildInitialForm(store.getState(), bedId),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'obstacles' });
  const [layout, setLayout] = useState(initialLayout);
  const [selectedIndex, selectObstacle] = useState(0);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setLayout((previous) => parseLayout(schema, values, previous)),
      }),
    [schema, subscribe],
  );

  return {
    form,
    units,
    unit,
    layout,
    selectedIndex,
    /** Identifies the selected obstacle across removals. Undefined when there is none. */
    selectedKey: fields.at(selectedIndex)?.id,
    selectObstacle,
    setFacing(facingDeg: number) {
      form.setValue('facingDeg', String(facingDeg), EDIT_OPTIONS);
    },
    addObstacle(type: ObstacleType) {
      const obstacle = getDefaultObstacle(type, layout, layout.obstacles, units);
      // `append` reports its values from an effect, which would mount the obstacle's fields in one task.
      startTransition(() => {
        append(toObstacleValues(obstacle, unit), { shouldFocus: false });
        const values = form.getValues();
        setLayout((previous) => parseLayout(schema, values, previous));
        selectObstacle(values.obstacles.length - 1);
      });
    },
    moveObstacle(index: number, { bearingDeg, distanceM }: ObstaclePosition) {
      // Validating the whole form on every frame of a drag is slow, and a dragged position is always valid.
      const names = [`obstacles.${index}.bearingDeg`, `obstacles.${index}.distanceM`] as const;
      form.setValue(names[0], String(bearingDeg), { shouldDirty: true });
      form.setValue(names[1], formatMeasureInput(distanceM, unit), { shouldDirty: true });
      form.clearErrors(names);
    },
    removeSelectedObstacle() {
      remove(selectedIndex);
      selectObstacle(Math.max(0, selectedIndex - 1));
    },
  };
}

export type BedForm = ReturnType<typeof useBedForm>;
