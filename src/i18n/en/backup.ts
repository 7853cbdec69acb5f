export const backup = {
  title: 'Your records',
  restoreTitle: 'Restore a backup',
  intro:
    'Your records live only on this phone. Keep a backup somewhere else, in case it is lost or replaced.',
  counts: {
    beds: 'Beds',
    plantings: 'Plantings',
    tasks: 'Tasks',
    harvests: 'Harvests',
    notes: 'Notes',
    photos: 'Photos',
  },
  csv: {
    title: 'Spreadsheet',
    description: 'One CSV file with every bed, planting, task, harvest, frost and note. Free on every plan.',
    action: 'Export CSV',
    progress: 'Writing the spreadsheet',
    failed: 'The spreadsheet could not be made. Check your phone’s free space and try again.',
  },
  backup: {
    title: 'Backup',
    description: 'One zip file with all your records and photos, ready to restore on any phone.',
    action: 'Save a backup',
    progress: 'Packing your records and photos',
    failed: 'The backup could not be made. Check your phone’s free space and try again.',
  },
  restore: {
    title: 'Restore',
    description:
      'Choose a Sowlight backup of up to {{maxGigabytes}} GB. You will see what it holds before anything changes.',
    action: 'Choose a backup',
    progress: 'Reading the backup',
    failed:
      'The backup could not be restored, so nothing has changed. Check your phone’s free space and try again.',
    confirmTitle: 'Restore this backup?',
    savedOn: 'Saved on {{date}}',
    replaceWarning: 'It replaces every record and photo now on this phone. That cannot be undone.',
    confirm: 'Restore',
    confirmReplace: 'Replace my records',
    done: 'Your garden is restored.',
    doneWithoutPreferences: 'Your garden is restored. Check your units and reminder time in Settings.',
  },
  refusals: {
    notAZip:
      'This is not a complete zip file. It may have been cut short while copying, so try getting it again.',
    notExtractable: 'This zip could not be unpacked. It is damaged, or your phone is short of space.',
    foreign:
      'This is not a Sowlight backup. Choose the zip just as Sowlight saved it, named “sowlight-backup” and a date.',
    newer: 'This backup was saved by a newer version of Sowlight. Update the app, then try again.',
    tooLarge:
      'A backup can hold up to {{maxGigabytes}} GB, of which {{maxRecordsMegabytes}} MB of records. This one is larger.',
    damaged: 'This backup is damaged: some of its records or photos are missing or unreadable.',
  },
  deleteAll: {
    title: 'Start again',
    description: 'Remove your garden, its records and its photos from this phone.',
    action: 'Delete all data',
    progress: 'Deleting your data',
    confirmTitle: 'Delete everything?',
    confirmMessage:
      'Your garden, beds, plantings, journal and photos will be removed from this phone. That cannot be undone without a backup. A subscription is not cancelled.',
    confirm: 'Delete everything',
    done: 'All your data has been deleted.',
    failed: 'Your data could not be deleted, so nothing has changed. Try again.',
  },
} as const;
