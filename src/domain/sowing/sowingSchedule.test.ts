import fc from 'fast-check';
import { buildClimate } from '../../../test/sowing/sowingBuilders';
import { addDays, getMonthDay } from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from '../frost/gardenClimate';
import { getSeasonFrostDates } from '../frost/seasonFrostDates';
import { CROP_LIFECYCLES, TEMPERATURE_CLASSES } from '../records/crop';
import { FROST_PATTERNS } from '../records/garden';
import { RANGES } from '../records/limits';
import { assessBedSuitability, computeCropRequirements, SUITABILITY_VERDICTS } from './bedSuitability';
import { computeSowingSchedule } from './sowingSchedule';
import { findOpenOrNextWindow } from './upcomingWindow';

const climateArbitrary = fc
  .record({
    hemisphere: fc.constantFrom('north' as const, 'south' as const),
    frostPattern: fc.constantFrom(...FROST_PATTERNS),
    annualMeanC: fc.integer({ min: 0, max: 28 }),
    amplitudeC: fc.integer({ min: 0, max: 16 }),
    springOffset: fc.integer({ min: 20, max: 160 }),
    autumnOffset: fc.integer({ min: 230, max: 375 }),
  })
  .map(({ hemisphere, frostPattern, annualMeanC, amplitudeC, springOffset, autumnOffset }): GardenClimate => {
    const sign = hemisphere === 'north' ? 1 : -1;
    const monthlyMeanC = Array.from(
      { length: 12 },
      (_, monthIndex) => annualMeanC - sign * amplitudeC * Math.cos((monthIndex * Math.PI) / 6),
    );
    const toMonthDay = (dayOffset: number) =>
      getMonthDay(addDays(hemisphere === 'north' ? '2025-01-01' : '2025-07-01', dayOffset));
    const frostDates = {
      springMedian: toMonthDay(springOffset),
      springSafe: toMonthDay(springOffset + 14),
      autumnSafe: toMonthDay(autumnOffset - 14),
      autumnMedian: toMonthDay(autumnOffset),
    };
    return buildClimate({
      hemisphere,
      frostPattern,
      frostDates: frostPattern === 'rare' ? null : frostDates,
      winterMinC: annualMeanC - amplitudeC - 12,
      monthlyMeanC,
      monthlyMeanMinC: monthlyMeanC.map((meanC) => meanC - 5),
      monthlyHeatDays: monthlyMeanC.map((meanC) => (meanC > 24 ? 20 : 0)),
    });
  });

const traitsArbitrary = fc.record({
  lifecycle: fc.constantFrom(...CROP_LIFECYCLES),
  temperatureClass: fc.constantFrom(...TEMPERATURE_CLASSES),
  frostTender: fc.boolean(),
  dtm: fc.integer(RANGES.dtm),
  germDays: fc.integer(RANGES.germDays),
  weeksIndoors: fc.integer(RANGES.weeksIndoors),
  harvestWindowDays: fc.integer(RANGES.harvestWindowDays),
});

const caseArbitrary = fc.record({
  climate: climateArbitrary,
  traits: traitsArbitrary,
  season: fc.integer({ min: 2015, max: 2040 }),
});

const RUN_OPTIONS = { numRuns: 1000 };

describe('computeSowingSchedule for any climate and crop', () => {
  it('gives one or two windows, or else a reason', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ climate, traits, season }) => {
        const { windows, noWindowReason } = computeSowingSchedule(climate, traits, season);

        expect(noWindowReason === null ? [1, 2] : [0]).toContain(windows.length);
      }),
      RUN_OPTIONS,
    );
  });

  it('opens every window in its season and keeps its dates in order', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ climate, traits, season }) => {
        for (const window of computeSowingSchedule(climate, traits, season).windows) {
          expect(getSeasonOfDate(climate.hemisphere, window.outdoorDate)).toBe(season);
          expect(window.outdoorDate <= window.lastSafeSowDate).toBe(true);
          expect(window.outdoorDate < window.harvestStartDate).toBe(true);
          expect(window.harvestStartDate <= window.harvestLimitDate).toBe(true);
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('opens no uncovered window for a tender annual before the safe date', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ climate, traits, season }) => {
        const tenderTraits = { ...traits, lifecycle: 'annual' as const, frostTender: true };
        const safeDate = getSeasonFrostDates(climate, season)?.springSafe ?? '';

        for (const window of computeSowingSchedule(climate, tenderTraits, season).windows) {
          expect(window.outdoorDate >= safeDate || window.needsFrostCover).toBe(true);
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('finds a window that has not closed for any date of a season with windows', () => {
    fc.assert(
      fc.property(caseArbitrary, fc.nat(364), ({ climate, traits, season }, dayOffset) => {
        const date = addDays(`${season}-01-01`, dayOffset);
        const nextSeason = getSeasonOfDate(climate.hemisphere, date) + 1;
        fc.pre(computeSowingSchedule(climate, traits, nextSeason).windows.length > 0);

        expect((findOpenOrNextWindow(climate, traits, date)?.window.lastSafeSowDate ?? '') >= date).toBe(
          true,
        );
      }),
    );
  });

  it('gives every growing period at least one day', () => {
    fc.assert(
      fc.property(caseArbitrary, (input) => {
        for (const period of computeCropRequirements({ ...input, minEffHours: 5 }).growingPeriods) {
          expect(period.monthlyDayCounts[0]).toBeGreaterThan(0);
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('never gives a brighter bed a worse verdict', () => {
    const hoursArbitrary = fc.array(fc.integer({ min: 0, max: 10 }), { minLength: 12, maxLength: 12 });
    fc.assert(
      fc.property(caseArbitrary, hoursArbitrary, (input, monthlyHours) => {
        const requirements = computeCropRequirements({ ...input, minEffHours: 5 });
        const rankVerdict = (hours: number[]) =>
          SUITABILITY_VERDICTS.indexOf(assessBedSuitability(requirements, hours).verdict);

        expect(rankVerdict(monthlyHours.map((hours) => hours + 1))).toBeLessThanOrEqual(
          rankVerdict(monthlyHours),
        );
      }),
    );
  });
});
