import type { Hemisphere } from '../dates/season';

export const LIGHT_CLASSES = ['full', 'part', 'shade'] as const;
export type LightClass = (typeof LIGHT_CLASSES)[number];

export const FULL_SUN_MIN_HOURS = 6;
export const PART_SUN_MIN_HOURS = 3;

const JUNE_INDEX = 5;
const DECEMBER_INDEX = 11;

/** Classifies the value as it is displayed, to one decimal, so that "6.0 h" is never part sun. */
export function classifyLight(effectiveHours: number): LightClass {
  const displayedHours = Number(effectiveHours.toFixed(1));
  if (displayedHours >= FULL_SUN_MIN_HOURS) return 'full';
  return displayedHours >= PART_SUN_MIN_HOURS ? 'part' : 'shade';
}

export function getMidsummerMonthIndex(hemisphere: Hemisphere): number {
  return hemisphere === 'north' ? JUNE_INDEX : DECEMBER_INDEX;
}
