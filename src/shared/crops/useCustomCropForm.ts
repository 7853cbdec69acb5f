import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { findDuplicateCrop, type CropDraft } from '../../domain/crops/customCrop';
import { cropSchema, type Crop } from '../../domain/records/crop';
import { RANGES } from '../../domain/records/limits';
import { i18n } from '../../i18n/i18n';
import { selectCrops } from '../../store/cropSelectors';
import { createNumberSchema, nameSchema, optionalNameSchema } from '../forms/fieldSchemas';
import { useAppState } from '../hooks/useAppContext';

function createUniqueNameSchema(crops: readonly Crop[], id: string | undefined) {
  return nameSchema.superRefine((name, context) => {
    const duplicate = findDuplicateCrop(crops, { id, name });
    if (duplicate) {
      context.addIssue({
        code: 'custom',
        message: i18n.t('form.nameTaken', { ns: 'crops', name: duplicate.name }),
      });
    }
  });
}

function createFormSchema(crops: readonly Crop[], id: string | undefined) {
  return z.object({
    ...cropSchema.omit({ id: true }).shape,
    name: createUniqueNameSchema(crops, id),
    scientificName: optionalNameSchema,
    defaultDtm: createNumberSchema(RANGES.dtm, { isInteger: true }),
    germDays: createNumberSchema(RANGES.germDays, { isInteger: true }),
    weeksIndoors: createNumberSchema(RANGES.weeksIndoors, { isInteger: true }),
    harvestWindowDays: createNumberSchema(RANGES.harvestWindowDays, { isInteger: true }),
  });
}

export function useCustomCropForm({ id, ...fields }: CropDraft) {
  const crops = useAppState(selectCrops);
  return useForm({
    resolver: zodResolver(createFormSchema(crops, id)),
    defaultValues: {
      ...fields,
      scientificName: fields.scientificName ?? '',
      defaultDtm: String(fields.defaultDtm),
      germDays: String(fields.germDays),
      weeksIndoors: String(fields.weeksIndoors),
      harvestWindowDays: String(fields.harvestWindowDays),
    },
  });
}

export type CustomCropForm = ReturnType<typeof useCustomCropForm>;
