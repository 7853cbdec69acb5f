import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { toMinutesFromNoon } from '../../../domain/sun/dayLight';
import { computeSolarDay, type SolarDay } from '../../../domain/sun/solarDay';
import { computeSunVector, type SunVector } from '../../../domain/sun/solarPosition';
import type { RibbonModel } from './useRibbonModel';

export interface SunState {
  day: DerivedValue<SolarDay>;
  sun: DerivedValue<SunVector>;
}

/** Follows the model's shared values on the UI thread. */
export function useSunState({ garden, firstEpochDay, dayIndex, dayFraction }: RibbonModel): SunState {
  const { lat, lon } = garden;
  const day = useDerivedValue(() => computeSolarDay({ lat, lon }, firstEpochDay + dayIndex.value));
  const sun = useDerivedValue(() =>
    computeSunVector(day.value.path, toMinutesFromNoon(day.value, dayFraction.value)),
  );
  return { day, sun };
}
