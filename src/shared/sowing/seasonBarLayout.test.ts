import { buildClimate, buildFrostlessClimate } from '../../../test/sowing/sowingBuilders';
import { fitAxis, getBarExtent, listAxisMonths, listFrostBands } from './seasonBarLayout';

const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

describe('getBarExtent', () => {
  const axis = { startDate: '2027-04-01', endDate: '2027-04-10' };

  it('clips a span to the axis and includes its last day', () => {
    expect(getBarExtent(axis, { startDate: '2027-03-01', endDate: '2027-04-03' })).toEqual({
      left: '0%',
      width: '30%',
    });
  });

  it('returns null for a span outside the axis', () => {
    expect(getBarExtent(axis, { startDate: '2027-04-11', endDate: '2027-05-01' })).toBeNull();
  });
});

describe('fitAxis', () => {
  it('keeps the season when it holds the dates', () => {
    expect(fitAxis(YEAR, { startDate: '2027-03-16', endDate: '2027-08-20' })).toEqual(YEAR);
  });

  it('gives twelve whole months to dates that cross the end of the season', () => {
    const axis = fitAxis(YEAR, { startDate: '2027-10-15', endDate: '2028-07-09' });

    expect(axis).toEqual({ startDate: '2027-10-01', endDate: '2028-09-30' });
    expect(listAxisMonths(axis)).toHaveLength(12);
  });
});

describe('listFrostBands', () => {
  it('spans each winter between the safe dates and again between the median dates', () => {
    expect(listFrostBands(buildClimate(), YEAR)).toEqual([
      { startDate: '2026-09-26', endDate: '2027-05-04' },
      { startDate: '2026-10-10', endDate: '2027-04-20' },
      { startDate: '2027-09-26', endDate: '2028-05-04' },
      { startDate: '2027-10-10', endDate: '2028-04-20' },
    ]);
  });

  it('uses the period of known frosts where frost is rare', () => {
    const climate = buildFrostlessClimate({ frostPeriod: { start: '12-20', end: '02-05' } });

    expect(listFrostBands(climate, YEAR)[0]).toEqual({ startDate: '2026-12-20', endDate: '2027-02-05' });
  });
});
