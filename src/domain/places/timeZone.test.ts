import { findTimeZone } from './timeZone';

describe('findTimeZone', () => {
  it.each([
    [53.8, -1.55, 'Europe/London'],
    [33.45, -112.07, 'America/Phoenix'],
    [-37.81, 144.96, 'Australia/Melbourne'],
  ])('finds the zone of %d, %d', (lat, lon, expectedZone) => {
    expect(findTimeZone({ lat, lon })).toBe(expectedZone);
  });
});
