import type { AccentName } from '../theme/colors';
import type { IconName } from '../ui/Icon';

/** Each has a title and description under `features` in the `paywall` namespace. */
export const PAID_FEATURES = {
  rotationGuard: { icon: 'autorenew', accent: 'green' },
  successionLadder: { icon: 'stairs', accent: 'blue' },
  learnedDtm: { icon: 'timer-sand', accent: 'purple' },
  leaderboard: { icon: 'trophy-outline', accent: 'yellow' },
  fitCheck: { icon: 'tag-check-outline', accent: 'orange' },
  seedLots: { icon: 'seed-outline', accent: 'green' },
  identifications: { icon: 'camera-outline', accent: 'slate' },
} satisfies Record<string, { icon: IconName; accent: AccentName }>;

export type PaidFeature = keyof typeof PAID_FEATURES;
