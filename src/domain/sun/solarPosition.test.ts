import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { toEpochDay } from '../dates/isoDate';
import { toSignedAngle } from './angles';
import { computeSolarDay } from './solarDay';
import { computeSolarPosition, computeSunVector, toSolarPosition } from './solarPosition';

const fixturePath = join(__dirname, '../../../test/fixtures/sun/solar_positions.csv');
const referenceRows = Papa.parse<Record<string, string>>(readFileSync(fixturePath, 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data;

const errors = referenceRows.map((row) => {
  const coordinates = { lat: Number(row.lat), lon: Number(row.lon) };
  const { elevationDeg, azimuthDeg } = computeSolarPosition(coordinates, new Date(row.instant_utc));
  return {
    elevationDeg: Math.abs(elevationDeg - Number(row.elevation_deg)),
    azimuthDeg: Math.abs(toSignedAngle(azimuthDeg - Number(row.azimuth_deg))),
  };
});

describe('computeSolarPosition', () => {
  it('is within 0.1 degrees of the reference elevation', () => {
    expect(errors).toHaveLength(200);
    expect(Math.max(...errors.map((error) => error.elevationDeg))).toBeLessThan(0.1);
  });

  it('is within 0.5 degrees of the reference azimuth', () => {
    expect(Math.max(...errors.map((error) => error.azimuthDeg))).toBeLessThan(0.5);
  });
});

describe('computeSolarDay', () => {
  const sydney = { lat: -33.87, lon: 151.21 };
  const day = computeSolarDay(sydney, toEpochDay('2027-06-15'));

  it('puts the June noon sun of Sydney due north at about 33 degrees', () => {
    const { elevationDeg, azimuthDeg } = toSolarPosition(computeSunVector(day.path, 0));

    expect(elevationDeg).toBeCloseTo(33, 0);
    expect(toSignedAngle(azimuthDeg)).toBeCloseTo(0);
  });

  it('gives the instant at which the sun crosses the meridian', () => {
    expect(toSignedAngle(computeSolarPosition(sydney, new Date(day.noonMs)).azimuthDeg)).toBeCloseTo(0, 1);
  });

  it('ends the daylight with the sun on the horizon', () => {
    expect(computeSunVector(day.path, day.halfDaylightMinutes).up).toBeCloseTo(0);
  });
});
