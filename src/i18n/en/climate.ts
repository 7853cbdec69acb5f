export const climate = {
  movedTasks_one: '{{message}} 1 task moved with your frost dates.',
  movedTasks_other: '{{message}} {{count}} tasks moved with your frost dates.',
  missing: {
    title: 'No climate data yet',
    message: 'Frost dates and sowing windows come from the climate around your garden.',
    fetch: 'Fetch climate data',
    loading: 'Fetching climate data',
    failed: 'The climate for your garden could not be fetched. Your beds and records are not affected.',
    saved: 'Climate data is ready.',
  },
  source: {
    normal: 'Estimated from regional climate, usually within a week or two.',
    low: 'Estimated from regional climate, usually within a few weeks.',
    undated: 'Estimated from regional climate. A hollow or a hilltop can be colder than the land around it.',
    own: 'Starting from the local dates that you entered.',
    ownSpring: 'Spring starts from your own date.',
    ownAutumn: 'Autumn starts from your own date.',
    logged: 'These dates come from the frosts that you logged.',
  },
  zone: {
    title: 'Zone card',
    winterMin: 'Winter minimum',
    winterMinCaption: 'in a typical year, about USDA zone {{zone}}',
    heatDays: 'Heat days',
    heatDaysCaption: 'a year above {{temperature}}',
    season: 'Season length',
    seasonCaption: 'between even-money frosts',
    hardFrostSeasonCaption: 'between hard frosts',
    allYear: 'All year',
    frostIsRare: 'frost is rare here',
    hardFrostIsRare: 'for hardy crops',
    light: 'Light per bed',
    lightRange: '{{min}}–{{max}}',
    lightCaption_one: 'effective sun in {{month}} in your one bed',
    lightCaption_other: 'effective sun in {{month}} across {{count}} beds',
    noBeds: 'No beds',
    noBedsCaption: 'add one to see its light',
    frostDates: 'Frost dates',
    frostDatesSummary: 'Safe from {{start}} to {{end}}',
    limits: {
      title: 'What a zone doesn’t tell you',
      introduction:
        'A hardiness zone measures one thing: the coldest night of winter. It hints at which perennials survive, and at little else.',
      heat: {
        title: 'How hot summer gets',
        message: 'Seattle and Austin share a zone. Only one of them ripens melons easily.',
      },
      season: {
        title: 'When to sow',
        message: 'Gardens in one zone can have last frosts more than a month apart.',
      },
      light: {
        title: 'How much sun a bed gets',
        message: 'A fence or a tree changes more than a move to the next county.',
      },
      ground: {
        title: 'Your soil, wind and shelter',
        message: 'Wet roots and cold winds kill plants that are hardy on paper.',
      },
    },
  },
  chart: {
    title: 'Your year',
    unit: { metric: '°C', imperial: '°F' },
    mean: 'Daily average',
    night: 'Typical night',
    frostSeason: 'Frost season',
    frostPossible: 'Frost possible',
    summary:
      'Temperatures through the year. {{warmestMonth}} is warmest, averaging {{warmestMean}} with nights of {{warmestNight}}. {{coldestMonth}} is coldest, averaging {{coldestMean}} with nights of {{coldestNight}}.',
  },
  frost: {
    title: 'Frost',
    kinds: { spring: 'Last spring frost', autumn: 'First autumn frost' },
    hardKinds: { spring: 'Last hard frost', autumn: 'First hard frost' },
    median: 'Even money: 1 year in 2',
    safe: 'Safe: 9 years in 10',
    rangeSummary: '{{title}}: even money {{median}}, safe {{safe}}',
    today: 'Today',
    countdown: {
      spring_one: 'Safe tomorrow',
      spring_other: 'Safe in {{count}} days',
      autumn_one: '1 safe day left',
      autumn_other: '{{count}} safe days left',
    },
    rare: {
      title: 'Frost is rare here',
      withPeriod:
        'It comes too seldom or too briefly to plan around, so your sowing windows follow temperature. Keep some fleece handy between {{start}} and {{end}}.',
      withoutPeriod: 'No frost is expected in any month, so your sowing windows follow temperature.',
    },
    yearRound: {
      title: 'Frost can come in any month',
      message:
        'Tender crops need cover all summer and have no window outside. Hardy crops are dated from hard frosts of {{temperature}}.',
    },
  },
  progress: {
    title: {
      none: 'Make these dates your own',
      partial: 'Your frosts are taking over',
      complete: 'Your frosts have taken over',
    },
    spring: '{{seasonCount}} of {{total}} springs',
    autumn: '{{seasonCount}} of {{total}} autumns',
    message: {
      blending: 'Each season that you log moves the dates. After three, they come from your garden alone.',
      undated: 'Log the frosts that you do get. After three seasons, they give your garden its own dates.',
      complete: 'Keep logging: every season counts towards the dates.',
    },
  },
  logs: {
    title: 'Logged frosts',
    add: 'Log a frost',
    empty: 'Nothing logged yet. Add a morning when you find frost.',
    counted: { spring: 'Counts as that spring’s last frost', autumn: 'Counts as that autumn’s first frost' },
    unconfirmed: {
      spring: 'Not counted until confirmed as the last',
      autumn: 'Not counted until confirmed as the first',
    },
    superseded: {
      spring: 'Not counted: a later frost came that spring',
      autumn: 'Not counted: an earlier frost came that autumn',
    },
    recordOnly: {
      spring: 'Spring frost, kept for your records',
      autumn: 'Autumn frost, kept for your records',
    },
    confirm: { spring: 'It was that spring’s last frost', autumn: 'It was that autumn’s first frost' },
    saved: 'Frost logged.',
    confirmed: 'This frost now counts.',
    deleted: 'Frost deleted.',
  },
  logForm: {
    editTitle: 'Edit frost',
    date: 'Date of the frost',
    futureDate: 'Choose today or an earlier day.',
    kind: 'Season',
    kinds: { spring: 'Spring', autumn: 'Autumn' },
    question: {
      spring:
        'Frost often comes later than this, so it only moves your dates if it was the last of that spring. You can confirm that later.',
      autumn:
        'Frost usually comes well before this. It only moves your dates if it was the first of that autumn. You can confirm that later.',
    },
  },
  ownDates: {
    add: 'Enter local dates',
    edit: 'Change local dates',
    title: 'Your local frost dates',
    introduction:
      'Know the usual dates from a neighbour or a local weather station? They replace the estimate, and the safe dates sit 14 days further out.',
    spring: 'Usual last spring frost',
    autumn: 'Usual first autumn frost',
    placeholder: 'Choose a day',
    estimate: 'Estimate: {{day}}',
    reset: 'Use the estimate',
    saved: 'Local dates saved.',
    cleared: 'Back to the estimate.',
    errors: {
      pairRequired: 'Choose both dates: there is no estimate here to pair one with.',
      springBeforeAutumn:
        'The spring frost must be before midsummer and the autumn frost after it. Check that the dates are the right way round.',
    },
  },
  help: {
    title: 'About frost dates',
    median: {
      title: 'Even money',
      message: 'In half of all years the last frost has passed by this date. Hardy crops go out from here.',
    },
    safe: {
      title: 'Safe',
      message:
        'In nine years out of ten it has passed by this date. Tender crops wait for it. Autumn is the mirror image: its safe date comes first.',
    },
    logs: {
      title: 'Your own frosts',
      message:
        'The latest frost of each spring and the earliest of each autumn count. Each season replaces a third of the estimate, and tasks that you have not moved yourself follow.',
    },
    forecast: {
      title: 'Not a forecast',
      message: 'These are long-term odds. Check the week’s weather before you plant out anything tender.',
    },
  },
} as const;
