import { z } from 'zod';
import { createIntegerField, createNumberField, idField, nameField } from './fields';
import { RANGES } from './limits';

export const CROP_CATEGORIES = ['vegetable', 'herb', 'fruit', 'flower'] as const;
export type CropCategory = (typeof CROP_CATEGORIES)[number];

export const CROP_LIFECYCLES = ['annual', 'overwintered', 'perennial'] as const;
export type CropLifecycle = (typeof CROP_LIFECYCLES)[number];

export const TEMPERATURE_CLASSES = ['cool', 'warm'] as const;
export type TemperatureClass = (typeof TEMPERATURE_CLASSES)[number];

/** Describes catalogue crops, which ship with the app, and custom crops, which are stored. */
export const cropSchema = z.object({
  id: idField,
  name: nameField,
  scientificName: nameField.nullable(),
  /** Botanical family, such as "Solanaceae". Null when a custom crop's family is unknown. */
  family: nameField.nullable(),
  category: z.enum(CROP_CATEGORIES),
  lifecycle: z.enum(CROP_LIFECYCLES),
  temperatureClass: z.enum(TEMPERATURE_CLASSES),
  /** Days from the outdoor date to the first harvest; for an overwintered crop, from the spring median. */
  defaultDtm: createIntegerField(RANGES.dtm),
  germDays: createIntegerField(RANGES.germDays),
  /** 0 means that the crop goes straight into the bed. */
  weeksIndoors: createIntegerField(RANGES.weeksIndoors),
  /** 0 for a crop that stands through frost. */
  harvestWindowDays: createIntegerField(RANGES.harvestWindowDays),
  frostTender: z.boolean(),
  minEffHours: createNumberField(RANGES.minEffHours),
});
export type Crop = z.infer<typeof cropSchema>;

export const seedLotSchema = z.object({
  id: idField,
  cropId: idField,
  label: nameField,
  sown: createIntegerField(RANGES.sownCount),
  germinated: createIntegerField(RANGES.germinatedCount),
});
export type SeedLot = z.infer<typeof seedLotSchema>;
