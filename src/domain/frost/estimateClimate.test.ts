import fc from 'fast-check';
import type { Hemisphere } from '../dates/season';
import { estimateClimate } from './estimateClimate';
import { toDayOffset } from './frostYear';

/** A year at 10 C, and at `minC` from `firstOffset` to `lastOffset`. */
function buildYear(firstOffset: number, lastOffset: number, minC = -2): number[] {
  return Array.from({ length: 365 }, (_, day) => (day >= firstOffset && day <= lastOffset ? minC : 10));
}

const FROST_FREE_YEAR = Array<number>(365).fill(10);

function estimateYears(getYear: (yearIndex: number) => number[], hemisphere: Hemisphere = 'north') {
  return estimateClimate(hemisphere, {
    dailyMinC: Array.from({ length: 30 }, (_, yearIndex) => getYear(yearIndex)),
    monthlyHeatDays: [0, 0, 0, 0, 0, 2.2, 4.2, 3.2, 0, 0, 0, 0],
    monthlyMeanC: Array<number>(12).fill(12),
  });
}

describe('estimateClimate', () => {
  it('acceptance check 4: gives the median and a safe date further from winter', () => {
    // First frosts on 1 to 30 October and last frosts on 1 to 30 April.
    expect(estimateYears((index) => buildYear(92 + index, 274 + index))).toMatchObject({
      frostPattern: 'regular',
      lastSpringMedian: '04-16',
      lastSpringSafe: '04-27',
      firstAutumnMedian: '10-16',
      firstAutumnSafe: '10-04',
      seasonDays: 183,
      earliestFrost: '10-01',
      latestFrost: '04-30',
      heatDays: 10,
      yearsUsed: 30,
    });
  });

  it('starts the southern frost year on 1 January', () => {
    expect(estimateYears(() => buildYear(129, 277), 'south')).toMatchObject({
      firstAutumnMedian: '05-10',
      lastSpringMedian: '10-05',
      seasonDays: 217,
    });
  });

  it('dates a first frost that falls in January', () => {
    expect(estimateYears(() => buildYear(188, 262))).toMatchObject({
      firstAutumnMedian: '01-05',
      lastSpringMedian: '03-20',
      seasonDays: 291,
    });
  });

  it.each([
    [0, 'regular'],
    [0.1, 'rare'],
  ])('treats minima of %d C as %s frost', (minC, frostPattern) => {
    expect(estimateYears(() => buildYear(100, 280, minC)).frostPattern).toBe(frostPattern);
  });

  it('ranks a year without frost as the earliest spring and the latest autumn', () => {
    // 6 frost-free years, then last frosts on 1 to 24 April and first frosts on 1 to 24 October.
    const estimate = estimateYears((index) =>
      index < 6 ? FROST_FREE_YEAR : buildYear(86 + index, 268 + index),
    );

    expect(estimate).toMatchObject({ lastSpringMedian: '04-10', firstAutumnMedian: '10-16' });
  });

  it('gives a period and no dates when only 23 of 30 years have frost', () => {
    expect(estimateYears((index) => (index < 7 ? FROST_FREE_YEAR : buildYear(92, 274)))).toMatchObject({
      frostPattern: 'rare',
      lastSpringMedian: null,
      firstAutumnSafe: null,
      seasonDays: null,
      earliestFrost: '10-01',
      latestFrost: '04-01',
    });
  });

  it.each([
    [300, 'regular'],
    [301, 'rare'],
  ])('treats a season of %d days as %s frost', (seasonDays, frostPattern) => {
    expect(estimateYears(() => buildYear(160, 160 + 365 - seasonDays)).frostPattern).toBe(frostPattern);
  });

  it('gives no period when no year has frost', () => {
    expect(estimateYears(() => FROST_FREE_YEAR)).toMatchObject({ earliestFrost: null, latestFrost: null });
  });

  it.each([
    [6, { frostPattern: 'yearRound', firstAutumnMedian: '10-01', lastSpringMedian: '04-01' }],
    [5, { frostPattern: 'regular', firstAutumnMedian: '10-01', lastSpringMedian: '04-01' }],
  ])('with frost in every month of %d years gives %j', (yearCount, expected) => {
    const hardWinter = buildYear(92, 274, -4);
    const coldYear = hardWinter.map((minC) => Math.min(minC, -1));

    expect(estimateYears((index) => (index < yearCount ? coldYear : hardWinter))).toMatchObject(expected);
  });

  it('dates from -4 C where every month has frost', () => {
    const year = buildYear(92, 274, -4).map((minC) => Math.min(minC, -1));

    expect(estimateYears(() => year)).toMatchObject({
      firstAutumnMedian: '10-01',
      lastSpringMedian: '04-01',
    });
  });

  it("takes the winter minimum from the typical year's lowest night", () => {
    expect(estimateYears((index) => buildYear(200, 200, index === 0 ? -30 : -8)).winterMinC).toBe(-8);
  });

  it('lists monthly mean minima from January in the north', () => {
    const { monthlyMeanMinC } = estimateYears(() => buildYear(184, 214));

    expect(monthlyMeanMinC).toEqual([-2, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10]);
  });

  it('orders the dates of any history', () => {
    const span = fc.tuple(fc.integer({ min: 0, max: 200 }), fc.integer({ min: 150, max: 364 }));
    const spans = fc.array(span, { minLength: 30, maxLength: 30 });
    fc.assert(
      fc.property(spans, fc.constantFrom<Hemisphere>('north', 'south'), (years, hemisphere) => {
        const estimate = estimateYears((index) => buildYear(...years[index]!, -5), hemisphere);
        const { firstAutumnSafe, firstAutumnMedian, lastSpringMedian, lastSpringSafe } = estimate;
        const offsets = [firstAutumnSafe, firstAutumnMedian, lastSpringMedian, lastSpringSafe]
          .filter((monthDay) => monthDay !== null)
          .map((monthDay) => toDayOffset(hemisphere, monthDay));

        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      }),
    );
  });
});
