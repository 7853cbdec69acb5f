import { formatDay, formatRelativeDay, formatWeekdayDate } from './dateText';

describe('formatRelativeDay', () => {
  it.each([
    ['2027-04-15', 'Today'],
    ['2027-04-16', 'Tomorrow'],
    ['2027-04-14', 'Yesterday'],
    ['2027-04-25', 'In 10 days'],
    ['2027-03-18', '4 weeks ago'],
    ['2027-10-15', 'In 6 months'],
  ])('calls %s "%s" on 15 April 2027', (date, text) => {
    expect(formatRelativeDay(date, '2027-04-15')).toBe(text);
  });
});

describe('formatWeekdayDate', () => {
  it('gives the year of a date in another year', () => {
    expect(formatWeekdayDate('2026-04-15', '2027-04-15')).toBe('15 April 2026');
  });
});

describe('formatDay', () => {
  it('formats a yearly date', () => {
    expect(formatDay('05-04')).toBe('4 May');
  });
});
