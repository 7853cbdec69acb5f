import { z } from 'zod';
import {
  createNumberField,
  dateField,
  fileNameField,
  idField,
  instantField,
  monthDayField,
  monthlyValuesField,
  nameField,
} from './fields';
import { RANGES } from './limits';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const gardenSchema = z.object({
  id: idField,
  /** The label of the location, such as "Leeds, England". */
  name: nameField,
  lat: createNumberField(RANGES.lat),
  lon: createNumberField(RANGES.lon),
  /** IANA time zone of the coordinates. */
  tz: z.string().min(1),
  climateFetchedAt: instantField.nullable(),
  /** Median frost dates entered by the gardener. They replace the estimate. */
  ownSpringMedian: monthDayField.nullable(),
  ownAutumnMedian: monthDayField.nullable(),
  /** The directory, inside the document directory, that holds every photo. A restore switches it. */
  photoDirectory: fileNameField,
});
export type Garden = z.infer<typeof gardenSchema>;

export const FROST_PATTERNS = ['regular', 'rare', 'yearRound'] as const;
export type FrostPattern = (typeof FROST_PATTERNS)[number];

/** The estimate from the climate source alone, before the gardener's own dates and logs. */
export const climateSummarySchema = z.object({
  id: idField,
  gardenId: idField,
  frostPattern: z.enum(FROST_PATTERNS),
  winterMinC: z.number(),
  heatDays: z.number(),
  /** The four dates and `seasonDays` are null for the `rare` pattern, and refer to -4 C for `yearRound`. */
  lastSpringMedian: monthDayField.nullable(),
  lastSpringSafe: monthDayField.nullable(),
  firstAutumnMedian: monthDayField.nullable(),
  firstAutumnSafe: monthDayField.nullable(),
  seasonDays: z.number().int().nullable(),
  /** The first and last day of the frost year with frost in any year; null when no year had frost. */
  earliestFrost: monthDayField.nullable(),
  latestFrost: monthDayField.nullable(),
  monthlyMeanC: monthlyValuesField,
  monthlyMeanMinC: monthlyValuesField,
  monthlyHeatDays: monthlyValuesField,
  yearsUsed: z.number().int(),
});
export type ClimateSummary = z.infer<typeof climateSummarySchema>;

export const FROST_KINDS = ['spring', 'autumn'] as const;
export type FrostKind = (typeof FROST_KINDS)[number];

export const frostLogSchema = z.object({
  id: idField,
  gardenId: idField,
  date: dateField,
  kind: z.enum(FROST_KINDS),
  /** The gardener confirmed that this was the season's last (spring) or first (autumn) frost. */
  isConfirmed: z.boolean(),
  /** The day on which the log was saved. */
  loggedDate: dateField,
});
export type FrostLog = z.infer<typeof frostLogSchema>;
