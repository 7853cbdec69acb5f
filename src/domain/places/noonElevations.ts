import { AXIAL_TILT_DEG } from '../sun/sunSamples';

const ZENITH_DEG = 90;

/** The sun's elevation at solar noon on each solstice. `midwinterDeg` is negative in polar night. */
export function computeNoonElevations(lat: number): { midsummerDeg: number; midwinterDeg: number } {
  return {
    midsummerDeg: ZENITH_DEG - Math.abs(Math.abs(lat) - AXIAL_TILT_DEG),
    midwinterDeg: ZENITH_DEG - (Math.abs(lat) + AXIAL_TILT_DEG),
  };
}
