import { z } from 'zod';
import { createIntegerField, createNumberField, dateField, idField, nameField, noteField } from './fields';
import { RANGES } from './limits';

export const START_METHODS = ['seed', 'boughtPlants'] as const;
export type StartMethod = (typeof START_METHODS)[number];

export const plantingSchema = z.object({
  id: idField,
  bedId: idField,
  /** The id of a catalogue crop or of a custom crop. */
  cropId: idField,
  variety: nameField.nullable(),
  dtm: createIntegerField(RANGES.dtm),
  germDays: createIntegerField(RANGES.germDays),
  weeksIndoors: createIntegerField(RANGES.weeksIndoors),
  harvestWindowDays: createIntegerField(RANGES.harvestWindowDays),
  frostTender: z.boolean(),
  seedLotId: idField.nullable(),
  season: z.number().int(),
  startMethod: z.enum(START_METHODS),
  /** The outdoor date is the later of this and the opening of its window: a late start or a ladder sowing. */
  earliestOutdoorDate: dateField.nullable(),
  notes: noteField,
  /** The day on which the gardener cleared the planting from its bed. */
  finishedDate: dateField.nullable(),
});
export type Planting = z.infer<typeof plantingSchema>;

export const TASK_KINDS = ['startIndoors', 'transplant', 'directSow', 'lastSow', 'harvestStart'] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

export const taskSchema = z.object({
  id: idField,
  plantingId: idField,
  kind: z.enum(TASK_KINDS),
  plannedDate: dateField,
  actualDate: dateField.nullable(),
  notes: noteField,
  isSkipped: z.boolean(),
  /** The gardener chose `plannedDate`, so it does not follow the frost dates. */
  isRescheduled: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;

export const HARVEST_UNITS = ['kg', 'piece', 'bunch'] as const;
export type HarvestUnit = (typeof HARVEST_UNITS)[number];

export const harvestSchema = z.object({
  id: idField,
  plantingId: idField,
  date: dateField,
  /** A weight is stored in kilograms, whatever unit it was typed in. */
  quantity: createNumberField(RANGES.harvestQuantity),
  unit: z.enum(HARVEST_UNITS),
});
export type Harvest = z.infer<typeof harvestSchema>;
