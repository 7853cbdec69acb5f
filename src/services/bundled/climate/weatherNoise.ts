import { probit } from 'simple-statistics';
import { FROST_YEAR_DAY_COUNT } from '../../../domain/frost/frostYear';

export interface NoiseParameters {
  seed: number;
  /** The correlation between one night's anomaly and the next. */
  autocorrelation: number;
  /** The standard deviation of whole years around the normal. */
  yearDeviationC: number;
}

export interface YearNoise {
  offsetC: number;
  /** One value of unit variance per day. */
  dailyAnomalies: Float64Array;
}

const LEHMER_MULTIPLIER = 48_271;
const LEHMER_MODULUS = 2 ** 31 - 1;

/** Returns standard normal values: the Box-Muller transform over a Lehmer generator, exact in doubles. */
function createNormalGenerator(seed: number): () => number {
  let state = seed;
  function drawUniform(): number {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  }
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

/** Every location gets the same noise, so a lookup is repeatable and neighbouring gardens agree. */
export function generateWeatherNoise(
  { seed, autocorrelation, yearDeviationC }: NoiseParameters,
  yearCount: number,
): YearNoise[] {
  const drawNormal = createNormalGenerator(seed);
  const innovationScale = Math.sqrt(1 - autocorrelation ** 2);
  let anomaly = 0;
  return Array.from({ length: yearCount }, (_, yearIndex) => {
    const dailyAnomalies = new Float64Array(FROST_YEAR_DAY_COUNT);
    for (let dayOffset = 0; dayOffset < FROST_YEAR_DAY_COUNT; dayOffset++) {
      anomaly = autocorrelation * anomaly + innovationScale * drawNormal();
      dailyAnomalies[dayOffset] = anomaly;
    }
    return { offsetC: yearDeviationC * probit((yearIndex + 0.5) / yearCount), dailyAnomalies };
  });
}
