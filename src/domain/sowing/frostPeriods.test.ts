import {
  ASPARAGUS_TRAITS,
  buildClimate,
  GARLIC_TRAITS,
  LETTUCE_TRAITS,
  TOMATO_TRAITS,
} from '../../../test/sowing/sowingBuilders';
import { computeHarvestStartDate, countPossibleHarvestDays } from './sowingDates';
import { computeSowingSchedule } from './sowingSchedule';

const climate = buildClimate();

describe('computeSowingSchedule on the frost basis', () => {
  it('dates a tender crop from the spring safe date (acceptance check 6)', () => {
    expect(computeSowingSchedule(climate, TOMATO_TRAITS, 2027).windows).toEqual([
      {
        indoorStartDate: '2027-03-16',
        outdoorDate: '2027-05-04',
        lastIndoorStartDate: '2027-04-20',
        lastSafeSowDate: '2027-06-08',
        harvestStartDate: '2027-07-23',
        harvestLimitDate: '2027-10-10',
        isMarginal: false,
      },
    ]);
  });

  it('dates a hardy crop from the spring median, without an indoor start when weeksIndoors is 0', () => {
    expect(computeSowingSchedule(climate, LETTUCE_TRAITS, 2027).windows).toMatchObject([
      { outdoorDate: '2027-04-20', indoorStartDate: null, lastIndoorStartDate: null },
    ]);
  });

  it('runs a southern window into the next calendar year', () => {
    const frostDates = {
      springMedian: '10-10',
      springSafe: '10-30',
      autumnSafe: '04-10',
      autumnMedian: '04-25',
    };
    const southernClimate = buildClimate({ hemisphere: 'south', frostDates });

    expect(computeSowingSchedule(southernClimate, LETTUCE_TRAITS, 2026).windows).toMatchObject([
      { outdoorDate: '2026-10-10', lastSafeSowDate: '2027-02-06' },
    ]);
  });

  it('splits the window of a cool-season crop so that it does not mature in a hot month', () => {
    const hotSummerClimate = buildClimate({ monthlyHeatDays: [0, 0, 0, 0, 0, 5, 20, 20, 5, 0, 0, 0] });

    expect(computeSowingSchedule(hotSummerClimate, LETTUCE_TRAITS, 2027).windows).toMatchObject([
      { outdoorDate: '2027-04-20', lastSafeSowDate: '2027-05-11' },
      { outdoorDate: '2027-07-13', lastSafeSowDate: '2027-07-24' },
    ]);
  });

  it('marks a warm-season crop as marginal where nights never reach 10 C', () => {
    const coldNightClimate = buildClimate({ monthlyMeanMinC: Array<number>(12).fill(8) });

    expect(computeSowingSchedule(coldNightClimate, TOMATO_TRAITS, 2027).windows[0].isMarginal).toBe(true);
  });

  it('keeps a window of a single day', () => {
    expect(computeSowingSchedule(climate, { ...TOMATO_TRAITS, dtm: 115 }, 2027).windows).toMatchObject([
      { outdoorDate: '2027-05-04', lastSafeSowDate: '2027-05-04' },
    ]);
  });

  it('counts the possible harvest days when only the harvest window fails to fit', () => {
    expect(computeSowingSchedule(climate, { ...TOMATO_TRAITS, dtm: 130 }, 2027)).toMatchObject({
      windows: [],
      noWindowReason: 'seasonTooShort',
      partialHarvest: { outdoorDate: '2027-05-04', dayCount: 15 },
    });
  });

  it('offers no partial harvest when the crop cannot mature', () => {
    expect(computeSowingSchedule(climate, { ...TOMATO_TRAITS, dtm: 145 }, 2027)).toMatchObject({
      noWindowReason: 'seasonTooShort',
      partialHarvest: null,
    });
  });

  it('gives the date on which nights reach 10 C when it is after the outdoor date', () => {
    expect(computeSowingSchedule(climate, TOMATO_TRAITS, 2027).warmNightsDate).toBe('2027-05-31');
  });

  it('gives no warm-nights date for a hardy crop', () => {
    expect(computeSowingSchedule(climate, LETTUCE_TRAITS, 2027).warmNightsDate).toBeNull();
  });

  it('opens an overwintered crop 60 days before the coldest day where the first frost is later', () => {
    // The coldest day of the default climate is 16 January.
    const frostDates = {
      springMedian: '03-04',
      springSafe: '04-01',
      autumnSafe: '11-25',
      autumnMedian: '12-20',
    };

    expect(computeSowingSchedule(buildClimate({ frostDates }), GARLIC_TRAITS, 2026).windows).toMatchObject([
      { outdoorDate: '2026-11-17', lastSafeSowDate: '2027-01-31' },
    ]);
  });

  it('lets a perennial go in until six weeks before the autumn median, whatever its dtm', () => {
    expect(computeSowingSchedule(climate, ASPARAGUS_TRAITS, 2027).windows).toMatchObject([
      { outdoorDate: '2027-04-20', lastSafeSowDate: '2027-08-29' },
    ]);
  });

  it('plants an overwintered crop for 42 days from the autumn median and harvests it the next summer', () => {
    expect(computeSowingSchedule(climate, GARLIC_TRAITS, 2026).windows).toMatchObject([
      { outdoorDate: '2026-10-10', lastSafeSowDate: '2026-11-21', harvestStartDate: '2027-07-09' },
    ]);
  });
});

describe('computeSowingSchedule with frost in every month', () => {
  const alpineClimate = buildClimate({ frostPattern: 'yearRound' });

  it('offers no window for a tender crop', () => {
    expect(computeSowingSchedule(alpineClimate, TOMATO_TRAITS, 2027).noWindowReason).toBe('frostEveryMonth');
  });

  it('dates a hardy crop from the hard-frost dates', () => {
    expect(computeSowingSchedule(alpineClimate, LETTUCE_TRAITS, 2027).windows).toHaveLength(1);
  });

  it('offers nothing without hard-frost dates', () => {
    const polarClimate = buildClimate({ frostPattern: 'yearRound', frostDates: null });

    expect(computeSowingSchedule(polarClimate, LETTUCE_TRAITS, 2027).noWindowReason).toBe('tooCold');
  });
});

describe('computeHarvestStartDate', () => {
  it.each(['2026-10-12', '2026-12-20', '2027-02-15'])('ripens garlic planted on %s in July 2027', (date) => {
    expect(computeHarvestStartDate(climate, GARLIC_TRAITS, date)).toBe('2027-07-09');
  });
});

describe('countPossibleHarvestDays', () => {
  it.each([
    ['2027-05-10', 30],
    ['2027-06-18', 20],
    ['2027-08-01', 0],
  ])('leaves a tomato planted on %s with %i days', (outdoorDate, expectedDayCount) => {
    expect(countPossibleHarvestDays(TOMATO_TRAITS, outdoorDate, '2027-10-10')).toBe(expectedDayCount);
  });
});
