export const sowing = {
  legend: { frost: 'Frost', harvest: 'Harvest' },
  methods: { startIndoors: 'Start indoors', sowOutside: 'Sow outside', plantOut: 'Plant out' },
  verdicts: { suited: 'Suited', marginal: 'Marginal', unsuited: 'Unsuited' },
  reasons: {
    enoughLight: 'Gets {{hours}} {{months}}; needs {{minHours}}',
    lowLight: 'A little shady: gets {{hours}} {{months}}; needs {{minHours}}',
    tooShady: 'Too shady: gets {{hours}} {{months}}; needs {{minHours}}',
    marginalClimate: 'Enough light, but no month here has the right temperature',
    needsFrostCover: 'Enough light, but it grows in winter here: cover it on frosty nights',
    coldSummer: 'Your summers are too cool for it outdoors: it needs a greenhouse',
    coolSummer: 'Enough light, but your summers are cool for it: best under cover',
    hotSummer: 'Enough light, but it struggles through summers as hot as yours',
    coldWinter: 'Enough light, but it may not survive your winters unprotected',
    partialHarvest: 'Enough light, but autumn will cut the harvest short',
    seasonTooShort: 'No window this year: the season is too short for a typical variety',
    frostEveryMonth: 'No window this year: frost can come in any month',
    tooCold: 'No window this year: too cold here',
    tooWarm: 'Too warm here: it needs a cool winter',
  },
  limits: {
    coldSummer: {
      title: 'Needs a greenhouse here',
      message: 'Your summers are too cool for it to crop outdoors.',
    },
    coolSummer: {
      title: 'Your summers are cool for it',
      message: 'Give it your warmest, most sheltered spot, or grow it under cover.',
    },
    hotSummer: {
      title: 'Your summers are hot for it',
      message: 'Give it afternoon shade and steady water. It may be short-lived.',
    },
    coldWinter: {
      title: 'Your winters are cold for it',
      message: 'It may not survive in the bed unprotected. Choose a hardy variety or cover it well.',
    },
    needsFrostCover: {
      title: 'A winter crop here',
      message: 'Your summers are too hot for it and frost damages it, so cover it on cold nights.',
    },
    marginalClimate: {
      title: 'At the edge of its range',
      message: 'These are the best dates your climate has. Expect a smaller crop unless you shelter it.',
    },
  },
  months: { allYear: 'over the year', single: 'in {{month}}', range: 'from {{first}} to {{last}}' },
  basis: {
    frost: 'Dates follow your even-money frosts: {{spring}} in spring and {{autumn}} in autumn.',
    yearRound:
      'Frost can come in any month here, so hardy crops are dated from the nights of {{temperature}}.',
    temperature: 'Dates follow each month’s temperature, which matters more than frost here.',
  },
  addCrop: 'Add {{crop}}',
  cropCount_one: '{{count}} crop',
  cropCount_other: '{{count}} crops',
  growsWell: {
    title: 'Grows well here',
    seeAll: 'See all',
    add: 'Add',
    noneSuited: 'No crop is a sure thing in this bed. See all of them for the reasons and the near misses.',
    search: 'Search crops',
    verdictGroup: 'How well a crop suits this bed',
    verdictChoice: '{{verdict}} {{count}}',
    lightNote: 'Hours are effective sun a day while the crop is in the ground.',
    noMatch: {
      title: 'No crop called “{{text}}”',
      message: 'Check the spelling, or add it as your own crop.',
    },
    addCustom: 'Add your own crop',
    empty: {
      suited: {
        title: 'Nothing is a sure thing here',
        message: 'Look under Marginal for crops worth a try.',
      },
      marginal: {
        title: 'Nothing is borderline',
        message: 'Every crop clearly suits this bed or clearly does not.',
      },
      unsuited: { title: 'Nothing is ruled out', message: 'Every crop has a chance in this bed.' },
    },
  },
  dates: {
    lastIndoorStart: 'Last indoor start',
    lastSafeSow: 'Last safe sow',
    lastPlanting: 'Last planting',
    harvestStart: 'First harvest',
    spoken: '{{label}} {{date}}',
  },
  crop: {
    addToBed: 'Add to this bed',
    year: 'Its year in your garden',
    openWindow: 'Open now',
    nextWindow: 'Next window',
    laterWindow: 'After that',
    allYear: 'It can go outside in any month here.',
    facts: {
      title: 'About this crop',
      dtm: 'Days to maturity',
      germDays: 'Days to germinate',
      weeksIndoors: 'Weeks indoors',
      harvestWindowDays: 'Days of picking',
      frost: 'Frost',
      tender: 'Killed by frost',
      hardy: 'Stands a light frost',
      family: 'Family',
    },
    otherBeds: 'In your other beds',
    notes: {
      warmNights: {
        title: 'Worth waiting for warm nights',
        message:
          'Nights typically reach {{temperature}} around {{date}}. Until then it grows little without cover.',
      },
      partialHarvest: {
        title: 'No window this year for a full harvest',
        message_one:
          'Sown or planted out on {{date}}, it still gives about {{count}} day of harvest before the cold.',
        message_other:
          'Sown or planted out on {{date}}, it still gives about {{count}} days of harvest before the cold.',
      },
      overwintered: {
        title: 'Stays in over winter',
        message: 'It goes in as the year cools and is ready the next spring or summer.',
      },
      perennial: {
        title: 'Plant it once',
        message: 'It stays in its bed from year to year. Pick lightly until it has settled in.',
      },
    },
  },
  sowNow: {
    title: 'Sow now',
    subtitle: 'The week from {{date}}',
    filters: { label: 'Where to start', all: 'All', indoors: 'Indoors', outside: 'Outside' },
    lastChance: 'Last chance this week',
    marginal: 'Worth a try',
    showMore: 'Show {{count}} more',
    upcoming: 'Opens next',
    until: '{{method}} until {{date}}',
    from: '{{method}} from {{date}}',
    allYear: '{{method}} all year',
    everyBed: 'Any of your beds',
    moreBeds: '{{names}} and {{count}} more',
    marginalBeds: '{{beds}} (marginal)',
    nothingOpen: {
      title: {
        all: 'Nothing to start this week',
        indoors: 'Nothing to start indoors this week',
        outside: 'Nothing to go outside this week',
      },
      message: 'The next window opens on {{date}}. Add a crop now and its dates go on your calendar.',
    },
    nothingSuited: {
      title: 'No crop suits your beds yet',
      message: 'Open a bed to see why, or add one in a brighter spot.',
    },
    noBeds: {
      title: 'Add a bed first',
      message: 'What you can sow depends on the light that each bed gets.',
    },
    addBed: 'Add a bed',
  },
} as const;
