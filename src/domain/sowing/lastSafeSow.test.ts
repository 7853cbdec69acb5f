import { computeLastSafeSowDate } from './lastSafeSow';

describe('computeLastSafeSowDate', () => {
  it('returns 8 June for DTM 80, 30 harvest days and an autumn median of 10 October (acceptance check 6)', () => {
    const input = { autumnMedianDate: '2027-10-10', dtm: 80, harvestWindowDays: 30 };

    expect(computeLastSafeSowDate(input)).toBe('2027-06-08');
  });

  it('counts back across a leap day and the end of a year', () => {
    const input = { autumnMedianDate: '2028-04-20', dtm: 80, harvestWindowDays: 30 };

    expect(computeLastSafeSowDate(input)).toBe('2027-12-18');
  });
});
