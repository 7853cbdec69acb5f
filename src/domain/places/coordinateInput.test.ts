import fc from 'fast-check';
import { parseCoordinate, parseCoordinatePair } from './coordinateInput';

describe('parseCoordinate', () => {
  it.each([
    ['51.507', 51.507],
    [' 51,507 ', 51.507],
    ['−37.81', -37.81],
    ['37.81 s', -37.81],
    ['S 37.81°', -37.81],
    ['-0° 30′', -0.5],
    [`53° 45' 36" N`, 53.76],
    ['0', 0],
    ['-90', -90],
  ])('reads latitude %j as %d', (text, expected) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ value: expect.closeTo(expected, 6) });
  });

  it.each([
    ['  ', 'empty'],
    ['Leeds', 'notACoordinate'],
    ['1,5,2', 'notACoordinate'],
    ['53° 75′', 'notACoordinate'],
    ['-53 N', 'notACoordinate'],
    ['1.5 W', 'wrongAxis'],
    ['90.01', 'outOfRange'],
  ])('refuses latitude %j as %s', (text, errorCode) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ errorCode });
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '53.8, -1.55',
    '53.8,-1.55',
    '53.8 -1.55',
    '53.8\t−1.55\n',
    '(53.8, -1.55)',
    '53,8; -1,55',
    '53,8, -1,55',
    '53,8 -1,55',
    '53.8° N, 1.55° W',
    '1.55W 53.8N',
    '53°48′00″N 1°33′00″W',
    `53°48'00.0"N 1°33'00.0"W`,
    'N 53° 48.000 W 001° 33.000',
    'Latitude: 53.8 Longitude: -1.55',
    'lat=53.8, lng=-1.55',
    'geo:53.8,-1.55',
    'https://www.google.com/maps/@53.8,-1.55,15z',
    'https://maps.apple.com/?ll=53.8,-1.55&t=m',
  ])('reads %j', (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      lat: expect.closeTo(53.8, 6),
      lon: expect.closeTo(-1.55, 6),
    });
  });

  it.each(['', '51,5', '1,5,2', '53.8', '144.96, -37.81', '53 N, 1 N', 'Leeds, UK'])(
    'finds no pair in %j',
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it('reads any pair back, with a decimal point or a decimal comma', () => {
    const createAngle = (max: number) =>
      fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(createAngle(90), createAngle(180), fc.constantFrom('.', ','), (lat, lon, separator) => {
        const text = [lat, lon].map((angle) => angle.toFixed(5).replace('.', separator)).join(', ');
        expect(parseCoordinatePair(text)).toEqual({ lat, lon });
      }),
    );
  });
});
