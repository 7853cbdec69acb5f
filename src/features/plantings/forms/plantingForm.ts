import { z } from 'zod';
import { createPlantingDraft, type PlantingDraft } from '../../../domain/plantings/plantingDraft';
import type { Crop } from '../../../domain/records/crop';
import { RANGES } from '../../../domain/records/limits';
import { START_METHODS } from '../../../domain/records/planting';
import { i18n } from '../../../i18n/i18n';
import { createNumberSchema, noteSchema, optionalNameSchema } from '../../../shared/forms/fieldSchemas';

export const START_CHOICES = [...START_METHODS, 'alreadySown'] as const;

/** The fields that decide the dates. The preview parses them before the rest of the form is valid. */
export const scheduleFormSchema = z.object({
  start: z.enum(START_CHOICES),
  sownStage: z.enum(['indoor', 'outdoor']),
  sownDate: z.string(),
  season: z.number().nullable(),
  dtm: createNumberSchema(RANGES.dtm, { isInteger: true }),
  germDays: createNumberSchema(RANGES.germDays, { isInteger: true }),
  weeksIndoors: createNumberSchema(RANGES.weeksIndoors, { isInteger: true }),
  harvestWindowDays: createNumberSchema(RANGES.harvestWindowDays, { isInteger: true }),
  frostTender: z.boolean(),
});

export const plantingFormSchema = scheduleFormSchema.extend({
  cropId: z.string().min(1, { error: () => i18n.t('plantings:editor.cropRequired') }),
  bedId: z.string().min(1, { error: () => i18n.t('plantings:editor.bedRequired') }),
  variety: optionalNameSchema,
  seedLotId: z.string().nullable(),
  notes: noteSchema,
});

export type PlantingFormValues = z.input<typeof plantingFormSchema>;
export type PlantingFormOutput = z.output<typeof plantingFormSchema>;

/** The values that a change of crop replaces. */
export function buildCropValues(crop: Crop, draft: PlantingDraft = createPlantingDraft(crop, '')) {
  return {
    cropId: crop.id,
    sownStage: crop.lifecycle === 'annual' ? 'indoor' : 'outdoor',
    dtm: String(draft.dtm),
    germDays: String(draft.germDays),
    weeksIndoors: String(draft.weeksIndoors),
    harvestWindowDays: String(draft.harvestWindowDays),
    frostTender: draft.frostTender,
    seedLotId: draft.seedLotId,
  } satisfies Partial<PlantingFormValues>;
}

export function buildEmptyFormValues(bedId: string, today: string): PlantingFormValues {
  return {
    cropId: '',
    bedId,
    variety: '',
    start: 'seed',
    sownStage: 'indoor',
    sownDate: today,
    season: null,
    dtm: '',
    germDays: '',
    weeksIndoors: '',
    harvestWindowDays: '',
    frostTender: false,
    seedLotId: null,
    notes: '',
  };
}

export function buildFormValues(crop: Crop, draft: PlantingDraft, today: string): PlantingFormValues {
  return {
    ...buildEmptyFormValues(draft.bedId, today),
    ...buildCropValues(crop, draft),
    variety: draft.variety ?? '',
    start: draft.startMethod,
    season: draft.season,
    notes: draft.notes,
  };
}

export function buildDraft({ start, sownStage, sownDate, ...fields }: PlantingFormOutput): PlantingDraft {
  const stage = fields.weeksIndoors === 0 ? 'outdoor' : sownStage;
  return {
    ...fields,
    startMethod: start === 'alreadySown' ? 'seed' : start,
    earliestOutdoorDate: null,
    pastStart: start === 'alreadySown' ? { stage, date: sownDate } : null,
  };
}
