export const LIGHT_NEEDS = ['full', 'good', 'part', 'shade'] as const;
export type LightNeed = (typeof LIGHT_NEEDS)[number];

/**
 * Mean effective hours a day over a crop's months in the ground. A bed that just reaches full sun (6 hours)
 * at midsummer averages about 5 over a tomato's season, so `full` is 5.
 */
export const MIN_EFF_HOURS: Record<LightNeed, number> = { full: 5, good: 4, part: 3, shade: 1.5 };
