import { z } from 'zod';
import { RANGES } from '../../../domain/records/limits';
import { HARVEST_UNITS } from '../../../domain/records/planting';
import type { DisplayUnit } from '../../../domain/units/measures';
import { createNumberSchema } from '../../../shared/forms/fieldSchemas';

/** A count of pieces or bunches is a whole number. */
const COUNT_RANGE = { min: 1, max: RANGES.harvestQuantity.max };

/** Parses a weight typed in `weightUnit` into kilograms. */
export function createHarvestFormSchema(weightUnit: DisplayUnit) {
  return z.discriminatedUnion('unit', [
    z.object({
      unit: z.literal('kg'),
      quantity: createNumberSchema(RANGES.harvestQuantity, { unit: weightUnit }),
      date: z.string(),
    }),
    z.object({
      unit: z.enum(HARVEST_UNITS).exclude(['kg']),
      quantity: createNumberSchema(COUNT_RANGE, { isInteger: true }),
      date: z.string(),
    }),
  ]);
}
