export const LIGHT_NEEDS = ['full', 'good', 'part', 'shade'] as const;
export type LightNeed = (typeof LIGHT_NEEDS)[number];

/**
 * Mean effective hours a day over a crop's months in the ground. These are below a plant tag's plain hours
 * because low sun counts for less: the top value is what an open bed in Miami gets in its winter season.
 */
export const MIN_EFF_HOURS: Record<LightNeed, number> = { full: 4.8, good: 4, part: 3, shade: 1.5 };
