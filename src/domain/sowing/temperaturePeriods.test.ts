import {
  buildClimate,
  buildFrostlessClimate,
  DESERT_CLIMATE,
  EQUATORIAL_CLIMATE,
  GARLIC_TRAITS,
  LETTUCE_TRAITS,
  SOUTHERN_MARITIME_CLIMATE,
  TOMATO_TRAITS,
} from '../../../test/sowing/sowingBuilders';
import type { GardenClimate } from '../frost/gardenClimate';
import { getSowingBasis } from './sowingBasis';
import { computeSowingSchedule } from './sowingSchedule';
import type { SowingTraits } from './sowingWindow';

function listWindowDates(climate: GardenClimate, traits: SowingTraits) {
  return computeSowingSchedule(climate, traits, 2026).windows.map((window) => [
    window.outdoorDate,
    window.lastSafeSowDate,
  ]);
}

describe('getSowingBasis', () => {
  it.each([
    [-5.9, 3, 'temperature'],
    [-6, 3, 'frost'],
    [-5.9, 2, 'frost'],
  ])(
    'with regular frost, a winter minimum of %f C and %i hot months is %s',
    (winterMinC, hotMonthCount, basis) => {
      const monthlyHeatDays = Array<number>(12)
        .fill(14)
        .fill(15, 5, 5 + hotMonthCount);

      expect(getSowingBasis(buildClimate({ winterMinC, monthlyHeatDays }))).toBe(basis);
    },
  );
});

describe('computeSowingSchedule on the temperature basis', () => {
  it('gives a tender crop a window before and after a hot summer', () => {
    expect(listWindowDates(DESERT_CLIMATE, TOMATO_TRAITS)).toEqual([
      ['2026-02-21', '2026-03-31'],
      ['2026-09-02', '2026-09-11'],
    ]);
  });

  it('keeps two weeks from a late safe date although the heat follows at once', () => {
    const frostDates = {
      springMedian: '03-10',
      springSafe: '04-05',
      autumnSafe: '12-01',
      autumnMedian: '12-15',
    };

    expect(listWindowDates({ ...DESERT_CLIMATE, frostDates }, TOMATO_TRAITS)[0]).toEqual([
      '2026-04-05',
      '2026-04-18',
    ]);
  });

  it('opens within a month whose nights fall just short of 10 C', () => {
    const monthlyMeanMinC = [3, 5, 9.4, 14.4, 21, 26, 29, 28, 25, 18, 11, 7];

    expect(listWindowDates({ ...DESERT_CLIMATE, monthlyMeanMinC }, TOMATO_TRAITS)[0][0]).toBe('2026-03-17');
  });

  it('drops a second window of less than a week', () => {
    expect(listWindowDates(DESERT_CLIMATE, { ...TOMATO_TRAITS, dtm: 85 })).toHaveLength(1);
  });

  it('leaves the slowdown and the harvest window before the nights cool, where no month is hot', () => {
    expect(listWindowDates(SOUTHERN_MARITIME_CLIMATE, TOMATO_TRAITS)).toEqual([['2026-09-24', '2027-01-27']]);
  });

  it('returns tooCold for a tender crop where nights never reach 10 C', () => {
    const climate = buildFrostlessClimate({ monthlyMeanMinC: Array<number>(12).fill(9.4) });

    expect(computeSowingSchedule(climate, TOMATO_TRAITS, 2026).noWindowReason).toBe('tooCold');
  });

  it('matures a cool-season crop between the hot months, across the end of the season', () => {
    expect(listWindowDates(DESERT_CLIMATE, LETTUCE_TRAITS)).toEqual([['2026-11-01', '2027-03-11']]);
  });

  it('offers the three coolest months as marginal where every month is hot', () => {
    expect(computeSowingSchedule(EQUATORIAL_CLIMATE, LETTUCE_TRAITS, 2026).windows).toMatchObject([
      { outdoorDate: '2026-11-01', lastSafeSowDate: '2027-01-31', isMarginal: true },
    ]);
  });

  it('offers the three warmest months as marginal where every month is cold', () => {
    const climate = buildFrostlessClimate({ monthlyMeanC: [4, 4, 5, 6, 7, 8, 9, 8, 7, 6, 5, 4] });

    expect(listWindowDates(climate, LETTUCE_TRAITS)).toEqual([['2026-06-01', '2026-08-31']]);
  });

  it('plants garlic 90 to 30 days before the coldest day and harvests it 150 days after', () => {
    // The neighbours of July are equally warm, so the coldest day is 16 July 2027.
    expect(computeSowingSchedule(SOUTHERN_MARITIME_CLIMATE, GARLIC_TRAITS, 2026).windows).toMatchObject([
      { outdoorDate: '2027-04-17', lastSafeSowDate: '2027-06-16', harvestStartDate: '2027-12-13' },
    ]);
  });

  it('harvests garlic 110 days after the coldest day where there are hot months', () => {
    // December and January are equally cold, so the coldest day is 1 January.
    const [window] = computeSowingSchedule(DESERT_CLIMATE, GARLIC_TRAITS, 2026).windows;

    expect(window.harvestStartDate).toBe('2027-04-21');
  });
});
