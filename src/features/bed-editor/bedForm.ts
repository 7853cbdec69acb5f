import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { OBSTACLE_TYPES, type BedShape, type ObstacleShape } from '../../domain/records/bed';
import { RANGES, type NumberRange } from '../../domain/records/limits';
import type { DisplayUnit } from '../../domain/units/measures';
import { createNumberSchema, formatMeasureInput, nameSchema } from '../../shared/forms/fieldSchemas';

/** The part of a bed that the plan draws. */
export interface BedLayout extends BedShape {
  obstacles: readonly ObstacleShape[];
}

function listLengths({ widthM, lengthM, obstacles }: BedLayout): number[] {
  return [widthM, lengthM, ...obstacles.flatMap((shape) => [shape.distanceM, shape.heightM, shape.widthM])];
}

export function createBedFormSchema(unit: DisplayUnit, initialLayout: BedLayout) {
  // 2.4 m opens as 7.87 ft. Saving that text unchanged must not turn it into 2.399 m.
  const initialLengthsByText = new Map(
    listLengths(initialLayout).map((lengthM) => [formatMeasureInput(lengthM, unit), lengthM]),
  );
  const createLengthSchema = (range: NumberRange) =>
    createNumberSchema(range, { unit }).transform(
      (lengthM) => initialLengthsByText.get(formatMeasureInput(lengthM, unit)) ?? lengthM,
    );
  const bearingSchema = createNumberSchema(RANGES.bearingDeg, { isInteger: true });

  return z.object({
    name: nameSchema,
    widthM: createLengthSchema(RANGES.bedSideM),
    lengthM: createLengthSchema(RANGES.bedSideM),
    facingDeg: bearingSchema,
    obstacles: z.array(
      z.object({
        type: z.enum(OBSTACLE_TYPES),
        bearingDeg: bearingSchema,
        distanceM: createLengthSchema(RANGES.obstacleDistanceM),
        heightM: createLengthSchema(RANGES.obstacleHeightM),
        widthM: createLengthSchema(RANGES.obstacleWidthM),
      }),
    ),
  });
}

type BedFormSchema = ReturnType<typeof createBedFormSchema>;

/** Each number is the text of its field, in the gardener's unit. */
export type BedFormValues = z.input<BedFormSchema>;
export type ParsedBedForm = z.output<BedFormSchema>;

export function toObstacleValues(
  obstacle: ObstacleShape,
  unit: DisplayUnit,
): BedFormValues['obstacles'][number] {
  return {
    type: obstacle.type,
    bearingDeg: String(obstacle.bearingDeg),
    distanceM: formatMeasureInput(obstacle.distanceM, unit),
    heightM: formatMeasureInput(obstacle.heightM, unit),
    widthM: formatMeasureInput(obstacle.widthM, unit),
  };
}

export function toFormValues(name: string, layout: BedLayout, unit: DisplayUnit): BedFormValues {
  return {
    name,
    widthM: formatMeasureInput(layout.widthM, unit),
    lengthM: formatMeasureInput(layout.lengthM, unit),
    facingDeg: String(layout.facingDeg),
    obstacles: layout.obstacles.map((obstacle) => toObstacleValues(obstacle, unit)),
  };
}

function isSameLayout(first: BedLayout, second: BedLayout): boolean {
  return (
    first.widthM === second.widthM &&
    first.lengthM === second.lengthM &&
    first.facingDeg === second.facingDeg &&
    first.obstacles.length === second.obstacles.length &&
    first.obstacles.every((obstacle, index) => shallow(obstacle, second.obstacles[index]))
  );
}

/**
 * A field that is invalid, as while it is being retyped, keeps its value from `previous`. Returns `previous`
 * itself when nothing differs, so that the plan and its light are not rendered again.
 */
export function parseLayout({ shape }: BedFormSchema, values: BedFormValues, previous: BedLayout): BedLayout {
  const obstacleShape = shape.obstacles.element.shape;
  const layout = {
    widthM: shape.widthM.safeParse(values.widthM).data ?? previous.widthM,
    lengthM: shape.lengthM.safeParse(values.lengthM).data ?? previous.lengthM,
    facingDeg: shape.facingDeg.safeParse(values.facingDeg).data ?? previous.facingDeg,
    obstacles: values.obstacles.map((obstacleValues, index) => {
      // A new obstacle starts valid, so an invalid field always has a previous value.
      const parseField = (name: Exclude<keyof ObstacleShape, 'type'>) =>
        obstacleShape[name].safeParse(obstacleValues[name]).data ?? previous.obstacles[index][name];
      return {
        type: obstacleValues.type,
        bearingDeg: parseField('bearingDeg'),
        distanceM: parseField('distanceM'),
        heightM: parseField('heightM'),
        widthM: parseField('widthM'),
      };
    }),
  };
  return isSameLayout(layout, previous) ? previous : layout;
}
