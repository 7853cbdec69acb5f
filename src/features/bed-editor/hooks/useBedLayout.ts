import { startTransition, useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { getDefaultObstacle } from '../../../domain/beds/bedDefaults';
import type { ObstacleShape, ObstacleType } from '../../../domain/records/bed';
import { formatMeasureInput } from '../../../shared/forms/fieldSchemas';
import { parseLayout, toObstacleValues } from '../bedForm';
import type { BedForm } from './useBedForm';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export type ObstaclePosition = Pick<ObstacleShape, 'bearingDeg' | 'distanceM'>;

/** Adds to `bedForm` the layout that its text currently describes, and the edits that the plan makes. */
export function useBedLayout(bedForm: BedForm) {
  const { form, schema, initialLayout, unit, units, selectedIndex, selectObstacle } = bedForm;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'obstacles' });
  const [layout, setLayout] = useState(initialLayout);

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
    ...bedForm,
    layout,
    /** Identifies the selected obstacle across removals. Undefined when there is none. */
    selectedKey: fields.at(selectedIndex)?.id,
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

export type BedLayoutForm = ReturnType<typeof useBedLayout>;
