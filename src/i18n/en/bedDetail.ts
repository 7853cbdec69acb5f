export const bedDetail = {
  subtitle: 'Faces {{direction}} · {{size}}',
  edit: 'Edit bed',
  segments: { label: 'Bed views', light: 'Light', plantings: 'Plantings', history: 'History' },
  light: {
    effectiveInMonth: 'effective sun in {{month}}',
    plainHours: 'from {{hours}} of direct sun a day',
    sunRibbon: 'Sun ribbon',
  },
  table: {
    title: 'Month by month',
    explanation:
      'Plant tags count plain hours of direct sun. Effective hours weigh them by strength, so low sun counts for less than midday sun.',
    effective: 'Effective',
    plain: 'Plain',
    row: '{{month}}: {{lightClass}}, {{effective}} effective, {{plain}} plain',
  },
  plantings: {
    add: 'Add a planting',
    emptyTitle: 'Nothing planted yet',
    emptyMessage: 'Pick a crop that suits this bed’s light, and its dates go on your calendar.',
    browse: 'See what grows well here',
  },
  history: {
    repeat: 'Repeat {{crop}}',
    emptyTitle: 'No past plantings yet',
    emptyMessage: 'Finished plantings and earlier seasons are kept here, ready to repeat.',
  },
  tools: {
    successionLadder: 'Sow little and often',
    rotationGuard: 'Plant families to avoid here',
    lockedBadge: 'Pro',
    spoken: '{{title}}, {{subtitle}}',
    spokenLocked: '{{title}}, {{subtitle}}, Pro, Locked',
  },
} as const;
