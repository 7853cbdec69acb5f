export const MAX_BED_COUNT = 500;
export const MAX_OBSTACLES_PER_BED = 50;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 20_000;

/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

/** The accepted values of every number field, shared by the forms and the record schemas. */
export const RANGES = {
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  bearingDeg: { min: 0, max: 359 },
  bedSideM: { min: 0.1, max: 50 },
  obstacleDistanceM: { min: 0.1, max: 500 },
  obstacleHeightM: { min: 0.1, max: 300 },
  obstacleWidthM: { min: 0.1, max: 500 },
  dtm: { min: 1, max: 365 },
  germDays: { min: 0, max: 120 },
  weeksIndoors: { min: 0, max: 26 },
  harvestWindowDays: { min: 0, max: 365 },
  minEffHours: { min: 0, max: 12 },
  harvestQuantity: { min: 0.001, max: 100_000 },
  sownCount: { min: 1, max: 100_000 },
  germinatedCount: { min: 0, max: 100_000 },
  reminderHour: { min: 0, max: 23 },
} satisfies Record<string, NumberRange>;
