export const light = {
  classes: { full: 'Full sun', part: 'Part sun', shade: 'Shade' },
  obstacles: { fence: 'Fence', wall: 'Wall', tree: 'Tree', building: 'Building' },
  obstacleWithDirection: '{{type}} to the {{direction}}',
  compassLetters: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  chart: {
    summary: 'Effective sun a day. {{months}}',
    month: '{{month}} {{hours}} hours, {{lightClass}}.',
  },
  monthStepper: { previous: '{{subject}}: previous month', next: '{{subject}}: next month' },
  map: {
    title: 'Light map',
    caption: 'Effective hours a day across the bed, seen from its front.',
    back: 'Back · {{direction}}',
    front: 'Front · {{direction}}',
    even: 'The whole bed gets much the same light in {{month}}: {{hours}} a day.',
    uneven:
      'In {{month}} the {{brightestArea}} is brightest, with {{brightestHours}}. The {{darkestArea}} gets {{darkestHours}}.',
    range: 'In {{month}} the light runs from {{darkestHours}} to {{brightestHours}} a day across the bed.',
    areas: {
      backLeft: 'back left',
      back: 'back',
      backRight: 'back right',
      left: 'left side',
      right: 'right side',
      frontLeft: 'front left',
      front: 'front',
      frontRight: 'front right',
    },
  },
  cost: {
    title: 'What costs this bed its light',
    caption: 'Effective sun a day regained without each one.',
    regained: '+{{hours}}',
    dimensions: '{{height}} high, {{distance}} away',
    overlap: 'Another {{hours}} is lost where shadows overlap, so removing just one would not bring it back.',
    noObstacles:
      'Nothing shades this bed. If a fence, wall, tree or building stands near it, edit the bed to add it.',
    noCost: 'Nothing takes light from this bed in {{month}}.',
  },
} as const;
