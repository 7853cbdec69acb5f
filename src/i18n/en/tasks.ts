export const tasks = {
  kinds: {
    startIndoors: 'Start indoors',
    transplant: 'Plant out',
    directSow: 'Sow outside',
    lastSow: 'Last safe sow',
    harvestStart: 'First harvest',
  },
  title: '{{kind}}: {{planting}}',
  plantingName: '{{crop}} ‘{{variety}}’',
} as const;
