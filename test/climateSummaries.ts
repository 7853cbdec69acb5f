import type { ClimateSummary } from '../src/domain/records/garden';

/** Overrides for `buildClimateSummary`. */
export const FROST_FREE: Partial<ClimateSummary> = {
  frostPattern: 'rare',
  lastSpringMedian: null,
  lastSpringSafe: null,
  firstAutumnMedian: null,
  firstAutumnSafe: null,
  seasonDays: null,
  earliestFrost: null,
  latestFrost: null,
};

export const RARE_FROST: Partial<ClimateSummary> = {
  ...FROST_FREE,
  earliestFrost: '12-20',
  latestFrost: '02-05',
};

export const SOUTHERN_FROST: Partial<ClimateSummary> = {
  lastSpringMedian: '10-10',
  lastSpringSafe: '10-30',
  firstAutumnMedian: '05-01',
  firstAutumnSafe: '04-14',
  earliestFrost: '04-01',
  latestFrost: '11-15',
};
