import { buildBed, buildObstacle } from '../../../test/recordBuilders';
import { toEpochDay } from '../dates/isoDate';
import { buildBedScene } from './bedScene';
import { computeDayLight, getDaylightKind, toMinutesFromNoon } from './dayLight';
import { computeSolarDay } from './solarDay';

const TROMSO = { lat: 69.65, lon: 18.96 };
const openScene = buildBedScene(buildBed(), []);
const londonEquinox = computeSolarDay({ lat: 51.5, lon: 0 }, toEpochDay('2027-03-20'));

describe('day light', () => {
  it('spans 24 hours in polar day', () => {
    const day = computeSolarDay(TROMSO, toEpochDay('2027-06-21'));

    expect(getDaylightKind(day)).toBe('polarDay');
    expect(toMinutesFromNoon(day, 1) - toMinutesFromNoon(day, 0)).toBeCloseTo(24 * 60, 1);
  });

  it('reports sun through midnight as one period in polar day', () => {
    const tree = buildObstacle({ type: 'tree', bearingDeg: 180, distanceM: 3, heightM: 10, widthM: 4 });
    const day = computeSolarDay(TROMSO, toEpochDay('2027-06-21'));

    const { periods } = computeDayLight(buildBedScene(buildBed(), [tree]), day);

    expect(periods).toHaveLength(1);
    expect(periods[0].startMinutes + 24 * 60).toBeCloseTo(-periods[0].endMinutes);
  });

  it('has no sunlit period in polar night', () => {
    const day = computeSolarDay(TROMSO, toEpochDay('2027-12-21'));

    expect(getDaylightKind(day)).toBe('polarNight');
    expect(computeDayLight(openScene, day).periods).toEqual([]);
  });

  it('keeps an open bed in sun for twelve hours at the equinox', () => {
    const [{ startMinutes, endMinutes }] = computeDayLight(openScene, londonEquinox).periods;

    expect((endMinutes - startMinutes) / 60).toBeCloseTo(12, 1);
  });

  it('splits the day around a tree to the south', () => {
    const tree = buildObstacle({ type: 'tree', bearingDeg: 180, distanceM: 5, heightM: 10, widthM: 4 });

    const { periods } = computeDayLight(buildBedScene(buildBed(), [tree]), londonEquinox);

    expect(periods).toHaveLength(2);
    expect(periods[0].endMinutes).toBeCloseTo(-periods[1].startMinutes);
  });
});
