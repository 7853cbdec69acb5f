export const settings = {
  title: 'Settings',
  location: 'Garden location',
  preferences: 'Preferences',
  theme: { label: 'Theme', dark: 'Dark', light: 'Light', system: 'Auto', hint: 'Auto follows your phone.' },
  reminder: {
    label: 'Daily reminder',
    hint: 'One notification, only on days with something to do.',
    denied: 'Notifications are off for Sowlight in your phone’s settings. Your tasks still show in Calendar.',
  },
  subscription: {
    title: 'Sowlight Pro',
    free: 'You are on the free plan',
    trial: 'Free trial until {{date}}',
    active: 'Your subscription is active',
    ended: 'Your subscription has ended',
  },
  records: {
    heading: 'Your records',
    export: { title: 'Export CSV', subtitle: 'Everything, for a spreadsheet' },
    backup: { title: 'Back up or restore', subtitle: 'Records and photos in one file' },
    delete: { title: 'Delete all data', subtitle: 'Start again on this phone' },
  },
  about: 'About',
  disclaimer:
    'Sowlight gives horticultural information, not professional agricultural or safety advice. Frost dates and sunlight are estimates, so watch your local forecast.',
  version: 'Sowlight {{version}}',
  linkFailed: 'That page could not be opened.',
  privacy: {
    title: 'Privacy',
    subtitle: 'What stays on your phone',
    headline: 'We collect nothing about you',
    summary: 'Sowlight has no account, no adverts and no tracking.',
    topics: {
      records: {
        title: 'Your records',
        text: 'Beds, plantings, notes and photos are kept on this phone. They leave it only when you share an export or a backup, or when your phone’s own backup or transfer copies them.',
      },
      location: {
        title: 'Your location',
        text: 'Sowlight never asks for your phone’s position. Town search and climate data are built into the app, so the place you choose is not sent anywhere.',
      },
      identification: {
        title: 'Identifying a plant',
        text: 'The photo you choose is shrunk, stripped of its location and camera details, and sent to our server. The server names the plant and keeps neither the photo nor a log of the request.',
      },
      reminders: {
        title: 'Reminders',
        text: 'Your phone schedules them by itself. No server knows your tasks.',
      },
      payments: {
        title: 'Payments',
        text: 'The App Store or Google Play handles a subscription. The app learns only whether it is active.',
      },
      deletion: {
        title: 'Deleting your data',
        text: '“Delete all data” in Settings removes your records and photos from this phone. We hold no copy.',
      },
    },
  },
  credits: {
    title: 'Credits',
    subtitle: 'Data, artwork and licences',
    spokenCredit: '{{name}}, {{license}}. {{description}}',
    groups: {
      places: 'Places',
      climate: 'Climate',
      artwork: 'Artwork',
      recognition: 'Plant identification',
    },
    uses: {
      geoNames:
        'Town names, positions, heights and populations from geonames.org, shortened and indexed for search.',
      cldr: 'Country names. © Unicode, Inc.',
      tzLookup: 'The time zone of your garden, by PhotoStructure and Dark Sky.',
      timeZoneBoundaries: 'The boundaries behind tz-lookup. © OpenStreetMap contributors.',
      marble:
        'Temperature and rainfall maps from Legates and Willmott (1989) and CRU CL 2.0 by New, Lister, Hulme and Makin (2002). Sowlight’s climate table averages them to a coarser grid and is shared under the same licence.',
      etopo: 'Land height and coastlines from NOAA, as supplied with Ferret.',
      noto: 'Some of the crop pictures. © Google. The rest were drawn for Sowlight.',
      icons: 'The icons, by Pictogrammers.',
      iNaturalist:
        'A recognition model from Google’s Coral project, trained on iNaturalist observations. It runs on our server.',
      quarrying: 'A recognition model. © 2021 Kang Kai. It runs on our server.',
    },
  },
} as const;
