import { sizes, spacing } from '../theme/metrics';

/** Computed and not measured, so that the add button is in its final position on the first frame. */
export function getTabBarHeight(bottomInset: number): number {
  return spacing.sm + sizes.tab + Math.max(bottomInset, spacing.sm);
}
