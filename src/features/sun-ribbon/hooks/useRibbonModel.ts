import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { countDaysBetween, getYear, toEpochDay, type IsoDate } from '../../../domain/dates/isoDate';
import type { Bed, ObstacleShape } from '../../../domain/records/bed';
import type { Garden } from '../../../domain/records/garden';
import { buildBedScene, type BedScene } from '../../../domain/sun/bedScene';
import { selectGarden } from '../../../store/gardenSelectors';
import { useAppState } from '../../../shared/hooks/useAppContext';

const SOLAR_NOON_FRACTION = 0.5;

/** What the plan and the controls share. Its identity does not change while the gardener scrubs. */
export interface RibbonModel {
  garden: Garden;
  bed: Bed;
  obstacles: readonly ObstacleShape[];
  scene: BedScene;
  /** 1 January of the year shown. */
  firstDate: IsoDate;
  firstEpochDay: number;
  lastDayIndex: number;
  /** Days from `firstDate`; fractional while the year plays. */
  dayIndex: SharedValue<number>;
  /** 0 at sunrise and 1 at sunset. */
  dayFraction: SharedValue<number>;
}

/** Opens at today's solar noon. */
export function useRibbonModel(bed: Bed, obstacles: readonly ObstacleShape[]): RibbonModel {
  const garden = useAppState(selectGarden);
  const today = useAppState((state) => state.today);
  const firstDate = `${getYear(today)}-01-01`;
  const dayIndex = useSharedValue(countDaysBetween(firstDate, today));
  const dayFraction = useSharedValue(SOLAR_NOON_FRACTION);

  return useMemo(
    () => ({
      garden,
      bed,
      obstacles,
      scene: buildBedScene(bed, obstacles),
      firstDate,
      firstEpochDay: toEpochDay(firstDate),
      lastDayIndex: countDaysBetween(firstDate, `${getYear(firstDate)}-12-31`),
      dayIndex,
      dayFraction,
    }),
    [bed, dayFraction, dayIndex, firstDate, garden, obstacles],
  );
}
