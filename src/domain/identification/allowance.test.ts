import { countIdentification, getAllowanceResetDate, getRemainingCount } from './allowance';

const MARCH_USAGE = { isPro: false, idMonth: '2027-03', idCount: 4 };

it.each([
  ['in the same month', MARCH_USAGE, '2027-03-31', 6],
  ['in the next month', MARCH_USAGE, '2027-04-01', 10],
  ['in the same month of the next year', MARCH_USAGE, '2028-03-01', 10],
  ['on a fresh install', { ...MARCH_USAGE, idMonth: null, idCount: 0 }, '2027-03-01', 10],
  ['past the limit', { ...MARCH_USAGE, idCount: 12 }, '2027-03-01', 0],
  ['on the paid tier', { ...MARCH_USAGE, isPro: true, idCount: 10 }, '2027-03-01', null],
])('returns the remaining count %s', (_, settings, today, expectedCount) => {
  expect(getRemainingCount(settings, today)).toBe(expectedCount);
});

it('adds one to idCount within a month', () => {
  expect(countIdentification(MARCH_USAGE, '2027-03-20')).toEqual({ idMonth: '2027-03', idCount: 5 });
});

it('restarts idCount when the month changes', () => {
  expect(countIdentification(MARCH_USAGE, '2027-04-01')).toEqual({ idMonth: '2027-04', idCount: 1 });
});

it('leaves idCount unchanged on the paid tier', () => {
  expect(countIdentification({ ...MARCH_USAGE, isPro: true }, '2027-03-20').idCount).toBe(4);
});

it('resets on the first day of the next month', () => {
  expect(getAllowanceResetDate('2027-12-31')).toBe('2028-01-01');
});
