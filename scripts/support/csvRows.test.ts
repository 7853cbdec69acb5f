import { z } from 'zod';
import { coordinateColumns, makeOptional, numberColumn, parseCsvRows } from './csvRows';

const rowSchema = z.object({ name: z.string(), ...coordinateColumns, heat_days: makeOptional(numberColumn) });
const HEADER = 'name,lat,lon,heat_days';
const ROW = 'Zürich,47.4,8.5,9';
const EXPECTED_ROW = { name: 'Zürich', lat: 47.4, lon: 8.5, heat_days: 9 };

it.each([
  ['a byte order mark', `\ufeff${HEADER}\n${ROW}`],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}\r\n${ROW}\r\n`, 'utf16le')],
  ['mixed line endings and empty rows', `${HEADER}\r\n\n,,,\r${ROW}\n`],
  ['a header in title case', `Name, Latitude, Longitude, Heat Days\n${ROW}`],
  ['semicolons', 'name;lat;lon;heat_days\nZürich;47.4;8.5;9'],
  ['tabs', 'name\tlat\tlon\theat_days\nZürich\t47.4\t8.5\t9'],
  ['columns in another order', 'lon,lat,note,heat_days,name\n8.5,47.4,,9,Zürich'],
])('reads a file with %s', (_description, csv) => {
  expect(parseCsvRows(csv, rowSchema)).toEqual([EXPECTED_ROW]);
});

it.each([ROW, `${HEADER}\n${ROW}`])('reads %j when the header is optional', (csv) => {
  expect(parseCsvRows(csv, rowSchema, { isHeaderOptional: true })).toEqual([EXPECTED_ROW]);
});

it('keeps a semicolon inside a comma-separated cell', () => {
  expect(parseCsvRows('Leeds; UK,53.8,-1.5,0', rowSchema, { isHeaderOptional: true })[0].name).toBe(
    'Leeds; UK',
  );
});

it('reads an absent optional column as null', () => {
  expect(parseCsvRows('name,lat,lon\nZürich,47.4,8.5', rowSchema)[0].heat_days).toBeNull();
});

it.each([
  ['a missing column', 'name,lat\nZürich,47.4', 'includes lon'],
  ['a decimal comma', `${HEADER}\nZürich,"47,4",8.5,9`, /Line 2, column lat: .*"47,4"/],
  ['a latitude out of range', `${HEADER}\nSydney,151.2,-33.9,9`, 'Line 2, column lat'],
  ['Latin-1 text', Buffer.from(`${HEADER}\n${ROW}`, 'latin1'), 'not valid UTF-8'],
  ['no data rows', HEADER, 'no data rows'],
])('rejects a file with %s', (_description, csv, expectedMessage) => {
  expect(() => parseCsvRows(csv, rowSchema)).toThrow(expectedMessage);
});
