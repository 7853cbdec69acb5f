export const tasks = {
  kinds: {
    startIndoors: 'Start indoors',
    transplant: 'Transplant',
    directSow: 'Sow outside',
    lastSow: 'Last safe sow',
    harvestStart: 'First harvest',
  },
  title: '{{kind}}: {{planting}}',
  plantingName: '{{crop}} ‘{{variety}}’',
} as const;
