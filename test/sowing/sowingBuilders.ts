import type { GardenClimate } from '../../src/domain/frost/gardenClimate';
import type { SowingTraits } from '../../src/domain/sowing/sowingWindow';

const NO_HEAT_DAYS = Array<number>(12).fill(0);

/** A cool northern climate with regular frost. */
export function buildClimate(overrides: Partial<GardenClimate> = {}): GardenClimate {
  return {
    hemisphere: 'north',
    frostPattern: 'regular',
    frostDates: { springMedian: '04-20', springSafe: '05-04', autumnSafe: '09-26', autumnMedian: '10-10' },
    frostPeriod: { start: '09-15', end: '05-15' },
    winterMinC: -9,
    monthlyMeanC: [4, 4, 6, 9, 12, 15, 17, 17, 14, 10, 7, 4],
    monthlyMeanMinC: [1, 1, 2, 4, 8, 12, 13, 13, 10, 7, 4, 1],
    monthlyHeatDays: NO_HEAT_DAYS,
    ...overrides,
  };
}

export function buildFrostlessClimate(overrides: Partial<GardenClimate> = {}): GardenClimate {
  return buildClimate({
    frostPattern: 'rare',
    frostDates: null,
    frostPeriod: null,
    winterMinC: 2,
    ...overrides,
  });
}

/** May to October are hot. */
export const DESERT_CLIMATE = buildFrostlessClimate({
  monthlyMeanC: [13, 15, 19, 23, 28, 33, 35, 34, 31, 25, 18, 13],
  monthlyMeanMinC: [7, 9, 12, 16, 21, 26, 29, 28, 25, 18, 11, 7],
  monthlyHeatDays: [0, 1, 4, 14, 28, 30, 31, 31, 29, 21, 3, 0],
});

export const EQUATORIAL_CLIMATE = buildFrostlessClimate({
  winterMinC: 22,
  monthlyMeanC: [26.5, 27.5, 27.5, 28, 28, 28, 28, 28, 28, 28, 27, 26.5],
  monthlyMeanMinC: Array<number>(12).fill(25),
  monthlyHeatDays: Array<number>(12).fill(25),
});

/** Nights reach 10 C from October to May, and no month is hot. */
export const SOUTHERN_MARITIME_CLIMATE = buildFrostlessClimate({
  hemisphere: 'south',
  monthlyMeanC: [20, 20, 19, 16, 14, 12, 11, 12, 13, 14, 16, 18],
  monthlyMeanMinC: [16, 16, 15, 12, 10, 8, 7, 8, 9, 11, 12, 15],
});

export const TOMATO_TRAITS: SowingTraits = {
  lifecycle: 'annual',
  temperatureClass: 'warm',
  frostTender: true,
  dtm: 80,
  germDays: 7,
  weeksIndoors: 6,
  harvestWindowDays: 30,
};

export const LETTUCE_TRAITS: SowingTraits = {
  lifecycle: 'annual',
  temperatureClass: 'cool',
  frostTender: false,
  dtm: 50,
  germDays: 7,
  weeksIndoors: 0,
  harvestWindowDays: 14,
};

export const GARLIC_TRAITS: SowingTraits = { ...LETTUCE_TRAITS, lifecycle: 'overwintered', dtm: 80 };
export const ASPARAGUS_TRAITS: SowingTraits = { ...LETTUCE_TRAITS, lifecycle: 'perennial', dtm: 365 };
