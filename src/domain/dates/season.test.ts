import fc from 'fast-check';
import { addDays, getMonthDay } from './isoDate';
import { formatSeason, getDateInSeason, getSeasonOfDate, getSeasonRange } from './season';

const hemispheres = fc.constantFrom('north', 'south');
const dates = fc.integer({ min: 0, max: 4000 }).map((dayCount) => addDays('2020-01-01', dayCount));

describe('seasons', () => {
  it('puts a southern February in the season of the previous spring', () => {
    expect(getSeasonOfDate('south', '2028-02-10')).toBe(2027);
  });

  it('names a southern season by both of its years', () => {
    expect(formatSeason('south', 2027)).toBe('2027-28');
  });

  it('contains every date in the range of its own season', () => {
    fc.assert(
      fc.property(hemispheres, dates, (hemisphere, date) => {
        const { startDate, endDate } = getSeasonRange(hemisphere, getSeasonOfDate(hemisphere, date));
        expect(startDate <= date && date <= endDate).toBe(true);
      }),
    );
  });

  it('places any month and day inside the requested season', () => {
    fc.assert(
      fc.property(hemispheres, dates, (hemisphere, date) => {
        expect(getSeasonOfDate(hemisphere, getDateInSeason(hemisphere, 2027, getMonthDay(date)))).toBe(2027);
      }),
    );
  });
});
