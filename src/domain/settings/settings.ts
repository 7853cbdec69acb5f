import { z } from 'zod';
import { createIntegerField, dateField, instantField } from '../records/fields';
import { RANGES } from '../records/limits';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** A missing or invalid field takes its default, and the other fields keep their values. */
export const settingsSchema = z.object({
  reminderHour: createIntegerField(RANGES.reminderHour).catch(8),
  /** When the first pending reminder fires. Once it is past, that day gets no second reminder. */
  nextReminderAt: instantField.nullable().catch(null),
  /** The last day on which a reminder is known to have fired. */
  lastReminderDate: dateField.nullable().catch(null),
  hasAskedReminderPermission: z.boolean().catch(false),
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  theme: z.enum(THEME_PREFERENCES).catch('dark'),
  isPro: z.boolean().catch(false),
  /** `isPro` has been true on this phone, which tells a lapsed subscription from none. */
  hasBeenPro: z.boolean().catch(false),
  trialEndsAt: instantField.nullable().catch(null),
  /** The `YYYY-MM` month that `idCount` belongs to. */
  idMonth: z.string().nullable().catch(null),
  idCount: z.number().int().nonnegative().catch(0),
  hasSeenUploadNotice: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
