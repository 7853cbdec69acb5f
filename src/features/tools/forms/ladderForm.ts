import { z } from 'zod';
import { INTERVAL_DAYS_RANGE } from '../../../domain/tools/successionLadder';
import { createNumberSchema, optionalNameSchema } from '../../../shared/forms/fieldSchemas';

export const ladderFormSchema = z.object({
  intervalDays: createNumberSchema(INTERVAL_DAYS_RANGE, { isInteger: true }),
  variety: optionalNameSchema,
});
