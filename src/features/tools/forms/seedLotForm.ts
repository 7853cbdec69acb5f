import { z } from 'zod';
import type { SeedLot } from '../../../domain/records/crop';
import { RANGES } from '../../../domain/records/limits';
import { areSeedCountsValid } from '../../../domain/tools/seedLots';
import { i18n } from '../../../i18n/i18n';
import { createNumberSchema, nameSchema } from '../../../shared/forms/fieldSchemas';

export const seedLotFormSchema = z
  .object({
    cropId: z.string().min(1, { error: () => i18n.t('tools:seedLots.cropRequired') }),
    label: nameSchema,
    sown: createNumberSchema(RANGES.sownCount, { isInteger: true }),
    germinated: createNumberSchema(RANGES.germinatedCount, { isInteger: true }),
  })
  .refine(areSeedCountsValid, {
    path: ['germinated'],
    error: () => i18n.t('tools:seedLots.tooManyGerminated'),
  });

export function buildSeedLotFormValues(seedLot?: SeedLot): z.input<typeof seedLotFormSchema> {
  return {
    cropId: seedLot?.cropId ?? '',
    label: seedLot?.label ?? '',
    sown: String(seedLot?.sown ?? ''),
    germinated: String(seedLot?.germinated ?? ''),
  };
}
