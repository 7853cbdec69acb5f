import { AXIAL_TILT_DEG, computeMidsummerElevationDeg, ZENITH_DEG } from '../sun/sunSamples';

/** The sun's elevation at solar noon on each solstice. `midwinterDeg` is negative in polar night. */
export function computeNoonElevations(lat: number): { midsummerDeg: number; midwinterDeg: number } {
  return {
    midsummerDeg: computeMidsummerElevationDeg(lat),
    midwinterDeg: ZENITH_DEG - (Math.abs(lat) + AXIAL_TILT_DEG),
  };
}
