export const onboarding = {
  appName: 'Sowlight',
  headline: 'Know what your garden can grow',
  illustration: 'The sun’s path arching over a raised bed of seedlings, with a tree and a fence beside it',
  benefits: {
    light: 'The sun in each bed, month by month',
    frost: 'Frost dates for where you live',
    sowing: 'What to sow, and when',
    privacy: 'No account, no GPS, no tracking',
  },
  start: 'Find my garden',
  restore: 'Restore a backup',
} as const;
