import { toEpochDay } from '../dates/isoDate';
import { createGardenClock } from './gardenClock';
import { computeSolarDay } from './solarDay';

function formatSolarNoon(garden: { lat: number; lon: number; tz: string }, date: string): string {
  return createGardenClock(garden)(computeSolarDay(garden, toEpochDay(date)), 0);
}

// The equation of time is zero on 15 April and 13 June, so solar noon follows from the longitude alone.
describe('createGardenClock', () => {
  it('reads the standard time of the garden', () => {
    expect(formatSolarNoon({ lat: -37.81, lon: 145, tz: 'Australia/Melbourne' }, '2027-06-13')).toBe('12:20');
  });

  it('applies daylight saving time', () => {
    expect(formatSolarNoon({ lat: 51.5, lon: 0, tz: 'Europe/London' }, '2027-06-13')).toBe('13:00');
  });

  it('applies a half-hour offset', () => {
    expect(formatSolarNoon({ lat: 25, lon: 82.5, tz: 'Asia/Kolkata' }, '2027-04-15')).toBe('12:00');
  });

  it('uses the nominal zone of the longitude when the phone does not know the zone', () => {
    expect(formatSolarNoon({ lat: 50, lon: 30, tz: 'Europe/Unknown' }, '2027-04-15')).toBe('12:00');
  });
});
