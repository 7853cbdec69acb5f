import { computeNoonElevations } from './noonElevations';

describe('computeNoonElevations', () => {
  it.each([
    [51.5, 61.94, 15.06],
    [-37.81, 75.63, 28.75],
    [69.65, 43.79, -3.09],
  ])(
    'gives 90 degrees less the distance to each tropic at latitude %d',
    (lat, midsummerDeg, midwinterDeg) => {
      expect(computeNoonElevations(lat)).toEqual({
        midsummerDeg: expect.closeTo(midsummerDeg, 1),
        midwinterDeg: expect.closeTo(midwinterDeg, 1),
      });
    },
  );
});
